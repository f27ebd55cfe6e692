import { z } from 'zod';
import { LISTING_TYPES, MAX_DELIVERY_CHARACTERS } from '../rules/market';
import { ORDER_ACTIONS, ORDER_ACTORS, ORDER_STAGES, ORDER_STATUSES } from '../rules/order-steps';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { amount, confirmation, id, optionalText, pageOf, PageQuery, reason } from './fields';
import { couponCode } from './listings';

export const Order = z.object({
  id: z.string(),
  listingId: z.string(),
  listingType: z.enum(LISTING_TYPES),
  title: z.string(),
  imageUrl: z.string().nullable(),
  buyerId: z.string(),
  buyer: Person,
  sellerId: z.string(),
  seller: Person,
  priceCents: z.number(),
  discountCents: z.number(),
  /** The price less the coupon: coins and card together. */
  amountCents: z.number(),
  coinsUsed: z.number(),
  cardCents: z.number(),
  /** The order is pending, and its latest card payment failed. */
  wasDeclined: z.boolean(),
  cashbackCoins: z.number(),
  commissionCoins: z.number(),
  /** What is left for the seller. */
  sellerCoins: z.number(),
  couponId: z.string().nullable(),
  referralId: z.string().nullable(),
  shareLinkId: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  stage: z.enum(ORDER_STAGES),
  /** Who took the latest step. */
  movedBy: z.enum(ORDER_ACTORS),
  /** What the caller can do now. */
  actions: z.array(z.enum(ORDER_ACTIONS)),
  /** Given to the buyer, and to the seller once the order is paid. */
  deliveryDetails: z.string().nullable(),
  problem: z.string().nullable(),
  /** When the running timer acts. */
  dueAt: z.date().nullable(),
  createdAt: z.date(),
  paidAt: z.date().nullable(),
  sentAt: z.date().nullable(),
  disputedAt: z.date().nullable(),
  fulfilledAt: z.date().nullable(),
  /** When it was cancelled or refunded. */
  undoneAt: z.date().nullable(),
});
export type Order = Received<typeof Order>;

export const orderCalls = {
  'POST /orders': {
    summary: 'Order one unit: coupon first, then coins, then card for the rest. It is paid at once if coins cover it',
    access: 'member',
    body: z.object({
      listingId: id,
      coinsUsed: amount('The coins used', 0),
      couponCode: couponCode.optional(),
      shareLinkId: id.optional(),
      referralId: id.optional(),
      /** The total that the buyer was shown. The order is refused if it would cost anything else. */
      expectedCents: amount('The expected total', 0).optional(),
      deliveryDetails: optionalText('The delivery details', MAX_DELIVERY_CHARACTERS).optional(),
      ...confirmation,
    }),
    reply: Order,
  },
  'GET /orders': {
    summary: 'List your purchases or your sales',
    access: 'member',
    query: PageQuery.extend({
      side: z.enum(['purchases', 'sales'], { error: 'The side is purchases or sales.' }).default('purchases'),
    }),
    reply: pageOf(Order),
  },
  'GET /orders/:id': { summary: 'Read an order that you are a party to', access: 'member', reply: Order },
  'POST /orders/:id/cancel': { summary: 'Cancel an order that is not sent yet', access: 'member', reply: Order },
  'POST /orders/:id/send': { summary: 'Mark your sale as sent, or a service as done', access: 'member', reply: Order },
  'POST /orders/:id/confirm': {
    summary: 'Confirm that your purchase arrived, which pays the seller',
    access: 'member',
    reply: Order,
  },
  'POST /orders/:id/report': {
    summary: 'Report a problem with your purchase, which stops the seller’s timer',
    access: 'member',
    body: z.object({ reason }),
    reply: Order,
  },
  'POST /orders/:id/refund': { summary: 'Refund your sale whole, as coins', access: 'member', reply: Order },

  'GET /admin/orders': {
    summary: 'List the orders in escrow, oldest first: by default those with a reported problem',
    access: 'admin',
    query: PageQuery.extend({
      stage: z
        .enum(['disputed', 'paid', 'sent'], { error: 'The stage is disputed, paid or sent.' })
        .default('disputed'),
    }),
    reply: pageOf(Order),
  },
  'POST /admin/orders/:id/refund': {
    summary: 'Refund an order whole, as coins',
    access: 'admin',
    body: z.object({ reason }),
    reply: Order,
  },
  'POST /admin/orders/:id/release': {
    summary: 'Pay the seller of an order with a reported problem',
    access: 'admin',
    body: z.object({ reason }),
    reply: Order,
  },
} satisfies Calls;
