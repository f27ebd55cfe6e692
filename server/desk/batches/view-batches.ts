import type { Served } from '@vouch/contract/api/call';
import type { PayoutBatch } from '@vouch/contract/api/desk-payouts';
import { desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/queries';
import { olderThan, type Page, PAGE_FETCH, toPage } from '../../platform/paging';
import { payoutBatches } from '../../wallet/tables';
import { hasFrozenOwner } from '../cashouts/frozen-owner';
import { payoutFiles } from '../tables';

type Batch = Served<typeof PayoutBatch>;

function totalOf(condition: SQL): SQL {
  return sql`json_build_object('count', count(*) filter (where ${condition}), 'coins', coalesce(sum(coins) filter (where ${condition}), 0))`;
}

const totals = sql<Omit<Batch, 'id' | 'createdAt' | 'downloadedAt'>>`(
  select json_build_object(
    'toPay', ${totalOf(sql`state = 'approved' and not is_held`)},
    'inFile', ${totalOf(sql`state = 'approved' and is_in_file`)},
    'frozen', ${totalOf(sql`is_held`)},
    'paid', ${totalOf(sql`state = 'paid'`)},
    'bounced', ${totalOf(sql`state = 'rejected'`)},
    'isFileStale', coalesce(bool_or(is_in_file and (is_held or (state = 'rejected' and paid_at is null))), false))
  from (
    select state, coins, paid_at, state = 'approved' and ${hasFrozenOwner} as is_held,
      id <> all(payout_files.left_out_ids) as is_in_file
    from cashouts where batch_id = payout_batches.id) as lines)`;

async function selectBatches(ctx: Context, condition: SQL | undefined): Promise<Batch[]> {
  const rows = await ctx.db
    .select({
      id: payoutBatches.id,
      createdAt: payoutBatches.createdAt,
      downloadedAt: payoutFiles.downloadedAt,
      totals,
    })
    .from(payoutBatches)
    .leftJoin(payoutFiles, eq(payoutFiles.batchId, payoutBatches.id))
    .where(condition)
    .orderBy(desc(payoutBatches.id))
    .limit(PAGE_FETCH);
  return rows.map((row) => ({ ...row, ...row.totals }));
}

export async function listBatches(ctx: Context, cursor?: string): Promise<Page<Batch>> {
  return toPage(await selectBatches(ctx, olderThan(payoutBatches.id, cursor)));
}

export async function viewBatch(ctx: Context, id: string): Promise<Batch> {
  return onlyRow(await selectBatches(ctx, eq(payoutBatches.id, id)));
}
