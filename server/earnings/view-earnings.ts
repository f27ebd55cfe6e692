import type { OutputOf } from '@vouch/contract/api';
import { endOfPoolWeek } from '@vouch/contract/rules/earnings';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { HOUSE } from '../ledger/house-accounts';
import { ledgerAccounts } from '../ledger/tables';
import type { Context, UserContext } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { olderThan, PAGE_FETCH, toPage } from '../platform/paging';
import { countThisWeek } from './points';
import { poolShares, poolWeeks } from './tables';

export async function viewPool(ctx: Context): Promise<OutputOf<'POST /admin/pool/fund'>> {
  const { balance } = onlyRow(await ctx.db.select().from(ledgerAccounts).where(eq(ledgerAccounts.id, HOUSE.pool)));
  return { poolCoins: balance, splitsAt: endOfPoolWeek(ctx.now) };
}

export async function viewEarnings(ctx: UserContext, cursor?: string): Promise<OutputOf<'GET /earnings'>> {
  const { weekId, views, likes, reactions, coins } = poolShares;
  const weeks = await ctx.db
    .select({ id: weekId, endsAt: poolWeeks.endsAt, views, likes, reactions, coins: sql<number>`${coins}` })
    .from(poolShares)
    .innerJoin(poolWeeks, eq(poolWeeks.id, weekId))
    .where(and(eq(poolShares.userId, ctx.user.id), isNotNull(coins), olderThan(weekId, cursor)))
    .orderBy(desc(weekId))
    .limit(PAGE_FETCH);
  return { ...toPage(weeks), ...(await viewPool(ctx)), thisWeek: await countThisWeek(ctx) };
}

export async function viewSplits(ctx: Context, cursor?: string): Promise<OutputOf<'GET /admin/pool'>> {
  const weeks = await ctx.db
    .select()
    .from(poolWeeks)
    .where(and(eq(poolWeeks.stage, 'split'), gt(poolWeeks.poolCoins, 0), olderThan(poolWeeks.id, cursor)))
    .orderBy(desc(poolWeeks.id))
    .limit(PAGE_FETCH);
  return { ...toPage(weeks), ...(await viewPool(ctx)) };
}
