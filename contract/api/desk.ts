import { z } from 'zod';
import { PAYMENT_METHODS, PAYMENT_STATES } from '../rules/wallet';
import { Person, User } from './accounts';
import type { Calls, Received } from './call';
import { payoutCalls } from './desk-payouts';
import { amount, id, optionalText, pageOf, PageQuery, reason } from './fields';
import { Payment } from './payments';
import { BankAccount, Wallet } from './wallet';

/** What waits for the operator. */
const DeskOverview = z.object({
  requestedCashouts: z.number(),
  /** Approved, in no batch, and not a frozen user's. */
  cashoutsToBatch: z.number(),
  batchedCashouts: z.number(),
  pendingTransfers: z.number(),
  mismatchedCharges: z.number(),
  openReports: z.number(),
  disputedOrders: z.number(),
  payoutsPausedAt: z.date().nullable(),
});

export const DeskPayment = Payment.extend({
  user: Person,
  /** What a reversal could not take back. */
  lostCoins: z.number(),
});
export type DeskPayment = Received<typeof DeskPayment>;

export const DeskUser = User.extend({ contact: z.string().nullable(), frozenReason: z.string().nullable() });
export type DeskUser = Received<typeof DeskUser>;

export const DeskUserDetail = DeskUser.extend({
  purgeAt: z.date().nullable(),
  business: z.object({ name: z.string(), verified: z.boolean() }).nullable(),
  bank: BankAccount.nullable(),
});
export type DeskUserDetail = Received<typeof DeskUserDetail>;

export const AuditEntry = z.object({
  id: z.string(),
  admin: Person,
  action: z.string(),
  user: Person.nullable(),
  targetId: z.string().nullable(),
  reason: z.string(),
  createdAt: z.date(),
});
export type AuditEntry = Received<typeof AuditEntry>;

const search = optionalText('The search', 300).optional();

export const deskCalls = {
  ...payoutCalls,
  'GET /admin/overview': { summary: 'Count what waits in each queue', access: 'admin', reply: DeskOverview },
  'GET /admin/payments': {
    summary:
      'List payments, pending ones oldest first. q finds one in any state by its id, or by text that holds its reference',
    access: 'admin',
    query: PageQuery.extend({
      state: z.enum(PAYMENT_STATES, { error: `The state is one of: ${PAYMENT_STATES.join(', ')}.` }).optional(),
      method: z.enum(PAYMENT_METHODS, { error: `The method is one of: ${PAYMENT_METHODS.join(', ')}.` }).optional(),
      userId: id.optional(),
      q: search,
    }),
    reply: pageOf(DeskPayment),
  },
  'POST /admin/payments/:id/confirm': {
    summary: 'Credit a bank transfer, or a mismatched card charge, with the amount that arrived',
    access: 'admin',
    body: z.object({ receivedCoins: amount('The amount received') }),
    reply: DeskPayment,
  },
  'POST /admin/payments/:id/dismiss': {
    summary:
      'End a mismatched card charge with no coins, once it is refunded at the processor. The payer sees the reason',
    access: 'admin',
    body: z.object({ reason }),
    reply: DeskPayment,
  },
  'POST /admin/payments/:id/reverse': {
    summary: 'Take a payment back: what is available is taken, the rest is a loss, and the account is frozen',
    access: 'admin',
    body: z.object({ reason }),
    reply: DeskPayment,
  },
  'GET /admin/users': {
    summary: 'Find users by name, handle, contact, id or the id of a cashout, newest first',
    access: 'admin',
    query: PageQuery.extend({
      q: search,
      only: z.enum(['frozen', 'business'], { error: 'The filter is frozen or business.' }).optional(),
    }),
    reply: pageOf(DeskUser),
  },
  'GET /admin/users/:id': { summary: 'Read an account', access: 'admin', reply: DeskUserDetail },
  'GET /admin/users/:id/wallet': {
    summary: 'Read a user’s balance and a page of their transactions',
    access: 'admin',
    query: PageQuery,
    reply: Wallet,
  },
  'POST /admin/users/:id/freeze': {
    summary: 'Freeze an account. Its owner sees the reason',
    access: 'admin',
    body: z.object({ reason }),
    reply: DeskUserDetail,
  },
  'POST /admin/users/:id/unfreeze': {
    summary: 'Lift a freeze',
    access: 'admin',
    body: z.object({ reason }),
    reply: DeskUserDetail,
  },
  'PUT /admin/users/:id/verified': {
    summary: 'Mark a business as verified, or take the mark away',
    access: 'admin',
    body: z.object({ verified: z.boolean({ error: 'Verified is true or false.' }), reason }),
    reply: DeskUserDetail,
  },
  'GET /admin/audit': {
    summary: 'List what admins did, newest first',
    access: 'admin',
    query: PageQuery.extend({ userId: id.optional() }),
    reply: pageOf(AuditEntry),
  },
} satisfies Calls;
