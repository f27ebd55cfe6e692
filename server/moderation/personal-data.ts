import { countOf } from '@vouch/contract/rules/text';
import { eq, sql } from 'drizzle-orm';
import { eraseAdminReasons } from '../accounts/personal-data';
import { exportRows, type PersonalData } from '../platform/personal-data';
import { reports } from './tables';

const { id, targetType, targetId, reason, createdAt } = reports;

export const personalData: PersonalData = {
  erasedTables: [reports],
  async preview(ctx, userId) {
    const count = await ctx.db.$count(reports, eq(reports.reporterId, userId));
    return [count > 0 && { fate: 'erased', title: `${countOf(count, 'report')} that you sent` }];
  },
  // The state and the summary would tell the reporter about things that they may not see.
  exports: { reports: exportRows(reports.reporterId, id, { id, targetType, targetId, reason, createdAt }) },
  async erase(ctx, userId) {
    // A dismissal is filed under the reported account, and may name who reported it.
    await eraseAdminReasons(
      ctx,
      sql`action = 'Dismissed a report' and (user_id, target_id) in (select owner_id, target_id from reports where reporter_id = ${userId})`,
    );
    await ctx.db.delete(reports).where(eq(reports.reporterId, userId));
    await ctx.db.delete(reports).where(eq(reports.ownerId, userId));
  },
};
