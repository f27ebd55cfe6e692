import { z } from 'zod';
import { CASHOUT_REJECTIONS, CASHOUT_STATES } from '../rules/cashouts';
import { MAX_AMOUNT } from '../rules/coins';
import type { Calls, Received } from './call';
import { amount, confirmation, optionalText, pageOf, PageQuery } from './fields';

export const Cashout = z.object({
  id: z.string(),
  userId: z.string(),
  coins: z.number(),
  state: z.enum(CASHOUT_STATES),
  /** The destination that it was requested with, by its last four digits. */
  bankAccountRef: z.string(),
  /** What was left in a deleted account. */
  isClosing: z.boolean(),
  /** The bank's reference for the payment. */
  reference: z.string().nullable(),
  rejection: z.enum(CASHOUT_REJECTIONS).nullable(),
  reason: z.string().nullable(),
  createdAt: z.date(),
  expectedBy: z.date(),
  approvedAt: z.date().nullable(),
  paidAt: z.date().nullable(),
  rejectedAt: z.date().nullable(),
});
export type Cashout = Received<typeof Cashout>;

export const CashoutAllowance = z.object({
  availableCoins: z.number(),
  leftTodayCoins: z.number(),
  waitDays: z.number(),
});
export type CashoutAllowance = Received<typeof CashoutAllowance>;

export const cashoutCalls = {
  'POST /cashouts': {
    summary: 'Ask for 500 coins or more to be paid to your bank account',
    access: 'member',
    // The action judges the amount and then the PIN's form, so that the minimum is always what is named first.
    body: z.object({
      coins: amount('The amount', -MAX_AMOUNT),
      ...confirmation,
      pin: optionalText('The PIN', 300).optional(),
    }),
    reply: Cashout,
  },
  'GET /cashouts': {
    summary: 'List your cashouts, newest first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(Cashout),
  },
  'GET /cashouts/allowance': {
    summary: 'Read how much you can cash out now, and how long it takes',
    access: 'member',
    reply: CashoutAllowance,
  },
  'GET /cashouts/:id': { summary: 'Read one of your cashouts', access: 'member', reply: Cashout },
  'POST /cashouts/:id/cancel': {
    summary: 'Cancel a cashout that is still requested',
    access: 'member',
    reply: Cashout,
  },
} satisfies Calls;
