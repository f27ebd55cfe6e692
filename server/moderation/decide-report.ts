import type { BodyOf } from '@vouch/contract/api';
import { REPORT_NOUNS, type ReportOutcome } from '@vouch/contract/rules/moderation';
import { and, eq } from 'drizzle-orm';
import { logAdminActions } from '../accounts/audit';
import { freezeUser } from '../accounts/freeze';
import { notify } from '../activity/notify';
import type { UserContext } from '../platform/context';
import { conflict, invalid, notFound } from '../platform/refusal';
import { reports } from './tables';
import type { Targets } from './targets';

const EFFECTS: Record<ReportOutcome, { removes: boolean; freezes: boolean }> = {
  dismiss: { removes: false, freezes: false },
  remove: { removes: true, freezes: false },
  freeze: { removes: false, freezes: true },
  removeAndFreeze: { removes: true, freezes: true },
};

export async function decideReport(
  ctx: UserContext,
  targets: Targets,
  id: string,
  { outcome, reason }: BodyOf<'POST /admin/reports/:id/decide'>,
): Promise<void> {
  const [report] = await ctx.db.select().from(reports).where(eq(reports.id, id)).for('no key update');
  if (!report?.ownerId) throw notFound('report');
  if (report.state !== 'open') throw conflict('already_decided', 'That report has already been decided.');
  const { ownerId, targetType, targetId } = report;
  const noun = REPORT_NOUNS[targetType];
  const { removes, freezes } = EFFECTS[outcome];
  if (removes && !targets.isRemovable(targetType)) {
    throw invalid('not_removable', `That ${noun} cannot be removed, only frozen.`, 'outcome');
  }

  // A removal answers everyone who reported the thing. Any other outcome answers this one complaint.
  await ctx.db
    .update(reports)
    .set({ state: outcome === 'dismiss' ? 'dismissed' : 'actioned', outcome })
    .where(removes ? and(eq(reports.targetId, targetId), eq(reports.state, 'open')) : eq(reports.id, id));
  if (outcome === 'dismiss') {
    await logAdminActions(ctx, [{ action: 'Dismissed a report', userId: ownerId, targetId, reason }]);
  }
  if (freezes) await freezeUser(ctx, ownerId, reason);
  if (removes) {
    await targets.remove(ctx, targetType, targetId);
    await logAdminActions(ctx, [{ action: `Removed a reported ${noun}`, userId: ownerId, targetId, reason }]);
    await notify(ctx, [
      { userId: ownerId, text: `A moderator removed your ${noun}: ${reason}`, subjectType: 'user', subjectId: ownerId },
    ]);
  }
}
