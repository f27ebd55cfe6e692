import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { sql } from 'drizzle-orm';
import { daysAfter } from '@vouch/contract/rules/time';
import type { Context, UserContext } from '../platform/context';
import { onlyRow, preparedSql } from '../platform/database/queries';
import { tooSoon } from '../platform/refusal';

/** A limit of N in 24 hours is reached while the Nth before this one is less than a day old. */
export function requireDayPassed(ctx: Context, nthBeforeAt: string | null, cause: string): void {
  const allowedAt = nthBeforeAt && daysAfter(new Date(nthBeforeAt), 1);
  if (allowedAt && allowedAt > ctx.now) throw tooSoon('daily_limit', cause, ctx.now, allowedAt);
}

const timesKept = sql.raw(String(ASK_LIMITS.asksPerDay + 1));

// One statement counts the Ask, reads the limit and makes one person's Asks take turns.
const recordPosting = preparedSql<{ nthBeforeAt: string | null }>(sql`
  insert into asker_records (user_id, posted_at) values (${sql.placeholder('userId')}, array[${sql.placeholder('now')}::timestamptz])
  on conflict (user_id) do update set posted_at = (excluded.posted_at || asker_records.posted_at)[1:${timesKept}]
  returning posted_at[${timesKept}] as "nthBeforeAt"`);

export async function countNewAsk(ctx: UserContext): Promise<void> {
  const { nthBeforeAt } = onlyRow(await recordPosting(ctx, { userId: ctx.user.id, now: ctx.now }));
  requireDayPassed(ctx, nthBeforeAt, `You can post ${ASK_LIMITS.asksPerDay} Asks in 24 hours.`);
}
