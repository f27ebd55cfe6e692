import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Timeline } from '@/components/Timeline';
import { Amount } from '@/components/wallet/Amount';
import { statusOf, stepsOf } from '@/components/wallet/cashout-progress';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';

export function CashoutDetailScreen({ route: { params } }: ScreenProps<'Cashout'>): ReactElement {
  const query = useRead('GET /cashouts/:id', { params });
  const cancel = useWrite('POST /cashouts/:id/cancel');

  async function askToCancel(): Promise<void> {
    const isSure = await confirm({
      title: 'Cancel this cashout?',
      message: 'The coins become available again at once.',
      confirmLabel: 'Cancel cashout',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isSure) await cancel.run({ params });
  }

  return (
    <Screen
      pullToRefresh
      title="Cashout"
      footer={
        query.data?.state === 'requested' && (
          <MoneyButton variant="grey" label="Cancel this cashout" isBusy={cancel.isBusy} onPress={askToCancel} />
        )
      }
    >
      <Loaded query={query}>
        {(cashout) => (
          <>
            <Card>
              <Amount coins={cashout.coins}>
                <Badge {...statusOf(cashout)} />
              </Amount>
              <Fact label="Bank account" value={cashout.bankAccountRef} />
            </Card>
            <Card>
              <Timeline steps={stepsOf(cashout)} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
