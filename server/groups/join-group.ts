import { notifyOnceADay } from '../activity/notify-once-a-day';
import type { UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { addMember, lockGroup, requireRoomForGroup } from './roster';
import { groupRequests } from './tables';
import { viewGroup } from './view-groups';

export async function joinGroup(ctx: UserContext, groupId: string): Promise<void> {
  await lockGroup(ctx, groupId);
  const { membership, isPrivate, ownerId } = await viewGroup(ctx, groupId);
  if (membership !== 'none') return;
  await requireRoomForGroup(ctx);
  const userId = ctx.user.id;
  if (!isPrivate) return addMember(ctx, groupId, userId, 'member');
  await ctx.db.insert(groupRequests).values({ id: newId(), groupId, userId, createdAt: ctx.now });
  await notifyOnceADay(ctx, {
    userId: ownerId,
    actorId: userId,
    text: '{actor} asks to join your group.',
    subjectType: 'groupRequests',
    subjectId: groupId,
  });
}
