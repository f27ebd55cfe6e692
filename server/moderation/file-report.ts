import type { BodyOf } from '@vouch/contract/api';
import { REPORT_LIMITS, REPORT_NOUNS } from '@vouch/contract/rules/moderation';
import { shorten } from '@vouch/contract/rules/text';
import { DAY_SECONDS, daysAfter } from '@vouch/contract/rules/time';
import type { UserContext } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { newId } from '../platform/ids';
import { invalid, tooSoon } from '../platform/refusal';
import { addToTally } from '../platform/tallies';
import { reports } from './tables';
import type { Targets } from './targets';

const MAX_SUMMARY_CHARACTERS = 600;

/**
 * A target that does not exist is stored, counted and answered like any other, so a report confirms nothing about
 * what its sender cannot see. Reporting the same thing again reopens the first report.
 */
export async function fileReport(ctx: UserContext, targets: Targets, body: BodyOf<'POST /reports'>): Promise<string> {
  const today = await addToTally(ctx, ctx.secrets.digest('reports', ctx.user.id), DAY_SECONDS);
  if (today.count > REPORT_LIMITS.perDay) {
    throw tooSoon('too_many_reports', `You can send ${REPORT_LIMITS.perDay} reports a day.`, ctx.now, today.endsAt);
  }
  const target = await targets.describe(ctx, body.targetType, body.targetId);
  if (target?.ownerId === ctx.user.id) {
    throw invalid('own_content', `You cannot report your own ${REPORT_NOUNS[body.targetType]}.`);
  }
  const opened = {
    reason: body.reason,
    state: 'open',
    outcome: null,
    createdAt: ctx.now,
    expiresAt: daysAfter(ctx.now, REPORT_LIMITS.keptDays),
    ...(target && { ...target, summary: shorten(target.summary, MAX_SUMMARY_CHARACTERS) }),
  } as const;
  const rows = await ctx.db
    .insert(reports)
    .values({ ...body, id: newId(), reporterId: ctx.user.id, summary: '', ...opened })
    .onConflictDoUpdate({ target: [reports.reporterId, reports.targetId, reports.targetType], set: opened })
    .returning({ id: reports.id });
  return onlyRow(rows).id;
}
