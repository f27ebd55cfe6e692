import { countOf } from '@vouch/contract/rules/text';
import { eq } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { exportRows } from '../platform/personal-data';
import { shareLinks } from './tables';

const { id, sharerId, itemType, itemId, clicks, conversions, createdAt } = shareLinks;

/** Its calls are bound in landing/, which can see every kind of item. */
export const links: Feature = {
  name: 'links',
  personalData: {
    erasedTables: [shareLinks],
    async preview(ctx, userId) {
      const count = await ctx.db.$count(shareLinks, eq(sharerId, userId));
      return [
        count > 0 && { fate: 'erased', title: countOf(count, 'shared link'), detail: 'Links stop working at once.' },
      ];
    },
    exports: { 'shared-links': exportRows(sharerId, id, { id, itemType, itemId, clicks, conversions, createdAt }) },
    async erase(ctx, userId) {
      await ctx.db.delete(shareLinks).where(eq(sharerId, userId));
    },
  },
};
