import { countOf } from '@vouch/contract/rules/text';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { exportRows, type PersonalData, type PreviewLines } from '../platform/personal-data';
import { leaveGroup } from './leave-group';
import { isMemberOf } from './membership';
import { type LiveGroup, passOnGroup } from './roster';
import { groupMembers, groupRequests, groups } from './tables';

function lockGroupsOf(ctx: Context, userId: string): Promise<LiveGroup[]> {
  const joined = ctx.db.select().from(groups).where(isMemberOf(userId, groups.id));
  return joined.orderBy(groups.id).for('no key update') as Promise<LiveGroup[]>;
}

async function preview(ctx: Context, userId: string): Promise<PreviewLines> {
  const owned = await ctx.db.$count(groups, eq(groups.ownerId, userId));
  const joined = await ctx.db.$count(groupMembers, eq(groupMembers.userId, userId));
  return [
    owned > 0 && {
      fate: 'ends',
      title: `${countOf(owned, 'group')} that you own`,
      detail: 'Each passes, with its name and description, to its longest-standing member. An empty one is removed.',
    },
    joined > 0 && { fate: 'erased', title: countOf(joined, 'group membership') },
  ];
}

const groupName = sql`(select name from groups where groups.id = group_id)`;

export const personalData: PersonalData = {
  erasedTables: [groups, groupMembers, groupRequests],
  preview,
  async windDown(ctx, userId) {
    for (const group of await lockGroupsOf(ctx, userId)) if (group.ownerId === userId) await passOnGroup(ctx, group);
    await ctx.db.delete(groupRequests).where(eq(groupRequests.userId, userId));
  },
  exports: {
    'groups-owned': exportRows(groups.ownerId, groups.id, {
      id: groups.id,
      name: groups.name,
      description: groups.description,
      isPrivate: groups.isPrivate,
      createdAt: groups.createdAt,
    }),
    'group-memberships': exportRows(groupMembers.userId, groupMembers.id, {
      groupId: groupMembers.groupId,
      groupName,
      role: groupMembers.role,
      joinedAt: groupMembers.createdAt,
    }),
    'group-requests': exportRows(groupRequests.userId, groupRequests.id, {
      groupId: groupRequests.groupId,
      groupName,
      askedAt: groupRequests.createdAt,
    }),
  },
  async erase(ctx, userId) {
    for (const group of await lockGroupsOf(ctx, userId)) await leaveGroup(ctx, group, userId);
  },
};
