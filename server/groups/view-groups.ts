import type { InputOf, OutputOf } from '@vouch/contract/api';
import { MAX_REQUESTS_COUNTED } from '@vouch/contract/rules/groups';
import { and, desc, eq, isNotNull, or, type SQL, sql } from 'drizzle-orm';
import { withoutLeavers } from '../accounts/network';
import { isVisibleTo } from '../accounts/people';
import type { UserContext } from '../platform/context';
import { isOnPageOfMatches } from '../platform/database/newest-matches';
import { olderThan, PAGE_FETCH, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { isMemberOf } from './membership';
import { groupMembers, groupRequests, groups } from './tables';

type ServedGroup = OutputOf<'GET /groups/:id'>;

/** A block between the caller and the owner hides a group, unless the caller is in it already. */
function isShownTo(me: string): SQL | undefined {
  return and(isNotNull(groups.ownerId), or(isMemberOf(me, groups.id), isVisibleTo(me, groups.ownerId)));
}

function selectGroups(ctx: UserContext, which: SQL | undefined): Promise<ServedGroup[]> {
  const me = ctx.user.id;
  const { id, name, description, isPrivate, createdAt } = groups;
  const memberCount = withoutLeavers(
    groups.memberCount,
    sql`select user_id from group_members as entry where entry.group_id = ${id}`,
  );
  const requestCount = sql<number>`case when ${groups.ownerId} = ${me} then (
    select count(*) from (
      select from group_requests as waiting
      where waiting.group_id = ${id} and ${isVisibleTo(me, sql`waiting.user_id`)} limit ${MAX_REQUESTS_COUNTED}
    ) as counted) else 0 end`;
  const membership = sql<ServedGroup['membership']>`
    coalesce(${groupMembers.role}, case when ${groupRequests.id} is null then 'none' else 'requested' end)`;
  const ownerId = sql<string>`${groups.ownerId}`;
  return ctx.db
    .select({ id, ownerId, name, description, isPrivate, memberCount, createdAt, membership, requestCount })
    .from(groups)
    .leftJoin(groupMembers, and(eq(groupMembers.groupId, id), eq(groupMembers.userId, me)))
    .leftJoin(groupRequests, and(eq(groupRequests.groupId, id), eq(groupRequests.userId, me)))
    .where(and(which, isShownTo(me)))
    .orderBy(desc(id))
    .limit(PAGE_FETCH);
}

export async function viewGroup(ctx: UserContext, id: string): Promise<ServedGroup> {
  const [group] = await selectGroups(ctx, eq(groups.id, id));
  if (!group) throw notFound('group');
  return group;
}

export async function listGroups(
  ctx: UserContext,
  { q, mine, cursor }: InputOf<'GET /groups'>['query'],
): Promise<OutputOf<'GET /groups'>> {
  const within = and(olderThan(groups.id, cursor), mine === 'true' ? isMemberOf(ctx.user.id, groups.id) : undefined);
  return toPage(await selectGroups(ctx, q ? isOnPageOfMatches(groups, q, within, isShownTo(ctx.user.id)) : within));
}
