import type { InputOf, OutputOf } from '@vouch/contract/api';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import type { Context } from '../platform/context';
import { PAGE_FETCH, pagingOf, toPage } from '../platform/paging';
import { reports } from './tables';
import type { Targets } from './targets';

const isUnpaidContact = sql<boolean>`coalesce((
  select true from asks join referrals on referrals.ask_id = asks.id
  where asks.id = reports.target_id and asks.status <> 'open' and asks.closed_referral_id is null
    and referrals.referrer_id = reports.reporter_id and referrals.accepted_at is not null limit 1), false)`;

export async function listReports(
  ctx: Context,
  targets: Targets,
  { state, cursor }: InputOf<'GET /admin/reports'>['query'],
): Promise<OutputOf<'GET /admin/reports'>> {
  const { isPastCursor, order } = pagingOf(reports.id, cursor, state === 'open');
  const rows = await ctx.db
    .select({ ...getTableColumns(reports), isUnpaidContact })
    .from(reports)
    .where(and(eq(reports.state, state), isNotNull(reports.ownerId), isPastCursor))
    .orderBy(order)
    .limit(PAGE_FETCH);
  const { items, nextCursor } = toPage(rows);
  const person = await loadPeople(
    ctx,
    items.flatMap((report) => [report.reporterId, report.ownerId]),
  );
  return {
    nextCursor,
    items: items.map((report) => ({
      ...report,
      reporter: person(report.reporterId),
      owner: person(report.ownerId ?? ''),
      isRemovable: targets.isRemovable(report.targetType),
    })),
  };
}
