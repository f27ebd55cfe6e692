import type { Order } from '@vouch/contract/api/orders';
import type { ReactElement } from 'react';
import { MoneyButton } from '@/components/Button';
import { useMoney } from '@/hooks/useConfig';
import { useAction, useWrite } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { askReason, confirm } from '@/stores/dialog';
import { useCardPayment } from './useCardPayment';

type Step = 'send' | 'confirm' | 'cancel' | 'refund';

function questionsAbout(order: Order, amount: string): Record<Step, Parameters<typeof confirm>[0]> {
  const sent = order.listingType === 'service' ? 'done' : 'sent';
  const keep = { cancelLabel: 'Keep the order', isDestructive: true };
  return {
    send: {
      title: `Mark this order as ${sent}?`,
      message: 'The buyer is told, and can no longer cancel.',
      confirmLabel: `It is ${sent}`,
    },
    confirm: {
      title: 'Did you get what you ordered?',
      message: `This releases ${amount} from escrow, and cannot be undone.`,
      confirmLabel: 'Pay the seller',
    },
    cancel: {
      title: 'Cancel this order?',
      message: order.paidAt ? `${amount} comes back to your wallet.` : 'Any coins that it holds are released.',
      confirmLabel: 'Yes, cancel it',
      ...keep,
    },
    refund: {
      title: 'Refund this order?',
      message: `The buyer gets ${amount}, and you get nothing.`,
      confirmLabel: 'Refund in full',
      ...keep,
    },
  };
}

/** The buyer's and the seller's buttons. The server says which apply. */
export function OrderActions({ order }: { order: Order }): ReactElement {
  const money = useMoney();
  const params = { id: order.id };
  const payByCard = useCardPayment();
  const move = useAction((step: Step) => call(`POST /orders/:id/${step}`, { params }));
  const report = useWrite('POST /orders/:id/report');

  async function ask(step: Step): Promise<void> {
    if (await confirm(questionsAbout(order, money.withWorth(order.amountCents))[step])) await move.run(step);
  }

  async function askForProblem(): Promise<void> {
    const reason = await askReason({
      title: 'Report a problem',
      message: 'The seller is not paid until it is settled. They and the operator see what you write.',
      label: 'What went wrong',
      suggestions: ['It did not arrive', 'It is damaged', 'It is not as described'],
      confirmLabel: 'Send report',
    });
    if (reason) await report.run({ params, body: { reason } });
  }

  const buttons = [
    {
      action: 'pay',
      variant: 'black',
      label: `${order.wasDeclined ? 'Retry' : 'Pay'} ${money.worth(order.cardCents)} by card`,
      onPress: () => payByCard.run(order.id),
    },
    {
      action: 'send',
      variant: 'black',
      label: order.listingType === 'service' ? 'Mark as done' : 'Mark as sent',
      onPress: () => ask('send'),
    },
    {
      action: 'confirm',
      variant: order.sentAt ? 'black' : 'outline',
      label: 'I received it',
      onPress: () => ask('confirm'),
    },
    { action: 'report', variant: 'grey', label: 'Report a problem', onPress: askForProblem },
    { action: 'cancel', variant: 'grey', label: 'Cancel order', onPress: () => ask('cancel') },
    { action: 'refund', variant: 'grey', label: 'Refund', onPress: () => ask('refund') },
  ] as const;
  const isBusy = payByCard.isBusy || move.isBusy || report.isBusy;

  return (
    <>
      {buttons
        .filter(({ action }) => order.actions.includes(action))
        .map(({ action, ...button }) => (
          <MoneyButton key={action} disabled={isBusy} {...button} />
        ))}
    </>
  );
}
