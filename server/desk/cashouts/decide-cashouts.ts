import type { OutputOf } from '@vouch/contract/api';
import { CASHOUT_FLAG_LABELS } from '@vouch/contract/rules/desk';
import { asc } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/queries';
import { moveCashouts } from '../../wallet/cashouts/move-cashouts';
import { toCashout } from '../../wallet/cashouts/view-cashouts';
import { cashouts } from '../../wallet/tables';
import { assessCashouts } from './assess-cashouts';

/** The audit log keeps the flags that each cashout had when it was approved. */
export async function approveCashouts(ctx: UserContext, ids: string[]): Promise<void> {
  const assessment = await assessCashouts(ctx, ids);
  const whyOf = (id: string): string => {
    const labels = assessment(id).flags.map((flag) => CASHOUT_FLAG_LABELS[flag]);
    return labels.length > 0 ? `Chosen despite: ${labels.join('; ')}` : 'No flags';
  };
  await moveCashouts(ctx, 'approve', ids, { whyOf });
}

export async function viewDecided(
  ctx: Context,
  { body }: { body: { ids: string[] } },
): Promise<OutputOf<'POST /admin/cashouts/approve'>> {
  const rows = await ctx.db.select().from(cashouts).where(isAnyOf(cashouts.id, body.ids)).orderBy(asc(cashouts.id));
  return { items: rows.map((row) => toCashout(ctx, row)) };
}
