import type { ReviewSummary } from '@vouch/contract/api/reviews';
import { sql } from 'drizzle-orm';
import { networkOf } from '../../accounts/network';
import { isVisibleTo } from '../../accounts/people';
import type { UserContext } from '../../platform/context';
import { preparedSql } from '../../platform/database/queries';

const viewer = sql.placeholder('viewerId');

const selectSummaries = preparedSql<ReviewSummary & { targetId: string }>(sql`
  with network as materialized ${networkOf(viewer)}
  select target_id as "targetId", count(*) as "reviewCount", round(avg(rating), 1)::float8 as "averageRating",
    count(*) filter (where author_id in (select id from network)) as "networkReviewCount"
  from reviews
  where target_id = any(${sql.placeholder('targetIds')}) and ${isVisibleTo(viewer, sql`reviews.author_id`)}
  group by target_id`);

const NO_REVIEWS: ReviewSummary = { reviewCount: 0, averageRating: null, networkReviewCount: 0 };

/** Counted afresh for each viewer, so that a block or a deletion leaves no stored count to correct. */
export async function loadReviewSummaries(
  ctx: UserContext,
  targetIds: string[],
): Promise<(targetId: string) => ReviewSummary> {
  const rows = await selectSummaries(ctx, { viewerId: ctx.user.id, targetIds });
  const summaries = new Map(rows.map(({ targetId, ...summary }) => [targetId, summary]));
  return (targetId) => summaries.get(targetId) ?? NO_REVIEWS;
}
