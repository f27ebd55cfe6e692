import type { Served } from '@vouch/contract/api/call';
import type { Cashout } from '@vouch/contract/api/cashouts';
import { maskAccount } from '@vouch/contract/rules/bank';
import { daysAfter } from '@vouch/contract/rules/time';
import { and, desc, eq } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { olderThan, type Page, PAGE_FETCH, toPage } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { type CashoutRow, cashouts } from '../tables';

export function toCashout(ctx: Context, row: CashoutRow): Served<typeof Cashout> {
  const { sealedPayee: _payee, accountHash: _hash, lastFour, ...shown } = row;
  const expectedBy = daysAfter(row.createdAt, ctx.settings.PAYOUT_WAIT_DAYS);
  return { ...shown, bankAccountRef: maskAccount(lastFour), expectedBy };
}

export async function viewCashout(ctx: UserContext, id: string): Promise<Served<typeof Cashout>> {
  const [row] = await ctx.db
    .select()
    .from(cashouts)
    .where(and(eq(cashouts.id, id), eq(cashouts.userId, ctx.user.id)));
  if (!row) throw notFound('cashout');
  return toCashout(ctx, row);
}

export async function listCashouts(ctx: UserContext, cursor?: string): Promise<Page<Served<typeof Cashout>>> {
  const rows = await ctx.db
    .select()
    .from(cashouts)
    .where(and(eq(cashouts.userId, ctx.user.id), olderThan(cashouts.id, cursor)))
    .orderBy(desc(cashouts.id))
    .limit(PAGE_FETCH);
  return toPage(rows.map((row) => toCashout(ctx, row)));
}
