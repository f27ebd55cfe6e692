import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR_SECONDS, MINUTE_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { readSignInContact } from '../accounts/deletion-state';
import { isFrozen } from '../accounts/freeze';
import { markWalletOwed, readHoldings } from '../ledger/wallets';
import type { Context } from '../platform/context';
import { transact } from '../platform/database/transact';
import type { PersonalData } from '../platform/personal-data';
import { type Sweep, SWEEP_BATCH_ROWS } from '../platform/sweeps';
import { contactHashOf, reviewContactHash } from './contact-hashes';
import { lockDeletion } from './find-deletion';
import { sendCompletion } from './messages';
import { windDown } from './request-deletion';
import { type DeletionRow, deletions } from './tables';

/** Gives the number of records erased. */
export async function forgetContact(ctx: Context, parts: PersonalData[], contact: string): Promise<number> {
  let count = 0;
  for (const part of parts.toReversed()) count += (await part.forgetContact?.(ctx, contact)) ?? 0;
  return count;
}

/** Closes the door on Restore before anything goes, because a removed file does not come back with a rollback. */
async function beginAttempt(ctx: Context, userId: string): Promise<DeletionRow | undefined> {
  const deletion = await lockDeletion(ctx, userId);
  if (!deletion?.nextAttemptAt || deletion.nextAttemptAt > ctx.now) return undefined;
  const attempts = deletion.attempts + 1;
  await ctx.db.update(deletions).set({ attempts }).where(eq(deletions.id, deletion.id));
  return { ...deletion, attempts };
}

/** One transaction, so a crash leaves the account whole and still due. */
async function erase(ctx: Context, parts: PersonalData[], userId: string): Promise<void> {
  const deletion = await lockDeletion(ctx, userId);
  if (!deletion || deletion.erasedAt) return;
  const contact = await readSignInContact(ctx, userId);
  await windDown(ctx, parts, userId);
  await forgetContact(ctx, parts, contact);
  for (const part of parts.toReversed()) await part.erase?.(ctx, userId);
  await markWalletOwed(ctx, userId);
  await ctx.db
    .update(deletions)
    .set({ erasedAt: ctx.now, nextAttemptAt: null, contactHash: contactHashOf(ctx, contact) })
    .where(eq(deletions.id, deletion.id));
  await reviewContactHash(ctx, parts, userId);
  await sendCompletion(ctx, contact, deletion.receipt, await readHoldings(ctx, userId), await isFrozen(ctx, userId));
}

async function attemptErasure(ctx: Context, parts: PersonalData[], userId: string): Promise<void> {
  const begun = await transact(ctx, (inside) => beginAttempt(inside, userId));
  if (!begun) return;
  try {
    await transact(ctx, (inside) => erase(inside, parts, userId));
  } catch (error) {
    ctx.log.error({ error, receipt: begun.receipt }, 'An erasure failed, and will be tried again');
    // The first failure is tried again at once. An account that keeps failing steps out of the others' way.
    const waitSeconds = Math.min((begun.attempts - 1) * MINUTE_SECONDS, HOUR_SECONDS);
    await ctx.db
      .update(deletions)
      .set({ nextAttemptAt: secondsAfter(ctx.now, waitSeconds) })
      .where(and(eq(deletions.id, begun.id), isNull(deletions.erasedAt)));
  }
}

export function erasureSweep(parts: PersonalData[]): Sweep {
  return {
    name: 'erase deleted accounts',
    async run(ctx) {
      const due = await ctx.db
        .select({ userId: deletions.userId })
        .from(deletions)
        .where(lte(deletions.nextAttemptAt, ctx.now))
        // An account whose erasure took the process down goes last.
        .orderBy(deletions.attempts, deletions.nextAttemptAt)
        .limit(SWEEP_BATCH_ROWS);
      for (const { userId } of due) {
        await attemptErasure(ctx, parts, userId);
        await yieldToRequests();
      }
      return due.length;
    },
  };
}
