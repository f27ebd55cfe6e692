import { eq } from 'drizzle-orm';
import { deletionTurnOf } from '../accounts/lock-actors';
import type { Context } from '../platform/context';
import { takeTurn } from '../platform/database/queries';
import { type DeletionRow, deletions } from './tables';

export async function findDeletion(ctx: Context, userId: string): Promise<DeletionRow | undefined> {
  const [deletion] = await ctx.db.select().from(deletions).where(eq(deletions.userId, userId));
  return deletion;
}

/** Every change to one account's deletion takes this turn, the request too, when there is no row to lock yet. */
export async function lockDeletion(ctx: Context, userId: string): Promise<DeletionRow | undefined> {
  await takeTurn(ctx, deletionTurnOf(userId));
  return findDeletion(ctx, userId);
}
