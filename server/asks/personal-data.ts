import { LIVE_REFERRAL_STATUSES } from '@vouch/contract/rules/asks-states';
import { countOf } from '@vouch/contract/rules/text';
import { and, count, eq, getTableColumns, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { exportRows, type PersonalData, type PreviewLines } from '../platform/personal-data';
import { eraseDetails, forgetContact, typedAs } from './erase-details';
import { lockAsksOfReferrals } from './locks';
import { rejectReferrals } from './reject-referrals';
import { takeDownAsks } from './remove-ask';
import { askerRecords, asks, conversionPairs, referrals } from './tables';

const isLive = inArray(referrals.status, LIVE_REFERRAL_STATUSES);

function involving(userId: string): SQL {
  return sql`(${eq(referrals.referrerId, userId)} or ${eq(referrals.refereeUserId, userId)})`;
}

async function preview(ctx: Context, userId: string): Promise<PreviewLines> {
  const open = onlyRow(
    await ctx.db
      .select({ count: count(), coins: sql<number>`coalesce(sum(${asks.rewardCoins}), 0)` })
      .from(asks)
      .where(and(eq(asks.ownerId, userId), eq(asks.status, 'open'))),
  );
  const countWhere = (which: SQL): SQL<number> => sql`count(*) filter (where ${which})`;
  const { live, detailed } = onlyRow(
    await ctx.db
      .select({ live: countWhere(isLive), detailed: countWhere(isNull(referrals.erasedAt)) })
      .from(referrals)
      .where(involving(userId)),
  );
  return [
    open.count > 0 && {
      fate: 'ends',
      title: countOf(open.count, 'open Ask'),
      detail: 'Closed and refunded. Referrers are told.',
      returnedCoins: open.coins,
    },
    live > 0 && {
      fate: 'ends',
      title: countOf(live, 'live referral'),
      detail: 'Those that you made, and those that name you, are withdrawn.',
    },
    detailed > 0 && { fate: 'erased', title: `Notes and contacts in ${countOf(detailed, 'referral')}` },
  ];
}

function lockAsksReferredOn(ctx: Context, userId: string): Promise<unknown> {
  return lockAsksOfReferrals(ctx, sql`${involving(userId)} and ${isLive}`);
}

async function windDown(ctx: Context, userId: string): Promise<void> {
  const { contact } = onlyRow(await ctx.db.select({ contact: users.contact }).from(users).where(eq(users.id, userId)));
  await lockAsksReferredOn(ctx, userId);
  await takeDownAsks(ctx, eq(asks.ownerId, userId));
  await rejectReferrals(ctx, involving(userId), 'windDown');
  if (!contact) return;

  // These end as they would for someone with no account, so that their referrers do not learn that there was one.
  const typed = sql`${typedAs(ctx, contact)} and ${isLive}`;
  await lockAsksOfReferrals(ctx, typed);
  await rejectReferrals(ctx, typed, 'removeDetails');
  await eraseDetails(ctx, sql`${typedAs(ctx, contact)} and ${eq(referrals.rejection, 'detailsRemoved')}`);
}

async function erase(ctx: Context, userId: string): Promise<void> {
  const ownAsks = eq(asks.ownerId, userId);
  await lockAsksOfReferrals(ctx, sql`${involving(userId)} and ${isNull(referrals.erasedAt)}`);
  await eraseDetails(ctx, involving(userId));
  await ctx.db
    .update(referrals)
    .set({ rejectionReason: null })
    .where(
      and(
        isNotNull(referrals.rejectionReason),
        inArray(referrals.askId, ctx.db.select({ id: asks.id }).from(asks).where(ownAsks)),
      ),
    );
  await ctx.db.update(asks).set({ area: '', budgetCents: null, changes: [] }).where(ownAsks);
  await ctx.db.delete(askerRecords).where(eq(askerRecords.userId, userId));
}

const outcome = {
  id: referrals.id,
  askId: referrals.askId,
  status: referrals.status,
  rejection: referrals.rejection,
  createdAt: referrals.createdAt,
};

export const personalData: PersonalData = {
  erasedTables: [askerRecords],
  keptTables: [
    { table: asks, reason: 'Ledger entries name the Ask whose reward they held.' },
    { table: referrals, reason: 'The outcome of a referral explains a reward, and other people’s scores.' },
    { table: conversionPairs, reason: 'These counts are part of other people’s scores.' },
  ],
  preview,
  lockFirst: lockAsksReferredOn,
  windDown,
  erase,
  forgetContact,
  exports: {
    asks: exportRows(asks.ownerId, asks.id, getTableColumns(asks)),
    // The names and contacts of the people referred are theirs, so they are left out.
    'referrals-made': exportRows(referrals.referrerId, referrals.id, { ...outcome, note: referrals.note }),
    'referrals-of-me': exportRows(referrals.refereeUserId, referrals.id, {
      ...outcome,
      answer: referrals.answer,
      contact: referrals.refereeContact,
    }),
  },
};
