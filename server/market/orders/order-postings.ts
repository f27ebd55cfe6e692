import type { OrderStep } from '@vouch/contract/rules/order-steps';
import { HOUSE } from '../../ledger/house-accounts';
import type { Posting } from '../../ledger/post';
import type { OrderRow } from '../tables';

export function cardCentsOf(order: OrderRow): number {
  return order.amountCents - order.coinsUsed;
}

export function sellerCoinsOf(order: OrderRow): number {
  return order.amountCents - order.cashbackCoins - order.commissionCoins;
}

export function holdCoins({ id, holdId, buyerId, coinsUsed }: OrderRow): Posting {
  return {
    opens: [{ id: holdId, kind: 'hold', ownerId: buyerId, purpose: 'order' }],
    transfers: [{ from: buyerId, to: holdId, coins: coinsUsed, reason: 'orderHold', refId: id }],
  };
}

function intoEscrow(order: OrderRow): Posting {
  const arrival = { to: order.id, refId: order.id };
  return {
    // No owner: the buyer has spent these coins, and the seller has not earned them yet.
    opens: [{ id: order.id, kind: 'escrow', purpose: 'order' }],
    transfers: [
      { ...arrival, from: order.holdId, coins: order.coinsUsed, reason: 'orderEscrow' },
      { ...arrival, from: HOUSE.received, coins: cardCentsOf(order), reason: 'orderCardPayment' },
    ],
    ends: [{ id: order.holdId, ending: 'paid' }],
  };
}

function releaseHold({ id, holdId, buyerId, coinsUsed }: OrderRow): Posting {
  return {
    transfers: [{ from: holdId, to: buyerId, coins: coinsUsed, reason: 'orderReleased', refId: id }],
    ends: [{ id: holdId, ending: 'returned' }],
  };
}

function refundBuyer({ id, buyerId, amountCents }: OrderRow): Posting {
  return {
    transfers: [{ from: id, to: buyerId, coins: amountCents, reason: 'orderRefund', refId: id }],
    ends: [{ id, ending: 'returned' }],
  };
}

function paySeller(order: OrderRow): Posting {
  const payment = { from: order.id, refId: order.id };
  return {
    transfers: [
      { ...payment, to: order.sellerId, coins: sellerCoinsOf(order), reason: 'sale' },
      { ...payment, to: order.buyerId, coins: order.cashbackCoins, reason: 'cashback' },
      { ...payment, to: order.referrerId ?? order.sellerId, coins: order.commissionCoins, reason: 'commission' },
    ],
    ends: [{ id: order.id, ending: 'paid' }],
  };
}

export const STEP_POSTINGS: Record<NonNullable<OrderStep['coins']>, (order: OrderRow) => Posting> = {
  intoEscrow,
  releaseHold,
  refundBuyer,
  paySeller,
};
