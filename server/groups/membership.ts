import { and, eq, isNotNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { UserContext } from '../platform/context';
import { forbidden, notFound } from '../platform/refusal';
import { groups } from './tables';

export type GroupRow = typeof groups.$inferSelect;

export function isMemberOf(viewerId: string | SQLWrapper, groupId: SQLWrapper): SQL {
  return sql`${groupId} in (select joined.group_id from group_members as joined where joined.user_id = ${viewerId})`;
}

/** A condition on a column of group ids: in no group, or in one that is open to anyone at all. */
function isOutsidePrivateGroups(groupId: SQLWrapper): SQL {
  return sql`(${groupId} is null or not (select home.is_private from groups as home where home.id = ${groupId}))`;
}

/** A condition on a column of group ids: in no group, in a public one, or in one that the viewer belongs to. */
export function canReadGroup(viewerId: string | SQLWrapper, groupId: SQLWrapper): SQL {
  return sql`(${isOutsidePrivateGroups(groupId)} or ${isMemberOf(viewerId, groupId)})`;
}

async function requireGroupThat(ctx: UserContext, id: string, allows: SQL, refusal: string): Promise<GroupRow> {
  const [row] = await ctx.db
    .select({ group: groups, isAllowed: sql<boolean>`${allows}` })
    .from(groups)
    .where(and(eq(groups.id, id), isNotNull(groups.ownerId)));
  if (!row) throw notFound('group');
  if (!row.isAllowed) throw forbidden('not_a_member', refusal, 'groupId');
  return row.group;
}

/** For posting in a group. */
export function requireMember(ctx: UserContext, groupId: string): Promise<GroupRow> {
  return requireGroupThat(
    ctx,
    groupId,
    isMemberOf(ctx.user.id, sql`${groupId}::uuid`),
    'Join this group to post in it.',
  );
}

/** For reading a group's posts or its members. */
export function requireReadableGroup(ctx: UserContext, groupId: string): Promise<GroupRow> {
  const allows = canReadGroup(ctx.user.id, sql`${groupId}::uuid`);
  return requireGroupThat(ctx, groupId, allows, 'This group is private. Ask to join it.');
}
