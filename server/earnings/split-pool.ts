import { totalCoins } from '@vouch/contract/rules/coins';
import { shareOfPool, WEEK_SECONDS } from '@vouch/contract/rules/earnings';
import { secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, gte, isNull, lte, ne, sql } from 'drizzle-orm';
import { type Notice, notify } from '../activity/notify';
import { HOUSE } from '../ledger/house-accounts';
import { post, type Transfer } from '../ledger/post';
import { ledgerTransfers } from '../ledger/tables';
import { lockBalance } from '../ledger/wallets';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { transact } from '../platform/database/transact';
import { newId } from '../platform/ids';
import { type Sweep, SWEEP_BATCH_ROWS } from '../platform/sweeps';
import { worthOf } from '../wallet/worth';
import { countBatch } from './points';
import { poolShares, poolWeeks, type WeekRow } from './tables';

const STAGE_AFTER = { views: 'likes', likes: 'reactions', reactions: 'paying' } as const;

/** Coins that were added after the week ended are for a later one, however late this runs. */
async function fixPool(ctx: Context, week: WeekRow): Promise<Partial<WeekRow>> {
  const balance = await lockBalance(ctx, HOUSE.pool);
  const { laterCoins } = onlyRow(
    await ctx.db
      .select({ laterCoins: sql<number>`coalesce(sum(${ledgerTransfers.coins}), 0)::bigint` })
      .from(ledgerTransfers)
      .where(and(eq(ledgerTransfers.toId, HOUSE.pool), gte(ledgerTransfers.createdAt, week.endsAt))),
  );
  const poolCoins = balance - laterCoins;
  return { poolCoins, stage: poolCoins > 0 ? 'views' : 'split' };
}

async function payBatch(ctx: Context, week: WeekRow): Promise<Partial<WeekRow>> {
  const unpaid = await ctx.db
    .select()
    .from(poolShares)
    .where(and(eq(poolShares.weekId, week.id), isNull(poolShares.coins)))
    .orderBy(poolShares.userId)
    .limit(SWEEP_BATCH_ROWS);
  if (unpaid.length === 0) return { stage: 'split' };
  const shares = unpaid.map(({ userId, views, likes, reactions }) => ({
    userId,
    coins: shareOfPool(week.poolCoins, views + likes + reactions, week.points),
  }));
  await ctx.db.execute(sql`
    update pool_shares set coins = share.coins
    from jsonb_to_recordset(${JSON.stringify(shares)}::text::jsonb) as share ("userId" uuid, coins bigint)
    where user_id = share."userId" and week_id = ${week.id}`);

  const paid = shares.filter(({ coins }) => coins > 0);
  const notices = paid.map(({ userId, coins }): Notice => ({
    userId,
    text: `Your posts earned ${worthOf(ctx, coins)} from the week’s creator pool.`,
    subjectType: 'earnings',
    subjectId: userId,
    messageSubject: 'Your creator earnings',
  }));
  await notify(ctx, notices);
  const transfers = paid.map(({ userId, coins }): Transfer => ({
    from: HOUSE.pool,
    to: userId,
    coins,
    reason: 'creatorPay',
    refId: week.id,
  }));
  await post(ctx, { transfers });
  return {
    paidCoins: week.paidCoins + totalCoins(paid),
    paidCreators: week.paidCreators + paid.length,
  };
}

async function workOn(ctx: Context, week: WeekRow): Promise<Partial<WeekRow>> {
  const { stage } = week;
  if (stage === 'running') return fixPool(ctx, week);
  if (stage === 'paying' || stage === 'split') return payBatch(ctx, week);
  const counted = await countBatch(ctx, week, stage);
  return { ...counted, stage: counted.countedTo ? stage : STAGE_AFTER[stage] };
}

/** Each batch commits with the week's progress, under the lock on its row, so a crash or a second process repeats none. */
export const splitPool: Sweep = {
  name: 'split the creator pool',
  run: (outside) =>
    transact(outside, async (ctx) => {
      const [week] = await ctx.db
        .select()
        .from(poolWeeks)
        .where(and(ne(poolWeeks.stage, 'split'), lte(poolWeeks.endsAt, ctx.now)))
        .for('no key update');
      if (!week) return 0;
      const progress = await workOn(ctx, week);
      await ctx.db.update(poolWeeks).set(progress).where(eq(poolWeeks.id, week.id));
      if (progress.stage === 'split') {
        await ctx.db.insert(poolWeeks).values({ id: newId(), endsAt: secondsAfter(week.endsAt, WEEK_SECONDS) });
      }
      return 1;
    }),
};
