import type { OutputOf } from '@vouch/contract/api';
import { asc } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/queries';
import { moveCashouts } from '../../wallet/cashouts/move-cashouts';
import { toCashout } from '../../wallet/cashouts/view-cashouts';
import { cashouts } from '../../wallet/tables';

export async function approveCashouts(ctx: UserContext, ids: string[]): Promise<void> {
  await moveCashouts(ctx, 'approve', ids);
}

export async function viewDecided(
  ctx: Context,
  { body }: { body: { ids: string[] } },
): Promise<OutputOf<'POST /admin/cashouts/approve'>> {
  const rows = await ctx.db.select().from(cashouts).where(isAnyOf(cashouts.id, body.ids)).orderBy(asc(cashouts.id));
  return { items: rows.map((row) => toCashout(ctx, row)) };
}
