import type { BodyOf } from '@vouch/contract/api';
import { and, isNull } from 'drizzle-orm';
import { logAdminActions } from '../accounts/audit';
import { users } from '../accounts/tables';
import type { UserContext } from '../platform/context';
import { onConstraint } from '../platform/database/errors';
import { isAnyOf } from '../platform/database/queries';
import type { PersonalData } from '../platform/personal-data';
import { conflict } from '../platform/refusal';
import { purgeDateFrom } from './preview';
import { requestDeletion, takeDeletionTurns } from './request-deletion';

/** Deletes accounts for the operator, each with its first receipt and day where those are known. Gives how many. */
export async function applyDeletions(
  ctx: UserContext,
  parts: PersonalData[],
  { deletions, reason }: BodyOf<'POST /admin/deletions'>,
): Promise<number> {
  const listed = new Map(deletions.map((deletion) => [deletion.userId, deletion]));
  if (listed.has(ctx.user.id)) throw conflict('own_account', 'Delete your own account from your profile.');
  const live = await ctx.db
    .select({ userId: users.id })
    .from(users)
    .where(and(isAnyOf(users.id, [...listed.keys()]), isNull(users.purgeAt)))
    .orderBy(users.id);
  await takeDeletionTurns(
    ctx,
    live.map(({ userId }) => userId),
  );
  const latest = purgeDateFrom(ctx.now);
  for (const { userId } of live) {
    const { receipt, purgeAt = latest } = listed.get(userId) ?? {};
    const dueAt = new Date(Math.max(ctx.now.getTime(), Math.min(purgeAt.getTime(), latest.getTime())));
    await requestDeletion(ctx, parts, userId, { receipt, purgeAt: dueAt }).catch(
      onConstraint('deletions_receipt_unique', conflict('receipt_taken', `${receipt} is another account’s receipt.`)),
    );
  }
  await logAdminActions(
    ctx,
    live.map(({ userId }) => ({ action: 'Deleted an account', userId, reason })),
  );
  return live.length;
}
