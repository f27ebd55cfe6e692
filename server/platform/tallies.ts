import { secondsAfter } from '@vouch/contract/rules/time';
import { sql } from 'drizzle-orm';
import type { Context } from './context';
import { onlyRow } from './database/queries';
import { tallies } from './tables';

interface Tally {
  count: number;
  endsAt: Date;
}

/** Adds to a count whose window opens with its first use. Adding 0 reads it. */
export async function addToTally(ctx: Context, name: string, windowSeconds: number, added = 1): Promise<Tally> {
  const hasEnded = sql`${tallies.endsAt} <= ${ctx.now}`;
  const rows = await ctx.db
    .insert(tallies)
    .values({ name, count: added, endsAt: secondsAfter(ctx.now, windowSeconds) })
    .onConflictDoUpdate({
      target: tallies.name,
      set: {
        count: sql`case when ${hasEnded} then 0 else ${tallies.count} end + excluded.count`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${tallies.endsAt} end`,
      },
    })
    .returning();
  return onlyRow(rows);
}
