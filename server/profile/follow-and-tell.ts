import { follow } from '../accounts/follows';
import { notifyOnceADay } from '../activity/notify-once-a-day';
import type { UserContext } from '../platform/context';

export async function followAndTell(ctx: UserContext, userId: string): Promise<void> {
  if (!(await follow(ctx, userId))) return;
  const actorId = ctx.user.id;
  await notifyOnceADay(ctx, {
    userId,
    actorId,
    text: '{actor} follows you now.',
    subjectType: 'user',
    subjectId: actorId,
  });
}
