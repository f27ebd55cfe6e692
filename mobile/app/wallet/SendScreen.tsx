import type { Person } from '@vouch/contract/api/accounts';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { NotLoaded } from '@/components/Loaded';
import { PersonPicker } from '@/components/PersonPicker';
import { Screen } from '@/components/Screen';
import { SendForm } from '@/components/wallet/SendForm';
import { UnresolvedPayments } from '@/components/wallet/UnresolvedPayments';
import { useRead } from '@/hooks/useRead';

export function SendScreen({ route }: ScreenProps<'Send'>): ReactElement {
  const id = route.params?.userId ?? '';
  // Null once the person whom the link named has been set aside.
  const [picked, setPicked] = useState<Person | null | undefined>(id ? undefined : null);
  const named = useRead('GET /users/:id', { params: { id } }, { enabled: picked === undefined });
  const recipient = picked === undefined ? named.data : picked;

  if (recipient) return <SendForm recipient={recipient} onChange={() => setPicked(null)} />;
  return (
    <Screen title="Send coins">
      <UnresolvedPayments />

      {picked === null ? <PersonPicker onPick={setPicked} /> : <NotLoaded query={named} />}
    </Screen>
  );
}
