import type { OutputOf } from '@vouch/contract/api';
import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { asc, eq } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { cashouts } from '../../wallet/tables';
import { assessCashouts } from './assess-cashouts';
import { hasFrozenOwner } from './frozen-owner';

/** More than one approval takes, so that skipped cashouts at the head of the queue do not hide those behind them. */
const MAX_EXAMINED = 4 * DESK_LIMITS.cashoutsAtOnce;
const ASSESSED_AT_ONCE = 100;

/** What Select all chooses. */
export async function listUnflagged(ctx: UserContext): Promise<OutputOf<'GET /admin/cashouts/unflagged'>> {
  const waiting = await ctx.db
    .select({ id: cashouts.id, coins: cashouts.coins, userId: cashouts.userId, isFrozen: hasFrozenOwner })
    .from(cashouts)
    .where(eq(cashouts.state, 'requested'))
    .orderBy(asc(cashouts.id))
    .limit(MAX_EXAMINED + 1);

  const items: typeof waiting = [];
  let examined = 0;
  while (examined < Math.min(waiting.length, MAX_EXAMINED) && items.length < DESK_LIMITS.cashoutsAtOnce) {
    const room = Math.min(ASSESSED_AT_ONCE, DESK_LIMITS.cashoutsAtOnce - items.length);
    const next = waiting.slice(examined, examined + room);
    const assessment = await assessCashouts(
      ctx,
      next.map(({ id }) => id),
    );
    items.push(
      ...next.filter((row) => !row.isFrozen && row.userId !== ctx.user.id && !assessment(row.id).flags.length),
    );
    examined += next.length;
  }
  return { items, skippedCount: examined - items.length, hasMore: waiting.length > Math.min(examined, MAX_EXAMINED) };
}
