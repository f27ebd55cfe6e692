import type { UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { adminActions } from './tables';

type AdminAction = Pick<typeof adminActions.$inferInsert, 'action' | 'reason' | 'userId' | 'targetId'>;

/** Every admin action calls this in its own transaction: who, when and why. */
export async function logAdminActions(ctx: UserContext, actions: AdminAction[]): Promise<void> {
  if (actions.length === 0) return;
  await ctx.db
    .insert(adminActions)
    .values(actions.map((action) => ({ ...action, id: newId(), adminId: ctx.user.id, createdAt: ctx.now })));
}
