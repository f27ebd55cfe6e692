import { z } from 'zod';
import { CASHOUT_STATES } from '../rules/cashouts';
import { CASHOUT_FLAGS, COIN_ORIGINS, DESK_LIMITS } from '../rules/desk';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { Cashout } from './cashouts';
import { amount, bankReference, Done, id, pageOf, PageQuery, reason } from './fields';

export const QueuedCashout = Cashout.extend({
  user: Person,
  userCreatedAt: z.date(),
  /** True also for a deleted account that was frozen. */
  isFrozen: z.boolean(),
  holderName: z.string(),
  batchId: z.string().nullable(),
  /** Empty once the cashout is paid or rejected, as are the origins. */
  flags: z.array(z.enum(CASHOUT_FLAGS)),
  /** The wallet's latest credits, largest share first. */
  origins: z.array(z.object({ origin: z.enum(COIN_ORIGINS), coins: z.number() })),
  /** The user's cashouts before this one. */
  earlier: z.object({ paidCount: z.number(), paidCoins: z.number(), bouncedCount: z.number() }),
});
export type QueuedCashout = Received<typeof QueuedCashout>;

const Total = z.object({ count: z.number(), coins: z.number() });

export const PayoutBatch = z.object({
  id: z.string(),
  createdAt: z.date(),
  downloadedAt: z.date().nullable(),
  /** What a download would hold now. */
  toPay: Total,
  /** The approved cashouts of the latest download, which is what marking the batch paid takes. */
  inFile: Total,
  /** Approved, but left out of a download because the user is frozen. */
  frozen: Total,
  /** The latest download holds a cashout that has since bounced or whose user is now frozen. */
  isFileStale: z.boolean(),
  paid: Total,
  bounced: Total,
});
export type PayoutBatch = Received<typeof PayoutBatch>;

const ids = z
  .array(id, { error: 'Give the cashouts as a list of ids.' })
  .min(1, 'Choose at least one cashout.')
  .max(DESK_LIMITS.cashoutsAtOnce, `Choose at most ${DESK_LIMITS.cashoutsAtOnce} cashouts at once.`);
const Decided = z.object({ items: z.array(Cashout) });

export const payoutCalls = {
  'GET /admin/cashouts': {
    summary: 'List cashouts with their context and flags: oldest first, but paid and rejected ones newest first',
    access: 'admin',
    query: PageQuery.extend({
      state: z
        .enum([...CASHOUT_STATES, ''], { error: 'The state is requested, approved, paid or rejected.' })
        .optional(),
      userId: id.optional(),
      batchId: id.optional(),
    }),
    reply: pageOf(QueuedCashout),
  },
  'GET /admin/cashouts/unflagged': {
    summary:
      'List the oldest requested cashouts that are not flagged, frozen or your own, as many as one approval takes',
    access: 'admin',
    reply: z.object({
      items: z.array(z.object({ id: z.string(), coins: z.number() })),
      skippedCount: z.number(),
      hasMore: z.boolean(),
    }),
  },
  'POST /admin/cashouts/approve': {
    summary: 'Approve requested cashouts, all or none',
    access: 'admin',
    body: z.object({ ids }),
    reply: Decided,
  },
  'POST /admin/cashouts/reject': {
    summary: 'Reject requested cashouts and return their coins, all or none',
    access: 'admin',
    body: z.object({ ids, reason }),
    reply: Decided,
  },
  'POST /admin/cashouts/paid': {
    summary: 'Record that the bank paid approved cashouts, all or none',
    access: 'admin',
    body: z.object({ ids, reference: bankReference }),
    reply: Decided,
  },
  'POST /admin/cashouts/bounced': {
    summary: 'Record that the bank returned approved or paid cashouts, and return their coins, all or none',
    access: 'admin',
    body: z.object({ ids, reason }),
    reply: Decided,
  },
  'POST /admin/cashouts/already-paid': {
    summary: 'While payouts are paused after a restore, record that the bank has paid cashouts that show as requested',
    access: 'admin',
    body: z.object({ ids, reference: bankReference }),
    reply: Decided,
  },
  'POST /admin/users/:id/missing-payouts': {
    summary: 'While payouts are paused after a restore, debit a wallet for a payout that the backup does not hold',
    access: 'admin',
    body: z.object({ coins: amount('The amount'), reference: bankReference }),
    reply: Done,
  },
  'POST /admin/payout-batches': {
    summary: 'Make a batch of the approved cashouts that are in none, leaving out frozen users',
    access: 'admin',
    reply: PayoutBatch,
  },
  'GET /admin/payout-batches': {
    summary: 'List batches, newest first',
    access: 'admin',
    query: PageQuery,
    reply: pageOf(PayoutBatch),
  },
  'GET /admin/payout-batches/:id/file': {
    summary: 'Download what is still to pay in a batch, with full bank numbers. Each download is logged',
    access: 'admin',
    reply: 'text/csv; charset=utf-8',
  },
  'POST /admin/payout-batches/:id/paid': {
    summary: 'Record that the bank paid the batch’s latest download. With coins, refused unless that is its total',
    access: 'admin',
    body: z.object({
      reference: bankReference,
      coins: z.int({ error: 'The total must be a whole number.' }).min(1, 'The total must be at least 1.').optional(),
    }),
    reply: PayoutBatch,
  },
  'POST /admin/payouts/resume': {
    summary: 'End the pause that restoring a backup puts on payouts',
    access: 'admin',
    body: z.object({
      bankChecked: z.literal(true, { error: 'Confirm that you have checked the bank for later payouts.' }),
      deletionsApplied: z.literal(true, { error: 'Confirm that you have applied later deletions again.' }),
    }),
    reply: Done,
  },
} satisfies Calls;
