import { nextReminderAt } from '@vouch/contract/rules/asks';
import { and, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { notify } from '../activity/notify';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/queries';
import { transact } from '../platform/database/transact';
import { type Sweep, SWEEP_BATCH_ROWS } from '../platform/sweeps';
import { endAsks } from './end-asks';
import { eraseDetails } from './erase-details';
import { reminderNotice } from './notices';
import { type AskRow, asks, referrals } from './tables';

const REFERRALS_PER_BATCH = 500;

/** A batch is bounded by its referrals too, though it always takes one Ask. */
function cutByReferrals(due: AskRow[]): AskRow[] {
  let referralCount = 0;
  return due.filter((ask, index) => (referralCount += ask.referralCount) <= REFERRALS_PER_BATCH || index === 0);
}

function sweepAsks(
  name: string,
  deadline: PgColumn,
  handle: (ctx: Context, due: AskRow[]) => Promise<void>,
  only?: SQL,
): Sweep {
  return {
    name,
    run: (outside) =>
      transact(outside, async (ctx) => {
        const due = await ctx.db
          .select()
          .from(asks)
          .where(and(lte(deadline, ctx.now), only))
          .orderBy(deadline)
          .limit(SWEEP_BATCH_ROWS)
          .for('no key update', { skipLocked: true });
        if (due.length > 0) await handle(ctx, cutByReferrals(due));
        return due.length;
      }),
  };
}

/** After downtime one reminder goes out, with the time that is really left. */
async function remind(ctx: Context, due: AskRow[]): Promise<void> {
  const next = due.map(({ id, expiresAt }) => ({ id, at: nextReminderAt(expiresAt, ctx.now) }));
  await ctx.db.execute(sql`
    update asks set remind_at = next.at
    from jsonb_to_recordset(${JSON.stringify(next)}::text::jsonb) as next (id uuid, at timestamptz) where asks.id = next.id`);
  await notify(
    ctx,
    due.filter(({ expiresAt }) => expiresAt > ctx.now).map((ask) => reminderNotice(ctx, ask)),
  );
}

async function eraseOldDetails(ctx: Context, due: AskRow[]): Promise<void> {
  const ids = due.map(({ id }) => id);
  await eraseDetails(ctx, isAnyOf(referrals.askId, ids));
  await ctx.db.update(asks).set({ eraseAt: null }).where(isAnyOf(asks.id, ids));
}

export const sweeps = [
  sweepAsks('expire Asks', asks.expiresAt, (ctx, due) => endAsks(ctx, due, 'expire'), sql`${asks.status} = 'open'`),
  sweepAsks('remind owners of Asks', asks.remindAt, remind),
  sweepAsks('erase referral details', asks.eraseAt, eraseOldDetails),
];
