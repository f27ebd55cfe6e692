import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { MoneyButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { FormSkeleton } from '@/components/Skeleton';
import { BankForm } from '@/components/wallet/BankForm';
import { useRead } from '@/hooks/useRead';

export function LinkBankScreen(): ReactElement {
  const security = useRead('GET /wallet/security');
  if (security.data?.hasPin) return <BankForm linked={security.data.bank} />;
  return (
    <Screen white title="Link bank">
      <Loaded query={security} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            icon="keypad-outline"
            title="First, set a PIN"
            text="It keeps anyone who picks up your phone from sending your coins to their own bank."
          >
            <MoneyButton capsule label="Set a PIN" onPress={() => openScreen('SetPin')} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
