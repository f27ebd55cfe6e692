import type { ReviewSummary } from '@vouch/contract/api/reviews';
import { COUNTED_REVIEWS } from '@vouch/contract/rules/market';
import { sql } from 'drizzle-orm';
import { hiddenFrom, networkOf } from '../../accounts/network';
import type { UserContext } from '../../platform/context';
import { preparedSql } from '../../platform/database/queries';

const viewer = sql.placeholder('viewerId');
const most = sql.raw(String(COUNTED_REVIEWS));

// Past that many, the network's reviews are looked up from its side, so their count stays exact.
const selectSummaries = preparedSql<ReviewSummary & { targetId: string }>(sql`
  with network as materialized ${networkOf(viewer)}
  select target.id as "targetId", total as "reviewCount", average as "averageRating",
    case when total < ${most} then of_network else (
      select count(*) from network
      where exists (select from reviews where author_id = network.id and target_id = target.id offset 0)
    ) end as "networkReviewCount"
  from unnest(${sql.placeholder('targetIds')}::uuid[]) as target (id), lateral (
    select count(*) as total, round(avg(rating), 1)::float8 as average,
      count(*) filter (where author_id in (select id from network)) as of_network
    from (
      select author_id, rating from reviews where target_id = target.id and author_id not in ${hiddenFrom(viewer)}
      order by id desc limit ${most}) as latest
  ) as summary`);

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
