import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { AskListCard } from '@/components/asks/AskListCard';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';

const FILTERS = [
  { value: 'open', label: 'Open' },
  { value: 'ended', label: 'Ended' },
] as const;

const compose = (): void => openScreen('Compose', { kind: 'ask' });

export function MyAsksScreen(): ReactElement {
  const [only, setOnly] = useState<'open' | 'ended'>('open');
  const list = usePaged('GET /me/asks', { query: { only } });
  return (
    <Screen title="My Asks" scroll={false} action={<IconButton icon="add" label="New Ask" onPress={compose} />}>
      <PagedList
        list={list}
        header={<Capsules label="Show" options={FILTERS} value={only} onChange={setOnly} />}
        renderItem={(ask) => <AskListCard ask={ask} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={`No ${only} Asks`}
            text="Need a plumber, a tutor or a new colleague? Ask, and reward whoever finds them."
          >
            <Button capsule label="Post an Ask" onPress={compose} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
