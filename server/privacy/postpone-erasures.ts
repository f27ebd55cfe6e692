import { DAY_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, lt } from 'drizzle-orm';
import { hideAccount } from '../accounts/deletion-state';
import type { Context } from '../platform/context';
import { readDeployment } from '../platform/deployment';
import { sendReceipt } from './messages';
import { deletions } from './tables';

/** With 14 days to erasure and 14 of backups, this is what is left of the promised 30. */
const GRACE_SECONDS = 2 * DAY_SECONDS;

/** A backup brings back requests that were withdrawn after it. Their owners are told, and get time to withdraw them again. */
export async function postponeErasuresAfterRestore(ctx: Context): Promise<void> {
  const { payoutsPausedAt: restoredAt } = await readDeployment(ctx);
  if (!restoredAt) return;
  const purgeAt = secondsAfter(restoredAt, GRACE_SECONDS);
  const postponed = await ctx.db
    .update(deletions)
    .set({ purgeAt, nextAttemptAt: purgeAt })
    .where(and(eq(deletions.attempts, 0), lt(deletions.requestedAt, restoredAt), lt(deletions.nextAttemptAt, purgeAt)))
    .returning();
  for (const deletion of postponed) await sendReceipt(ctx, await hideAccount(ctx, deletion.userId, purgeAt), deletion);
}
