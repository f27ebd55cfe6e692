import type { BodyOf } from '@vouch/contract/api';
import { totalCoins } from '@vouch/contract/rules/coins';
import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { and, asc, eq, not } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/queries';
import { conflict } from '../../platform/refusal';
import { moveCashouts } from '../../wallet/cashouts/move-cashouts';
import { cashouts } from '../../wallet/tables';
import { worthOf } from '../../wallet/worth';
import { payoutFiles } from '../tables';
import { lockBatch } from './batch-lines';

/** The bank paid the latest file, so a cashout that was left out of it stays approved, even if it could be paid now. */
export async function markBatchPaid(
  ctx: UserContext,
  batchId: string,
  { reference, coins }: BodyOf<'POST /admin/payout-batches/:id/paid'>,
): Promise<void> {
  await lockBatch(ctx, batchId);
  const [file] = await ctx.db.select().from(payoutFiles).where(eq(payoutFiles.batchId, batchId));
  if (!file) throw conflict('not_downloaded', 'Download the file and pay it at your bank first.');
  const lines = await ctx.db
    .select({ id: cashouts.id, coins: cashouts.coins })
    .from(cashouts)
    .where(
      and(eq(cashouts.batchId, batchId), eq(cashouts.state, 'approved'), not(isAnyOf(cashouts.id, file.leftOutIds))),
    )
    .orderBy(asc(cashouts.id))
    .for('no key update');
  if (lines.length === 0) throw conflict('nothing_to_pay', 'Nothing in this batch’s latest file is still unpaid.');
  const dueCoins = totalCoins(lines);
  if (coins !== undefined && coins !== dueCoins) {
    throw conflict(
      'batch_changed',
      `What is unpaid in the latest file now comes to ${worthOf(ctx, dueCoins)}. Nothing was changed.`,
    );
  }
  const ids = lines.map(({ id }) => id);
  while (ids.length > 0) await moveCashouts(ctx, 'pay', ids.splice(0, DESK_LIMITS.cashoutsAtOnce), { reference });
}
