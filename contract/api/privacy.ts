import { z } from 'zod';
import { DELETION_VIEWS, FATES, MAX_REAPPLIED_AT_ONCE, parseReceipt } from '../rules/privacy';
import { Me } from './accounts';
import type { Calls, Received } from './call';
import { bankReference, code, id, moment, pageOf, PageQuery, reason, typed } from './fields';

export const DeletionPreview = z.object({
  /** When the data is erased, if deletion is asked for now. */
  purgeAt: z.date(),
  availableCoins: z.number(),
  /** What comes back to the wallet from escrows and holds that end. */
  returnedCoins: z.number(),
  canCashOut: z.boolean(),
  /** What becomes of those coins, in words. Null when there are none. */
  coinsNotice: z.object({ title: z.string(), text: z.string() }).nullable(),
  lines: z.array(z.object({ fate: z.enum(FATES), title: z.string(), detail: z.string().optional() })),
});
export type DeletionPreview = Received<typeof DeletionPreview>;

const DeletionReceipt = z.object({ receipt: z.string(), purgeAt: z.date() });

/** As the operator sees it: never with a name. */
export const Deletion = DeletionReceipt.extend({
  id: z.string(),
  userId: z.string(),
  requestedAt: z.date(),
  erasedAt: z.date().nullable(),
  failedAttempts: z.number(),
  isFrozen: z.boolean(),
  owedCoins: z.number(),
});
export type Deletion = Received<typeof Deletion>;

const receipt = typed('The receipt', parseReceipt);

export const privacyCalls = {
  'GET /me/export': { summary: 'Download your data', access: 'signedIn', reply: 'application/zip' },
  'GET /me/deletion': {
    summary: 'Read what deleting your account would end, erase and keep',
    access: 'signedIn',
    reply: DeletionPreview,
  },
  'DELETE /me': {
    summary: 'Delete your account, with a fresh code. Asking again gives the same receipt',
    access: 'signedIn',
    body: z.object({ code }),
    reply: DeletionReceipt,
  },
  'POST /me/restore': { summary: 'Take a deletion request back, before erasure', access: 'signedIn', reply: Me },

  'GET /admin/deletions': {
    summary: 'List deletions, or find one by its receipt',
    access: 'admin',
    query: PageQuery.extend({
      view: z.enum(DELETION_VIEWS, { error: `The view is one of: ${DELETION_VIEWS.join(', ')}.` }).optional(),
      receipt: receipt.optional(),
    }),
    reply: pageOf(Deletion).extend({ overdueCount: z.number(), owedCount: z.number() }),
  },
  'GET /admin/deletions/file': {
    summary: 'Download every receipt with its account id, to keep apart from the backups',
    access: 'admin',
    reply: 'text/csv; charset=utf-8',
  },
  'POST /admin/deletions': {
    summary: 'Delete accounts by id, as after restoring a backup. Unknown and deleted accounts are passed over',
    access: 'admin',
    body: z.object({
      deletions: z
        .array(z.object({ userId: id, receipt: receipt.optional(), purgeAt: moment('The day of erasure').optional() }))
        .min(1, 'Give at least one account.')
        .max(MAX_REAPPLIED_AT_ONCE, `Give at most ${MAX_REAPPLIED_AT_ONCE} accounts at once.`),
      reason,
    }),
    reply: z.object({ appliedCount: z.number() }),
  },
  'POST /admin/deletions/:id/settle': {
    summary: 'Record a payment of what is owed for an erased account',
    access: 'admin',
    body: z.object({
      coins: z
        .int({ error: 'Give the number of coins that you paid.' })
        .positive('Give the number of coins that you paid.'),
      reference: bankReference,
    }),
    reply: Deletion,
  },
} satisfies Calls;
