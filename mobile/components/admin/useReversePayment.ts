import type { DeskPayment } from '@vouch/contract/api/desk';
import { useMoney } from '@/hooks/useConfig';
import { useWrite } from '@/hooks/useWrite';
import { askReason } from '@/stores/dialog';
import { toast } from '@/stores/toast';

export function useReversePayment(): (payment: DeskPayment) => Promise<void> {
  const money = useMoney();
  const reverse = useWrite('POST /admin/payments/:id/reverse', {
    onSuccess: ({ lostCoins }) =>
      toast(lostCoins > 0 ? `Reversed, with a loss of ${money.worth(lostCoins)}.` : 'Reversed, with no loss.'),
  });
  return async ({ id, user, receivedCoins }) => {
    const reason = await askReason({
      title: `Reverse ${money.worth(receivedCoins ?? 0)}?`,
      message: `This takes what ${user.displayName} has available, books the rest as a loss and freezes the account. Reject their requested cashouts first, so that those coins can be taken too.`,
      suggestions: ['Card chargeback', 'Recalled by the bank', 'Confirmed by mistake'],
      confirmLabel: 'Reverse and freeze',
      isDestructive: true,
    });
    if (reason) await reverse.run({ params: { id }, body: { reason } });
  };
}
