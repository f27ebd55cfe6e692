import { type Connection, MAX_SECOND_HOP } from '@vouch/contract/rules/people';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { batchedLookup } from '../platform/database/lookups';
import { blockedEitherWay } from './people';

const AWAITING_ERASURE = sql`select id from users where purge_at is not null and erased_at is null`;

/** A subquery of ids. It stands in for `isVisibleTo` over many rows that erasure removes, as it needs no lookup for each. */
export function hiddenFrom(viewerId: string | SQLWrapper): SQL {
  return sql`(${AWAITING_ERASURE} union all ${blockedEitherWay(viewerId)})`;
}

/**
 * A subquery of `(id, hops)`: whom the viewer follows (1), and whom those follow (2). It leaves out the viewer and
 * everyone hidden from them. Build it once in a query: `with network as materialized ${networkOf(viewerId)} …`.
 */
export function networkOf(viewerId: string | SQLWrapper): SQL {
  return sql`(
    with hidden as materialized ${hiddenFrom(viewerId)}, first_hop as materialized (
      select followee_id as id from follows where follower_id = ${viewerId} and followee_id not in (select id from hidden)
    )
    select id, min(hops) as hops from (
      select id, 1 as hops from first_hop
      union all
      select second_hop.id, 2 from first_hop, lateral (
        select followee_id as id from follows where follower_id = first_hop.id
        order by followee_id limit (select ${sql.raw(String(MAX_SECOND_HOP))} / greatest(count(*), 1) from first_hop)
      ) as second_hop
    ) as reached
    where id <> ${viewerId} and id not in (select id from hidden)
    group by id)`;
}

/** Reading this many entries of an index in a row costs about what one lookup by key does. */
const ENTRIES_PER_LOOKUP = sql.raw('8');

/**
 * How many ids two queries share. A short `list` is read whole, and a long one is only asked for each of the `few`,
 * so that the followers of a popular account are never read. `offset 0` keeps that a lookup by key.
 */
function countShared(few: SQL, list: SQL, listLength: SQLWrapper): SQL {
  return sql`case when ${listLength} < ${ENTRIES_PER_LOOKUP} * (select count(*) from (${few}) as few)
    then (select count(*) filter (where listed.id in (${few})) from (${list}) as listed (id))
    else (select count(*) from (${few}) as few (id) where exists (select from (${list}) as listed (id) where listed.id = few.id offset 0))
  end`;
}

/** A stored count holds accounts that wait for erasure, and its list does not show them. `list` is a query of user ids. */
export function withoutLeavers(storedCount: SQLWrapper, list: SQL): SQL<number> {
  return sql`(${storedCount} - ${countShared(AWAITING_ERASURE, list, storedCount)})::int`;
}

const mutualCount = countShared(
  sql`select id from followed`,
  sql`select follower_id from follows where followee_id = other.id`,
  sql`(select follower_count from users where users.id = other.id)`,
);

const viewer = sql`asked."viewerId"`;

const selectConnections = batchedLookup<{ viewerId: string; ids: string[] }, Connection & { id: string }>(
  '"viewerId" uuid, ids uuid[]',
  sql`
  with followed as materialized (
    select followee_id as id from follows where follower_id = ${viewer} and followee_id not in (${AWAITING_ERASURE}))
  select
    other.id,
    other.id in (select id from followed) as "isFollowed",
    exists (select from follows where follower_id = other.id and followee_id = ${viewer} offset 0) as "followsYou",
    ${mutualCount} as "mutualCount"
  from unnest(asked.ids) as other (id)`,
);

const STRANGER: Connection = { isFollowed: false, followsYou: false, mutualCount: 0 };

/** How the caller knows each person on a page, in one query. */
export async function loadConnections(
  ctx: UserContext,
  userIds: (string | null | undefined)[],
): Promise<(id: string) => Connection> {
  const ids = [...new Set(userIds)].flatMap((id) => (id && id !== ctx.user.id ? id : []));
  const rows = ids.length > 0 ? await selectConnections(ctx, { viewerId: ctx.user.id, ids }) : [];
  const connections = new Map(
    rows.map(({ id, isFollowed, followsYou, mutualCount }) => [id, { isFollowed, followsYou, mutualCount }]),
  );
  return (id) => connections.get(id) ?? STRANGER;
}
