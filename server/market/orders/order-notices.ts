import { CONFIRM_WITHIN_SECONDS, SEND_WITHIN_SECONDS } from '@vouch/contract/rules/market';
import { describeUndoing, type OrderStage } from '@vouch/contract/rules/order-steps';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import type { Notice } from '../../activity/notify';
import type { Context } from '../../platform/context';
import { worthOf } from '../../wallet/worth';
import type { OrderRow } from '../tables';
import { sellerCoinsOf } from './order-postings';

type Line = Pick<Notice, 'userId' | 'text' | 'actorId' | 'messageSubject'>;

function linesOf(ctx: Context, order: OrderRow): Record<OrderStage, (Line | false)[]> {
  const { buyerId, sellerId, referrerId, movedBy, cashbackCoins, commissionCoins } = order;
  const toSeller = { userId: sellerId, actorId: buyerId };
  const toBuyer = { userId: buyerId, actorId: sellerId };
  const amount = worthOf(ctx, order.amountCents);
  const cause = describeUndoing(order);
  return {
    pending: [],
    paid: [
      {
        ...toSeller,
        text: `{actor} paid ${amount} for an order. Send it within ${SEND_WITHIN_SECONDS / DAY_SECONDS} days.`,
        messageSubject: 'You have a new order',
      },
    ],
    sent: [
      {
        ...toBuyer,
        text: `{actor} marked your order as sent. Confirm it or report a problem within ${CONFIRM_WITHIN_SECONDS / DAY_SECONDS} days.`,
        messageSubject: 'Your order was sent',
      },
    ],
    disputed: [
      {
        ...toSeller,
        text: '{actor} reported a problem with an order. Your payment waits until it is settled.',
        messageSubject: 'A problem with an order',
      },
    ],
    fulfilled: [
      { ...toSeller, text: `Your sale to {actor} is complete. You received ${worthOf(ctx, sellerCoinsOf(order))}.` },
      movedBy !== 'buyer' && { ...toBuyer, text: 'Your order from {actor} is complete, and the seller was paid.' },
      cashbackCoins > 0 && {
        userId: buyerId,
        text: `You earned ${worthOf(ctx, cashbackCoins)} of cashback.`,
        messageSubject: 'You earned cashback',
      },
      referrerId !== null &&
        commissionCoins > 0 && {
          userId: referrerId,
          actorId: buyerId,
          text: `{actor} bought from your referral. You earned ${worthOf(ctx, commissionCoins)}.`,
          messageSubject: 'You earned a commission',
        },
    ],
    cancelled: [movedBy !== 'buyer' && { ...toBuyer, text: `Your unpaid order from {actor} was cancelled. ${cause}` }],
    refunded: [
      { ...toBuyer, text: `Your order from {actor} was refunded: ${amount} is in your wallet. ${cause}` },
      movedBy !== 'seller' && { ...toSeller, text: `Your sale to {actor} was refunded. ${cause}` },
    ],
  };
}

/** Who is told that an order has reached its present stage. */
export function noticesOf(ctx: Context, order: OrderRow): Notice[] {
  return linesOf(ctx, order)[order.stage].flatMap((line) =>
    line ? { ...line, subjectType: 'order', subjectId: order.id } : [],
  );
}
