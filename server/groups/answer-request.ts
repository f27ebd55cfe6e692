import { requireUser } from '../accounts/people';
import { notify } from '../activity/notify';
import type { UserContext } from '../platform/context';
import { conflict } from '../platform/refusal';
import { addMember, dropRequest, lockGroup, requireOwner } from './roster';

/** On its own, this declines the request. */
export async function takeRequest(ctx: UserContext, groupId: string, userId: string): Promise<void> {
  requireOwner(ctx, await lockGroup(ctx, groupId));
  if (!(await dropRequest(ctx, groupId, userId))) {
    throw conflict('no_request', 'That request was withdrawn or has been answered.');
  }
}

export async function approveRequest(ctx: UserContext, groupId: string, userId: string): Promise<void> {
  await takeRequest(ctx, groupId, userId);
  await requireUser(ctx, userId);
  await addMember(ctx, groupId, userId, 'member');
  await notify(ctx, [
    {
      userId,
      actorId: ctx.user.id,
      text: '{actor} let you into their group.',
      subjectType: 'group',
      subjectId: groupId,
    },
  ]);
}
