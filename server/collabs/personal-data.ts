import { REVIEW_DAYS } from '@vouch/contract/rules/collabs';
import { countOf } from '@vouch/contract/rules/text';
import { and, eq, getTableColumns, inArray, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { exportRows, type PersonalData, type PreviewLines } from '../platform/personal-data';
import { changeCollab, isLive, selectLive, takeDownCollabs } from './change-collab';
import { moveApplication } from './move-application';
import { applications, collabs, paidOrders } from './tables';

function isRunningFor(businessId: string): SQL | undefined {
  return and(eq(collabs.businessId, businessId), isNull(collabs.settledAt));
}

async function preview({ db }: Context, userId: string): Promise<PreviewLines> {
  // What creators who have delivered can still earn is left out, so that no more is promised than comes back.
  const { running, returnedCoins } = onlyRow(
    await db
      .select({
        running: sql<number>`count(*)`,
        returnedCoins: sql<number>`coalesce(sum(budget_coins - paid_coins - returned_coins - (
          select coalesce(sum(collabs.cap_coins - delivered.paid_coins), 0) from collab_applications as delivered
          where delivered.collab_id = collabs.id and delivered.status in ('submitted', 'approved'))), 0)::bigint`,
      })
      .from(collabs)
      .where(isRunningFor(userId)),
  );
  const areTheirs = eq(applications.creatorId, userId);
  const live = await db.$count(applications, and(areTheirs, isLive));
  const records =
    (await db.$count(collabs, eq(collabs.businessId, userId))) +
    (await db.$count(applications, and(areTheirs, sql`${applications.paidCoins} > 0`)));
  return [
    running > 0 && {
      fate: 'ends',
      title: countOf(running, 'collaboration'),
      detail: 'Closed. Creators are paid for what they delivered, and the rest of the budget comes back.',
      returnedCoins: returnedCoins || undefined,
    },
    live > 0 && {
      fate: 'ends',
      title: countOf(live, 'application'),
      detail: `Withdrawn, and what you have earned is paid. A submitted post still gets its ${REVIEW_DAYS} days for approval.`,
    },
    records > 0 && {
      fate: 'kept',
      title: countOf(records, 'collaboration record'),
      detail: 'Only the amounts, as financial records.',
    },
  ];
}

/** A submitted post is left to its review, or asking for deletion and restoring would be a way to be paid without one. */
async function leaveCollabs(ctx: Context, userId: string): Promise<void> {
  const areTheirs = eq(applications.creatorId, userId);
  const live = await ctx.db.select().from(applications).where(and(areTheirs, isLive)).orderBy(applications.collabId);
  for (const { collabId } of live) {
    await changeCollab(ctx, collabId, async (change) => {
      const [own] = await selectLive(ctx, change, areTheirs);
      if (!own || own.status === 'submitted') return;
      await moveApplication(ctx, change, own, own.status === 'approved' ? 'pay' : 'withdraw', 'system');
    });
  }
}

async function erase({ db }: Context, userId: string): Promise<void> {
  const areTheirs = eq(applications.creatorId, userId);
  const ownCollabs = db.select({ id: collabs.id }).from(collabs).where(eq(collabs.businessId, userId));
  await db.delete(applications).where(and(areTheirs, not(isLive), eq(applications.paidCoins, 0)));
  await db.update(applications).set({ reason: '' }).where(areTheirs);
  await db.update(applications).set({ reason: '' }).where(inArray(applications.collabId, ownCollabs));
}

const { reason: _reason, ...applicationColumns } = getTableColumns(applications);

export const personalData: PersonalData = {
  erasedTables: [],
  keptTables: [
    { table: collabs, reason: 'A budget’s amounts are financial records. The brief goes with its post.' },
    { table: applications, reason: 'An application that was paid is a financial record.' },
    { table: paidOrders, reason: 'Which orders a creator was paid for is a financial record.' },
  ],
  preview,
  async windDown(ctx, userId) {
    await takeDownCollabs(ctx, isRunningFor(userId));
    await leaveCollabs(ctx, userId);
  },
  erase,
  exports: {
    collaborations: exportRows(collabs.businessId, collabs.id, getTableColumns(collabs)),
    applications: exportRows(applications.creatorId, applications.collabId, applicationColumns),
  },
};
