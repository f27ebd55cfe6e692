import { DAY_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { eq, lte } from 'drizzle-orm';
import { readHoldings } from '../ledger/wallets';
import type { Context } from '../platform/context';
import type { PersonalData } from '../platform/personal-data';
import { type Sweep, SWEEP_BATCH_ROWS, sweepEach } from '../platform/sweeps';
import { lockDeletion } from './find-deletion';
import { deletions } from './tables';

export function contactHashOf(ctx: Context, contact: string): string {
  return ctx.secrets.digest('owed contact', contact);
}

async function mayBeOwed(ctx: Context, parts: PersonalData[], userId: string): Promise<boolean> {
  const { balance, escrow } = await readHoldings(ctx, userId);
  if (balance + escrow > 0) return true;
  for (const part of parts) if (await part.mayCreditLater?.(ctx, userId)) return true;
  return false;
}

/** Keeps the hash of an erased account's contact only while coins are owed, or are on their way and may come back. */
export async function reviewContactHash(ctx: Context, parts: PersonalData[], userId: string): Promise<void> {
  const deletion = await lockDeletion(ctx, userId);
  const isNeeded = !!deletion?.contactHash && (await mayBeOwed(ctx, parts, userId));
  await ctx.db
    .update(deletions)
    .set(isNeeded ? { hashReviewAt: secondsAfter(ctx.now, DAY_SECONDS) } : { contactHash: null, hashReviewAt: null })
    .where(eq(deletions.userId, userId));
}

export function contactHashSweep(parts: PersonalData[]): Sweep {
  return {
    name: 'drop hashes of contacts that are owed nothing',
    async run(ctx) {
      const due = await ctx.db
        .select({ userId: deletions.userId })
        .from(deletions)
        .where(lte(deletions.hashReviewAt, ctx.now))
        .limit(SWEEP_BATCH_ROWS);
      return sweepEach(ctx, due, (inside, { userId }) => reviewContactHash(inside, parts, userId));
    },
  };
}
