import { and, desc, eq } from 'drizzle-orm';
import { type PeoplePage, viewPeople } from '../accounts/known-people';
import { isVisibleTo } from '../accounts/people';
import { follows } from '../accounts/tables';
import type { UserContext } from '../platform/context';
import { PAGE_SIZE } from '../platform/paging';
import { rank } from './rank';

function lastFollowed(ctx: UserContext): Promise<{ id: string }[]> {
  return ctx.db
    .select({ id: follows.followeeId })
    .from(follows)
    .where(and(eq(follows.followerId, ctx.user.id), isVisibleTo(ctx.user.id, follows.followeeId)))
    .orderBy(desc(follows.createdAt))
    .limit(PAGE_SIZE);
}

/** One page, never with the caller in it. */
export async function pickPeople(ctx: UserContext, typed: string): Promise<PeoplePage> {
  const found = typed ? (await rank(ctx, ['people', 'businesses'], typed)).items : await lastFollowed(ctx);
  return viewPeople(ctx, { items: found.filter(({ id }) => id !== ctx.user.id), nextCursor: null });
}
