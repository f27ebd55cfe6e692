import { Readable } from 'node:stream';
import { batchFileName } from '@vouch/contract/rules/desk';
import { asc, eq, getTableColumns } from 'drizzle-orm';
import { logAdminActions } from '../../accounts/audit';
import type { UserContext } from '../../platform/context';
import type { Download } from '../../platform/http/routes';
import { forbidden } from '../../platform/refusal';
import { unsealPayee } from '../../wallet/bank/payee';
import { requirePayoutsRunning } from '../../wallet/cashouts/move-cashouts';
import { cashouts } from '../../wallet/tables';
import { hasFrozenOwner } from '../cashouts/frozen-owner';
import { payoutFiles } from '../tables';
import { describeLines, lockBatch } from './batch-lines';
import { toPayoutCsv } from './payout-csv';

/** Holds only what should be paid now: nothing that is paid, has bounced or belongs to a frozen user. */
export async function downloadBatch(ctx: UserContext, batchId: string): Promise<Download> {
  if (ctx.user.status === 'frozen') throw forbidden('account_frozen', 'A frozen account cannot download payout files.');
  await requirePayoutsRunning(ctx);
  await lockBatch(ctx, batchId);
  const rows = await ctx.db
    .select({ ...getTableColumns(cashouts), isFrozen: hasFrozenOwner })
    .from(cashouts)
    .where(eq(cashouts.batchId, batchId))
    .orderBy(asc(cashouts.id));
  const isDue = (row: (typeof rows)[number]): boolean => row.state === 'approved' && !row.isFrozen;
  const lines = rows.filter(isDue).map((row) => ({ id: row.id, coins: row.coins, ...unsealPayee(ctx, row) }));

  const file = { leftOutIds: rows.filter((row) => !isDue(row)).map(({ id }) => id), downloadedAt: ctx.now };
  await ctx.db
    .insert(payoutFiles)
    .values({ batchId, ...file })
    .onConflictDoUpdate({ target: payoutFiles.batchId, set: file });
  await logAdminActions(ctx, [
    { action: 'Downloaded a payout file', targetId: batchId, reason: describeLines(ctx, batchId, lines) },
  ]);
  return { fileName: batchFileName(batchId), content: Readable.from(toPayoutCsv(lines, ctx.settings.CURRENCY)) };
}
