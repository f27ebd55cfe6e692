import type { Order } from '@vouch/contract/api/orders';
import { describeUndoing, type OrderStage } from '@vouch/contract/rules/order-steps';
import type { TimelineStep } from '@/components/Timeline';
import { formatDateTime } from '@/lib/dates';

function stepsAhead({ stage, dueAt, listingType }: Order): TimelineStep[] {
  const due = dueAt && formatDateTime(dueAt);
  const sending = listingType === 'service' ? 'The seller does the work' : 'The seller sends it';
  const receiving = 'The buyer confirms it';
  const upcoming = (title: string): TimelineStep => ({ title, state: 'upcoming' });
  const ahead: Partial<Record<OrderStage, TimelineStep[]>> = {
    pending: [
      { title: 'The buyer pays', detail: `It is cancelled if unpaid at ${due}.`, state: 'current' },
      upcoming(sending),
      upcoming(receiving),
    ],
    paid: [{ title: sending, detail: `Otherwise it is refunded on ${due}.`, state: 'current' }, upcoming(receiving)],
    sent: [
      { title: receiving, detail: `Unless a problem is reported, the seller is paid on ${due}.`, state: 'current' },
    ],
    disputed: [
      {
        title: 'Settling the problem',
        detail: 'The payment stays in escrow until the buyer confirms, the seller refunds or the operator decides.',
        state: 'current',
      },
    ],
  };
  return ahead[stage] ?? [];
}

export function timelineOf(order: Order): TimelineStep[] {
  const past: [string, string | null][] = [
    ['Ordered', order.createdAt],
    ['Paid into escrow', order.paidAt],
    [order.listingType === 'service' ? 'Marked as done' : 'Marked as sent', order.sentAt],
    ['A problem was reported', order.disputedAt],
    ['The seller was paid', order.fulfilledAt],
  ];
  const steps = past.flatMap(([title, at]): TimelineStep[] =>
    at ? [{ title, detail: formatDateTime(at), state: 'done' }] : [],
  );
  if (!order.undoneAt) return [...steps, ...stepsAhead(order)];
  const title = order.stage === 'refunded' ? 'Refunded as coins' : 'Cancelled';
  return [...steps, { title, detail: `${formatDateTime(order.undoneAt)}. ${describeUndoing(order)}`, state: 'failed' }];
}
