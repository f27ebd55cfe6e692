import type { Context, UserContext } from '../platform/context';
import { conflict, notFound } from '../platform/refusal';
import { dropMember, dropRequest, type LiveGroup, lockGroup, passOnGroup, requireOwner } from './roster';

/** Takes a locked group. */
export async function leaveGroup(ctx: Context, group: LiveGroup, userId: string): Promise<void> {
  if (group.ownerId === userId) await passOnGroup(ctx, group);
  await dropMember(ctx, group.id, userId);
  await dropRequest(ctx, group.id, userId);
}

export async function removeMember(ctx: UserContext, groupId: string, userId: string): Promise<void> {
  requireOwner(ctx, await lockGroup(ctx, groupId));
  if (userId === ctx.user.id) throw conflict('own_account', 'You own this group. Leave it, and it passes on.');
  if (!(await dropMember(ctx, groupId, userId))) throw notFound('member');
}
