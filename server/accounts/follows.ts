import { MAX_FOLLOWING } from '@vouch/contract/rules/people';
import { countOf } from '@vouch/contract/rules/text';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../platform/context';
import { isAnyOf, queryRows } from '../platform/database/queries';
import { conflict, invalid } from '../platform/refusal';
import { requireUser } from './people';
import { blocks, follows, users } from './tables';

/** Every change between two people starts here, so that a follow cannot slip in beside a block. */
export async function lockPair(ctx: UserContext, otherId: string): Promise<void> {
  await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, [ctx.user.id, otherId]))
    .orderBy(users.id)
    .for('no key update');
}

/** Runs a statement that adds or deletes follows, and corrects both people's counts. Gives whether any changed. */
async function changeFollows(ctx: Context, statement: SQL, step: 1 | -1): Promise<boolean> {
  const rows = await queryRows(
    ctx,
    sql`
    with changed as (${statement} returning follower_id, followee_id), totals as (
      select id, sum(following) as following, sum(followers) as followers from (
        select follower_id as id, 1 as following, 0 as followers from changed
        union all select followee_id, 0, 1 from changed
      ) as sides group by id
    ), counted as (
      update users set
        following_count = following_count + ${step} * totals.following,
        follower_count = follower_count + ${step} * totals.followers
      from totals where users.id = totals.id
    )
    select 1 from changed limit 1`,
  );
  return rows.length > 0;
}

export async function removeFollows(ctx: Context, which: SQL | undefined): Promise<void> {
  await changeFollows(ctx, sql`delete from follows where ${which}`, -1);
}

export function isFollow(followerId: string, followeeId: string): SQL | undefined {
  return and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
}

/** Gives whether the follow is new. */
export async function follow(ctx: UserContext, userId: string): Promise<boolean> {
  if (userId === ctx.user.id) throw invalid('own_account', 'You cannot follow yourself.');
  await lockPair(ctx, userId);
  await requireUser(ctx, userId);
  const isNew = await changeFollows(
    ctx,
    sql`insert into follows (follower_id, followee_id, created_at) values (${ctx.user.id}, ${userId}, ${ctx.now}) on conflict do nothing`,
    1,
  );
  if (isNew && (await requireUser(ctx, ctx.user.id)).followingCount > MAX_FOLLOWING) {
    throw conflict(
      'too_many_follows',
      `You can follow up to ${countOf(MAX_FOLLOWING, 'account')}. Unfollow one to make room.`,
    );
  }
  return isNew;
}

export async function unfollow(ctx: UserContext, userId: string): Promise<void> {
  await lockPair(ctx, userId);
  await removeFollows(ctx, isFollow(ctx.user.id, userId));
}

/** For erasure: removes a person's follows and blocks in both directions, and corrects everyone's counts. */
export async function eraseFollowsAndBlocks(ctx: Context, userId: string): Promise<void> {
  await removeFollows(ctx, sql`${eq(follows.followerId, userId)} or ${eq(follows.followeeId, userId)}`);
  await ctx.db.delete(blocks).where(sql`${eq(blocks.blockerId, userId)} or ${eq(blocks.blockedId, userId)}`);
}
