import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Group, Row } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { BankRow } from '@/components/wallet/BankRow';
import { BiometricsGroup } from '@/components/wallet/BiometricsGroup';
import { PauseNotice } from '@/components/wallet/PauseNotice';
import { useRead } from '@/hooks/useRead';

export function SecurityScreen(): ReactElement {
  return (
    <Screen title="PIN and biometrics">
      <PauseNotice />
      <Loaded query={useRead('GET /wallet/security')} skeleton={<RowSkeleton count={3} />}>
        {(security) => (
          <>
            <Group title="PIN" note="Once it is set, it is asked for whenever coins go to someone else or to a bank.">
              <Row
                icon="keypad-outline"
                label={security.hasPin ? 'Reset your PIN' : 'Set a PIN'}
                detail={security.hasPin ? 'Your PIN is on' : undefined}
                onPress={() => openScreen('SetPin')}
              />
            </Group>
            <BiometricsGroup {...security} />
            <Group title="Bank">
              <BankRow bank={security.bank} />
            </Group>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
