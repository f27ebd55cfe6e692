import type { OutputOf } from '@vouch/contract/api';
import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { deployment } from '../platform/tables';
import { awaitsBatch } from './batches/make-batch';

function countUpToLimit(rows: SQL): SQL<number> {
  return sql`(select count(*) from (select from ${rows} limit ${DESK_LIMITS.counted}) as counted)`.mapWith(Number);
}

export async function viewOverview(ctx: Context): Promise<OutputOf<'GET /admin/overview'>> {
  const rows = await ctx.db
    .select({
      requestedCashouts: countUpToLimit(sql`cashouts where state = 'requested'`),
      cashoutsToBatch: countUpToLimit(sql`cashouts where ${awaitsBatch}`),
      batchedCashouts: countUpToLimit(sql`cashouts where state = 'approved' and batch_id is not null`),
      pendingTransfers: countUpToLimit(sql`payments where state = 'pending' and method = 'bank'`),
      mismatchedCharges: countUpToLimit(sql`payments where state = 'mismatched'`),
      openReports: countUpToLimit(sql`reports where state = 'open' and owner_id is not null`),
      disputedOrders: countUpToLimit(sql`orders where stage = 'disputed'`),
      payoutsPausedAt: deployment.payoutsPausedAt,
    })
    .from(deployment);
  return onlyRow(rows);
}
