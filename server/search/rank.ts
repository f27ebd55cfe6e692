import { parseHandle } from '@vouch/contract/rules/accounts';
import type { SearchType } from '@vouch/contract/rules/search';
import { type SQL, sql } from 'drizzle-orm';
import { networkOf } from '../accounts/network';
import type { UserContext } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { typedWords } from '../platform/database/text-search';
import { LAST_ID } from '../platform/ids';
import { type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { matchesIn } from './find-matches';
import { LIMITS } from './limits';
import { isRankedVisible, SOURCES, typedHandle, viewer } from './sources';

export interface Ranked {
  type: SearchType;
  id: string;
  ownerId: string | null;
  ownerHops: number | null;
  score: number;
  networkReviewCount: number;
  networkLikeCount: number;
  reviewId: string | null;
}

const ABOVE_EVERY_SCORE = '99999999';

// Repeating a word earns next to nothing, so stuffing a text cannot outbid the network.
const RELEVANCE = sql.raw(`
  (4 * (search @@ every_in_title)::int + 2 * (search @@ any_in_title)::int + 3 * (search @@ every_whole)::int
    + least(ts_rank(search, every_prefix), 1)) / 10`);

// Each is divided by the hops of the person behind it. The poorest review at one hop outweighs the best at two.
const REVIEW_WEIGHT = sql.raw('(0.5 + rating::float8 / 10)');
const LIKE_WEIGHT = sql.raw('0.3');
const OWNER_WEIGHT = sql.raw('(0.15 + 0.02 * least(count(*), 10))');

// Sorted once, with the review to quote first. An ordered aggregate would set up a sort for every target.
const reviewSignals = sql`
  select target_id as id, case when is_listing then 'listing' else 'account' end as subject, count(*) as people, sum(${REVIEW_WEIGHT} / hops) as weight,
    (array_agg(id))[1] as review_id
  from (
    select * from (
      select hops, written.* from network, lateral (
        select id, target_type = 'listing' as is_listing, target_id, rating, text = '' as is_wordless from reviews where author_id = network.id
        order by target_id desc limit ${LIMITS.reviewsByPerson}
      ) as written limit ${LIMITS.fromNetwork}
    ) as written order by target_id, is_listing, hops, is_wordless, id desc
  ) as written group by target_id, is_listing`;

const likeSignals = sql`
  select post_id as id, 'post' as subject, count(*) as people, sum(${LIKE_WEIGHT}::float8 / hops) as weight, null::uuid as review_id
  from (
    select hops, post_id from network, lateral (
      select post_id from post_likes where user_id = network.id order by post_id desc limit ${LIMITS.likesByPerson}
    ) as liked limit ${LIMITS.fromNetwork}
  ) as liked group by post_id`;

function interestsOf(userId: SQL): SQL {
  return sql`(select interests_social || interests_pro from users where users.id = ${userId})`;
}

function rankingQuery(types: readonly SearchType[]): SQL {
  const signals = [types.some((type) => type !== 'posts') && reviewSignals, types.includes('posts') && likeSignals];
  const matches = SOURCES.filter(({ type }) => types.includes(type)).map(matchesIn);
  return sql`
    with words as materialized (
      select quote_literal(word) as word, (quote_literal(word) || ':*')::tsquery as prefix
      from ${typedWords(sql.placeholder('typed'))} as typed_words
    ), typed as materialized (
      select
        string_agg(word || ':*', ' & ')::tsquery as every_prefix,
        string_agg(word || ':*A', ' & ')::tsquery as every_in_title,
        string_agg(word || ':*A', ' | ')::tsquery as any_in_title,
        string_agg(word, ' & ')::tsquery as every_whole
      from words
    ), network as materialized (
      select * from ${networkOf(viewer)} as network order by hops, id
    ), signals as materialized (
      ${sql.join(
        signals.filter((part) => part !== false),
        sql` union all `,
      )}
    ), matches as materialized (
      select type, id, owner_id, max(${RELEVANCE}) as relevance
      from (${sql.join(matches, sql` union all `)}) as found, typed group by type, id, owner_id
    ), known_owners as materialized (
      select id, hops, (
        select ${OWNER_WEIGHT}::float8 / network.hops from unnest(${interestsOf(sql`network.id`)}) as topic
        where topic = any(${interestsOf(sql`${viewer}`)}::text[])) as weight
      from network where (id in (select owner_id from matches)) is true
    )
    select type, id, owner_id as "ownerId", hops as "ownerHops", score, review_id as "reviewId",
      case when subject <> 'post' then people else 0 end as "networkReviewCount",
      case when subject = 'post' then people else 0 end as "networkLikeCount"
    from (
      select type, matches.id, owner_id, hops, subject, people, review_id, round(10000 * (
        relevance + ln(1 + coalesce(signals.weight, 0) + coalesce(known_owners.weight, 0))
        + case when matches.id = (select id from users where handle = ${typedHandle}) then 2 else 0 end))::int as score
      -- Full joins cannot run as nested loops, which the planner picks when it underrates a large network.
      -- What matched nothing has no score, and drops out below.
      from matches
        full join signals on signals.id = matches.id
        full join known_owners on known_owners.id = owner_id
      order by score desc, id desc offset 0
    ) as ranked
    where (score, id) < (${sql.placeholder('score')}::int, ${sql.placeholder('id')}::uuid) and ${isRankedVisible}
    order by score desc, id desc limit ${sql.raw(String(PAGE_FETCH))}`;
}

const queries = new Map<string, ReturnType<typeof preparedSql<Ranked>>>();

/** One page of the matches that the caller may see, best first. The cursor is the last one's score and id. */
export async function rank(
  ctx: UserContext,
  types: readonly SearchType[],
  typed: string,
  cursor?: string,
): Promise<Page<Ranked>> {
  const query = queries.get(types.join()) ?? preparedSql<Ranked>(rankingQuery(types));
  queries.set(types.join(), query);
  const [score, id = LAST_ID] = (cursor || ABOVE_EVERY_SCORE).split('.');
  const handle = parseHandle(typed).value ?? null;
  const { items, nextCursor } = toPage(await query(ctx, { viewerId: ctx.user.id, typed, handle, score, id }));
  return { items, nextCursor: nextCursor && `${items.at(-1)?.score}.${nextCursor}` };
}
