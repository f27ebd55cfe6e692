import { eq } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { personalData } from './personal-data';
import { removeGroup } from './roster';
import { groupRoutes } from './routes';
import { groups as groupsTable } from './tables';

export const groups: Feature = {
  name: 'groups',
  routes: groupRoutes,
  personalData,
  reportable: {
    group: {
      async describe(ctx, id) {
        const [group] = await ctx.db.select().from(groupsTable).where(eq(groupsTable.id, id));
        return group?.ownerId
          ? { ownerId: group.ownerId, summary: `${group.name}\n${group.description}`.trim() }
          : undefined;
      },
      remove: removeGroup,
    },
  },
};
