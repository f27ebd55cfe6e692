import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import { sql } from 'drizzle-orm';
import { daysAfter } from '@vouch/contract/rules/time';
import type { Context } from '../platform/context';
import { preparedSql, preparedNow } from '../platform/database/queries';
import { tooSoon } from '../platform/refusal';

/** A limit of N in 24 hours is reached while the Nth before this one is less than a day old. */
export function requireDayPassed(ctx: Context, nthBeforeAt: string | null, cause: string): void {
  const allowedAt = nthBeforeAt && daysAfter(new Date(nthBeforeAt), 1);
  if (allowedAt && allowedAt > ctx.now) throw tooSoon('daily_limit', cause, ctx.now, allowedAt);
}

const timesKept = sql.raw(String(ASK_LIMITS.asksPerDay + 1));

// One statement counts the Asks, reads the limits and makes each person's Asks take turns.
const recordPostings = preparedSql<{ nthBeforeAt: string | null }>(sql`
  insert into asker_records (user_id, posted_at)
  select user_id, array[${preparedNow}] from unnest(${sql.placeholder('ownerIds')}::uuid[]) as user_id order by 1
  on conflict (user_id) do update set posted_at = (excluded.posted_at || asker_records.posted_at)[1:${timesKept}]
  returning posted_at[${timesKept}] as "nthBeforeAt"`);

/** One new Ask for each of these different people. */
export async function countNewAsks(ctx: Context, ownerIds: string[]): Promise<void> {
  for (const { nthBeforeAt } of await recordPostings(ctx, { ownerIds, now: ctx.now })) {
    requireDayPassed(ctx, nthBeforeAt, `You can post ${ASK_LIMITS.asksPerDay} Asks in 24 hours.`);
  }
}
