import { totalCoins } from '@vouch/contract/rules/coins';
import { batchName } from '@vouch/contract/rules/desk';
import { countOf } from '@vouch/contract/rules/text';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { payoutBatches } from '../../wallet/tables';
import { worthOf } from '../../wallet/worth';

/** Makes downloads of a batch and marking it paid take turns. */
export async function lockBatch(ctx: Context, id: string): Promise<void> {
  const rows = await ctx.db.select().from(payoutBatches).where(eq(payoutBatches.id, id)).for('no key update');
  if (rows.length === 0) throw notFound('batch');
}

/** For the audit log. */
export function describeLines(ctx: Context, batchId: string, lines: { coins: number }[]): string {
  return `Batch ${batchName(batchId)}: ${countOf(lines.length, 'cashout')}, ${worthOf(ctx, totalCoins(lines))}`;
}
