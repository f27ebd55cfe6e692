import type { OutputOf } from '@vouch/contract/api';
import { and, eq, sql } from 'drizzle-orm';
import { isVisibleTo, loadPeople, type ServedUser } from '../accounts/people';
import type { UserContext } from '../platform/context';
import { newerThan, type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { requireReadableGroup } from './membership';
import { requireOwner } from './roster';
import { groupMembers, groupRequests } from './tables';
import { viewGroup } from './view-groups';

async function withUsers<Row extends { id: string; userId: string }>(
  ctx: UserContext,
  rows: Row[],
): Promise<Page<Row & { user: ServedUser }>> {
  const person = await loadPeople(
    ctx,
    rows.map(({ userId }) => userId),
  );
  return toPage(rows.map((row) => ({ ...row, user: person(row.userId) })));
}

/** An owner also sees members with whom they have a block, or they could not remove them. */
export async function listMembers(
  ctx: UserContext,
  groupId: string,
  cursor?: string,
): Promise<OutputOf<'GET /groups/:id/members'>> {
  const { ownerId } = await requireReadableGroup(ctx, groupId);
  const isShown =
    ownerId === ctx.user.id
      ? sql`(select purge_at is null from users where users.id = ${groupMembers.userId})`
      : isVisibleTo(ctx.user.id, groupMembers.userId);
  const rows = await ctx.db
    .select()
    .from(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), newerThan(groupMembers.id, cursor), isShown))
    .orderBy(groupMembers.id)
    .limit(PAGE_FETCH);
  return withUsers(ctx, rows);
}

export async function listRequests(
  ctx: UserContext,
  groupId: string,
  cursor?: string,
): Promise<OutputOf<'GET /groups/:id/requests'>> {
  requireOwner(ctx, await viewGroup(ctx, groupId));
  const isShown = isVisibleTo(ctx.user.id, groupRequests.userId);
  const rows = await ctx.db
    .select()
    .from(groupRequests)
    .where(and(eq(groupRequests.groupId, groupId), newerThan(groupRequests.id, cursor), isShown))
    .orderBy(groupRequests.id)
    .limit(PAGE_FETCH);
  return withUsers(ctx, rows);
}
