import type { Order } from '@vouch/contract/api/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoneyButton } from '@/components/Button';
import { useMoney } from '@/hooks/useConfig';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { askReason } from '@/stores/dialog';
import { toast } from '@/stores/toast';

const DECISIONS = {
  refund: { title: 'Refund the buyer', done: 'The buyer was refunded.' },
  release: { title: 'Pay the seller', done: 'The seller was paid.' },
};
type Decision = keyof typeof DECISIONS;

/** The operator's buttons. */
export function OrderDecision({ order }: { order: Order }): ReactElement {
  const money = useMoney();
  // The id travels with the input, because a list may hand this row another order before Retry is pressed.
  const decide = useAction(
    ({ decision, id, reason }: { decision: Decision; id: string; reason: string }) =>
      call(`POST /admin/orders/:id/${decision}`, { params: { id }, body: { reason } }),
    { onSuccess: (_order, { decision }) => toast(DECISIONS[decision].done) },
  );

  async function ask(decision: Decision): Promise<void> {
    const { title } = DECISIONS[decision];
    const message = `${money.withWorth(order.amountCents)} leaves escrow, and cannot be called back. Your reason goes in the admin log.`;
    const reason = await askReason({ title, message, confirmLabel: title });
    if (reason) await decide.run({ decision, id: order.id, reason });
  }

  return (
    <View className="flex-row gap-2">
      <MoneyButton capsule className="flex-1" label="Refund" disabled={decide.isBusy} onPress={() => ask('refund')} />
      {order.actions.includes('confirm') && (
        <MoneyButton
          capsule
          variant="grey"
          className="flex-1"
          label="Release"
          disabled={decide.isBusy}
          onPress={() => ask('release')}
        />
      )}
    </View>
  );
}
