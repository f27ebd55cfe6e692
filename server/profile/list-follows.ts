import { and, desc, eq } from 'drizzle-orm';
import { type PeoplePage, viewPeople } from '../accounts/known-people';
import { isVisibleTo, requireUser } from '../accounts/people';
import { follows } from '../accounts/tables';
import type { UserContext } from '../platform/context';
import { olderThan, PAGE_FETCH, toPage } from '../platform/paging';

const SIDES = {
  followers: { owner: follows.followeeId, listed: follows.followerId },
  following: { owner: follows.followerId, listed: follows.followeeId },
};

export async function listFollows(
  ctx: UserContext,
  side: keyof typeof SIDES,
  userId: string,
  cursor?: string,
): Promise<PeoplePage> {
  await requireUser(ctx, userId);
  const { owner, listed } = SIDES[side];
  const rows = await ctx.db
    .select({ id: listed })
    .from(follows)
    .where(and(eq(owner, userId), olderThan(listed, cursor), isVisibleTo(ctx.user.id, listed)))
    .orderBy(desc(listed))
    .limit(PAGE_FETCH);
  return viewPeople(ctx, toPage(rows));
}
