import { eq } from 'drizzle-orm';
import { showAccount } from '../accounts/deletion-state';
import type { UserContext } from '../platform/context';
import type { PersonalData } from '../platform/personal-data';
import { conflict } from '../platform/refusal';
import { lockDeletion } from './find-deletion';
import { sendRestored } from './messages';
import { deletions } from './tables';

/** Brings back the profile and content. What the wind-down ended stays ended, and a freeze stays too. */
export async function restoreAccount(ctx: UserContext, parts: PersonalData[]): Promise<void> {
  const userId = ctx.user.id;
  const deletion = await lockDeletion(ctx, userId);
  if (!deletion) throw conflict('not_deleted', 'This account is not waiting to be erased.');
  // The count of attempts decides when this process's clock is behind that of the one that is erasing.
  if (deletion.purgeAt <= ctx.now || deletion.attempts > 0) {
    throw conflict('erasure_begun', 'This account is already being erased, so it can no longer be restored.');
  }
  await ctx.db.delete(deletions).where(eq(deletions.id, deletion.id));
  await showAccount(ctx, userId);
  for (const part of parts) await part.restore?.(ctx, userId);
  await sendRestored(ctx, ctx.user.contact);
  ctx.afterCommit?.push(() => ctx.log.info({ userId, receipt: deletion.receipt }, 'Deletion withdrawn'));
}
