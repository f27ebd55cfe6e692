import { countOf } from '@vouch/contract/rules/text';
import { eq, inArray, sql } from 'drizzle-orm';
import { exportRows, type PersonalData } from '../platform/personal-data';
import { posts } from '../posts/tables';
import { poolPoints, poolShares, poolWeeks } from './tables';

const { userId: owner, weekId, views, likes, reactions, coins } = poolShares;

export const personalData: PersonalData = {
  erasedTables: [poolShares, poolPoints],
  keptTables: [{ table: poolWeeks, reason: 'A week’s totals are financial records, and name nobody.' }],
  async preview({ db }, userId) {
    const weeks = await db.$count(poolShares, eq(owner, userId));
    return [weeks > 0 && { fate: 'erased', title: `${countOf(weeks, 'week')} of creator statistics` }];
  },
  exports: {
    'creator-earnings': exportRows(owner, weekId, {
      weekEndsAt: sql`(select ends_at from pool_weeks where pool_weeks.id = week_id)`.mapWith(poolWeeks.endsAt),
      views,
      likes,
      reactions,
      coins,
    }),
  },
  async erase({ db }, userId) {
    const theirPosts = db.select({ id: posts.id }).from(posts).where(eq(posts.authorId, userId));
    await db.delete(poolShares).where(eq(owner, userId));
    await db.delete(poolPoints).where(eq(poolPoints.userId, userId));
    await db.delete(poolPoints).where(inArray(poolPoints.postId, theirPosts));
  },
};
