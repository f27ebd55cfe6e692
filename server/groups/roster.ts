import { MAX_GROUPS_PER_PERSON } from '@vouch/contract/rules/groups';
import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { notify } from '../activity/notify';
import type { Context, UserContext } from '../platform/context';
import { takeTurn } from '../platform/database/queries';
import { newId } from '../platform/ids';
import { conflict, forbidden, notFound } from '../platform/refusal';
import type { GroupRow } from './membership';
import { groupMembers, groupRequests, groups } from './tables';

export type LiveGroup = GroupRow & { ownerId: string };

/** Every change to who is in a group starts here. */
export async function lockGroup(ctx: Context, id: string): Promise<LiveGroup> {
  const [group] = await ctx.db
    .select()
    .from(groups)
    .where(and(eq(groups.id, id), isNotNull(groups.ownerId)))
    .for('no key update');
  if (!group) throw notFound('group');
  return group as LiveGroup;
}

export function requireOwner(ctx: UserContext, { ownerId }: Pick<GroupRow, 'ownerId'>): void {
  if (ownerId !== ctx.user.id) throw forbidden('not_the_owner', 'Only the group’s owner can do that.');
}

function isEntry(table: typeof groupMembers | typeof groupRequests, groupId: string, userId: string): SQL | undefined {
  return and(eq(table.groupId, groupId), eq(table.userId, userId));
}

export async function requireRoomForGroup(ctx: UserContext): Promise<void> {
  const { id } = ctx.user;
  await takeTurn(ctx, `groups of ${id}`);
  const joined = await ctx.db.$count(groupMembers, eq(groupMembers.userId, id));
  const waiting = await ctx.db.$count(groupRequests, eq(groupRequests.userId, id));
  if (joined + waiting >= MAX_GROUPS_PER_PERSON) {
    throw conflict('too_many_groups', `You can be in up to ${MAX_GROUPS_PER_PERSON} groups. Leave one to make room.`);
  }
}

async function changeMemberCount(ctx: Context, groupId: string, step: number): Promise<void> {
  await ctx.db
    .update(groups)
    .set({ memberCount: sql`${groups.memberCount} + ${step}` })
    .where(eq(groups.id, groupId));
}

export async function addMember(
  ctx: Context,
  groupId: string,
  userId: string,
  role: 'owner' | 'member',
): Promise<void> {
  await ctx.db.insert(groupMembers).values({ id: newId(), groupId, userId, role, createdAt: ctx.now });
  await changeMemberCount(ctx, groupId, 1);
}

/** Gives whether they were a member. */
export async function dropMember(ctx: Context, groupId: string, userId: string): Promise<boolean> {
  const dropped = await ctx.db
    .delete(groupMembers)
    .where(isEntry(groupMembers, groupId, userId))
    .returning();
  if (dropped.length > 0) await changeMemberCount(ctx, groupId, -1);
  return dropped.length > 0;
}

/** Gives whether there was a request. */
export async function dropRequest(ctx: Context, groupId: string, userId: string): Promise<boolean> {
  return (
    (
      await ctx.db
        .delete(groupRequests)
        .where(isEntry(groupRequests, groupId, userId))
        .returning()
    ).length > 0
  );
}

export async function removeGroup(ctx: Context, groupId: string): Promise<void> {
  await ctx.db
    .update(groups)
    .set({ ownerId: null, name: '', description: '', isPrivate: true, memberCount: 0 })
    .where(eq(groups.id, groupId));
  await ctx.db.delete(groupMembers).where(eq(groupMembers.groupId, groupId));
  await ctx.db.delete(groupRequests).where(eq(groupRequests.groupId, groupId));
}

/** Gives a locked group to its longest-standing other member, or removes it if it has none. The owner stays a member. */
export async function passOnGroup(ctx: Context, { id, ownerId }: LiveGroup): Promise<void> {
  const [heir] = await ctx.db
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(and(eq(groupMembers.groupId, id), eq(groupMembers.role, 'member'), isNull(users.purgeAt)))
    .orderBy(groupMembers.id)
    .limit(1);
  if (!heir) return removeGroup(ctx, id);
  await ctx.db
    .update(groupMembers)
    .set({ role: 'member' })
    .where(isEntry(groupMembers, id, ownerId));
  await ctx.db
    .update(groupMembers)
    .set({ role: 'owner' })
    .where(isEntry(groupMembers, id, heir.userId));
  await ctx.db.update(groups).set({ ownerId: heir.userId }).where(eq(groups.id, id));
  const text = 'A group’s owner has left. As its longest-standing member, you own it now.';
  await notify(ctx, [{ userId: heir.userId, text, subjectType: 'group', subjectId: id }]);
}
