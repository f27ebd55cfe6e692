import { DAY_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { eq, lte, sql } from 'drizzle-orm';
import { readHoldings } from '../ledger/wallets';
import type { Context } from '../platform/context';
import { queryRows } from '../platform/database/queries';
import { type Sweep, SWEEP_BATCH_ROWS, sweepEach } from '../platform/sweeps';
import { lockDeletion } from './find-deletion';
import { deletions } from './tables';

/** A bank can send a payout back for this long, and it is then owed. */
const BOUNCE_SECONDS = 30 * DAY_SECONDS;

export function contactHashOf(ctx: Context, contact: string): string {
  return ctx.secrets.digest('owed contact', contact);
}

async function mayBeOwed(ctx: Context, userId: string): Promise<boolean> {
  const { balance, escrow } = await readHoldings(ctx, userId);
  if (balance + escrow > 0) return true;
  const payoutsThatMayBounce = await queryRows(
    ctx,
    sql`select from ledger_transfers as hold
      join ledger_transfers as approval on approval.from_id = hold.to_id and approval.reason = 'cashoutApproved'
      where hold.from_id = ${userId} and hold.reason = 'cashoutHold'
        and approval.created_at > ${secondsAfter(ctx.now, -BOUNCE_SECONDS)}
        and not exists (select from ledger_transfers where to_id = ${userId} and ref_id = hold.ref_id)
      limit 1`,
  );
  return payoutsThatMayBounce.length > 0;
}

/** Keeps the hash of an erased account's contact only while coins are owed, or are on their way and may come back. */
export async function reviewContactHash(ctx: Context, userId: string): Promise<void> {
  const deletion = await lockDeletion(ctx, userId);
  const isNeeded = !!deletion?.contactHash && (await mayBeOwed(ctx, userId));
  await ctx.db
    .update(deletions)
    .set(isNeeded ? { hashReviewAt: secondsAfter(ctx.now, DAY_SECONDS) } : { contactHash: null, hashReviewAt: null })
    .where(eq(deletions.userId, userId));
}

export const contactHashSweep: Sweep = {
  name: 'drop hashes of contacts that are owed nothing',
  async run(ctx) {
    const due = await ctx.db
      .select({ userId: deletions.userId })
      .from(deletions)
      .where(lte(deletions.hashReviewAt, ctx.now))
      .limit(SWEEP_BATCH_ROWS);
    return sweepEach(ctx, due, (inside, { userId }) => reviewContactHash(inside, userId));
  },
};
