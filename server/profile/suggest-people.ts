import { sql } from 'drizzle-orm';
import { type PeoplePage, viewPeople } from '../accounts/known-people';
import { networkOf } from '../accounts/network';
import { isVisibleTo } from '../accounts/people';
import type { UserContext } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { PAGE_SIZE } from '../platform/paging';

const FROM_EACH_SOURCE = sql.raw('100');
const viewer = sql.placeholder('viewerId');

const selectSuggested = preparedSql<{ id: string }>(sql`
  with network as materialized ${networkOf(viewer)}, candidates as (
    (select id from network where hops = 2 order by id desc limit ${FROM_EACH_SOURCE})
    union (select follower_id from follows where followee_id = ${viewer} order by follower_id desc limit ${FROM_EACH_SOURCE})
    union (select id from users order by follower_count desc, id desc limit ${FROM_EACH_SOURCE})
    union (select id from users order by id desc limit ${FROM_EACH_SOURCE})
  )
  select other.id
  from candidates
    join users as other on other.id = candidates.id
    join users as me on me.id = ${viewer}
    left join network on network.id = other.id
  where other.id <> me.id and network.hops is distinct from 1
    and other.status = 'active' and other.onboarded_at is not null and ${isVisibleTo(viewer, sql`other.id`)}
  order by
    network.hops nulls last,
    (select count(*) from unnest(other.interests_social || other.interests_pro) as topic
      where topic = any(me.interests_social || me.interests_pro)) + ln(1 + other.follower_count) desc,
    other.id
  limit ${PAGE_SIZE}`);

/** Friends of friends first; then whoever shares the most interests and has the most followers. */
export async function suggestPeople(ctx: UserContext): Promise<PeoplePage> {
  return viewPeople(ctx, { items: await selectSuggested(ctx, { viewerId: ctx.user.id }), nextCursor: null });
}
