import { z } from 'zod';
import { PAYMENT_METHODS, PAYMENT_STATES } from '../rules/wallet';
import type { Calls, Received } from './call';
import { amount, id, pageOf } from './fields';

/** Money on its way in: a top-up, or the card part of an order. One coin is one cent. */
export const Payment = z.object({
  id: z.string(),
  userId: z.string(),
  orderId: z.string().nullable(),
  method: z.enum(PAYMENT_METHODS),
  state: z.enum(PAYMENT_STATES),
  /** What was asked for. */
  coins: z.number(),
  /** What arrived, which for a bank transfer may differ. */
  receivedCoins: z.number().nullable(),
  /** What the gateway says that it charged, when that is not what was asked for: "12.49 EUR". */
  reportedCharge: z.string().nullable(),
  /** To quote with a bank transfer. */
  reference: z.string(),
  /** The operator's account, while a bank transfer is pending. */
  bankDetails: z.string().nullable(),
  /** The gateway's page, while a card payment is pending. */
  checkoutUrl: z.string().nullable(),
  createdAt: z.date(),
  expiresAt: z.date(),
  paidAt: z.date().nullable(),
  reversedAt: z.date().nullable(),
});
export type Payment = Received<typeof Payment>;

export const paymentCalls = {
  'POST /payments': {
    summary: 'Start a top-up by card or bank transfer, or the card payment of an order',
    access: 'member',
    body: z
      .object({
        method: z.enum(['card', 'bank'], { error: 'The method is card or bank.' }),
        coins: amount('The amount').optional(),
        orderId: id.optional(),
      })
      .refine(({ coins, orderId }) => !coins !== !orderId, 'Give either a number of coins or an order.')
      .refine(({ method, orderId }) => method === 'card' || !orderId, 'A bank transfer is for adding coins only.'),
    reply: Payment,
  },
  'GET /payments/pending': {
    summary: 'List your top-ups that wait for their money',
    access: 'member',
    reply: pageOf(Payment),
  },
  'GET /payments/:id': { summary: 'Read one of your payments', access: 'member', reply: Payment },
  'POST /payments/:id/cancel': {
    summary: 'Cancel a pending payment. Money that still arrives is credited',
    access: 'member',
    reply: Payment,
  },
} satisfies Calls;
