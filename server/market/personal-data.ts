import { countOf } from '@vouch/contract/rules/text';
import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { eraseAdminReasons } from '../accounts/personal-data';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { exportRows, type PersonalData, type PreviewLine, type PreviewLines } from '../platform/personal-data';
import { isOwnedBy, listingColumns } from './listings/find-listings';
import { findStep, lockOrder, moveOrder } from './orders/move-order';
import { coupons, listings, orders, referralListings, reviews } from './tables';

function involves(userId: string): SQL | undefined {
  return or(eq(orders.buyerId, userId), eq(orders.sellerId, userId));
}

const isUnsent = inArray(orders.stage, ['pending', 'paid']);
const isSent = inArray(orders.stage, ['sent', 'disputed']);

async function preview(ctx: Context, userId: string): Promise<PreviewLines> {
  const { all, unsent, sent, returnedCoins } = onlyRow(
    await ctx.db
      .select({
        all: sql<number>`count(*)`,
        unsent: sql<number>`count(*) filter (where ${isUnsent})`,
        sent: sql<number>`count(*) filter (where ${isSent})`,
        returnedCoins: sql<number>`coalesce(sum(case ${orders.stage} when 'pending' then ${orders.coinsUsed} when 'paid' then ${orders.amountCents} end)
          filter (where ${orders.buyerId} = ${userId}), 0)::bigint`,
      })
      .from(orders)
      .where(involves(userId)),
  );
  const line = (
    fate: PreviewLine['fate'],
    count: number,
    noun: string,
    rest: Partial<PreviewLine> = {},
  ): PreviewLine | false => count > 0 && { fate, title: countOf(count, noun), ...rest };
  return [
    line('ends', unsent, 'unsent order', {
      detail: 'Cancelled, and refunded to the buyer as coins.',
      returnedCoins: returnedCoins || undefined,
    }),
    line('ends', sent, 'sent order', {
      detail: 'These finish on their timer, or when the operator settles a reported problem.',
    }),
    line('ends', await ctx.db.$count(listings, isOwnedBy(userId)), 'listing', {
      detail: 'Removed from the marketplace. Restoring does not bring them back.',
    }),
    line('ends', await ctx.db.$count(coupons, eq(coupons.sellerId, userId)), 'coupon', { detail: 'Removed.' }),
    line('erased', await ctx.db.$count(reviews, eq(reviews.authorId, userId)), 'review'),
    line('kept', await ctx.db.$count(reviews, eq(reviews.targetOwnerId, userId)), 'review', {
      detail: 'What others wrote of you or your listings. It is hidden from everyone but its author.',
    }),
    line('kept', all, 'order', {
      detail: 'Only the amounts, as financial records. Your delivery details and listing titles are erased.',
    }),
  ];
}

async function windDown(ctx: Context, userId: string): Promise<void> {
  // Listings first: an order that is being placed holds its listing's lock, so it is found below.
  await ctx.db.update(listings).set({ status: 'deleted' }).where(isOwnedBy(userId));
  await ctx.db.delete(coupons).where(eq(coupons.sellerId, userId));
  const unsent = await ctx.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(involves(userId), isUnsent))
    .orderBy(orders.id);
  for (const { id } of unsent) {
    const order = await lockOrder(ctx, id);
    if (findStep(order, 'cancel', 'deletion')) await moveOrder(ctx, order, 'cancel', 'deletion');
  }
}

async function mayCreditLater(ctx: Context, userId: string): Promise<boolean> {
  return (await ctx.db.$count(orders, and(involves(userId), isSent))) > 0;
}

async function erase(ctx: Context, userId: string): Promise<void> {
  const { db } = ctx;
  // A decision on an order is filed under its seller, and may name its buyer.
  await eraseAdminReasons(
    ctx,
    sql`(user_id, target_id) in (select seller_id, id from orders where buyer_id = ${userId})`,
  );
  const ownListings = db.select({ id: listings.id }).from(listings).where(eq(listings.sellerId, userId));
  await db.delete(referralListings).where(inArray(referralListings.listingId, ownListings));
  await db.delete(referralListings).where(eq(referralListings.referrerId, userId));
  await db.delete(reviews).where(eq(reviews.authorId, userId));
  await db.update(orders).set({ deliveryDetails: '', problem: '' }).where(eq(orders.buyerId, userId));
  await db.update(orders).set({ title: '' }).where(eq(orders.sellerId, userId));
  await db.update(listings).set({ title: '', description: '', imageUrls: [] }).where(eq(listings.sellerId, userId));
  await db
    .delete(listings)
    .where(
      and(eq(listings.sellerId, userId), sql`not exists (select from orders where orders.listing_id = listings.id)`),
    );
}

const { id, listingId, status, priceCents, amountCents, cashbackCoins, commissionCoins, createdAt, fulfilledAt } =
  orders;
const orderAmounts = {
  id,
  listingId,
  status,
  priceCents,
  amountCents,
  cashbackCoins,
  commissionCoins,
  createdAt,
  fulfilledAt,
};

export const personalData: PersonalData = {
  erasedTables: [coupons, referralListings],
  keptTables: [
    { table: orders, reason: 'Order amounts are financial records.' },
    {
      table: reviews,
      reason: 'Other people’s reviews of the person are their own words, and only they can read them.',
    },
    { table: listings, reason: 'A listing that was ordered stays as a row without text, for its orders to point to.' },
  ],
  preview,
  windDown,
  erase,
  mayCreditLater,
  exports: {
    listings: exportRows(listings.sellerId, listings.id, listingColumns),
    coupons: exportRows(coupons.sellerId, coupons.id, {
      code: coupons.code,
      listingId: coupons.listingId,
      percentOff: coupons.percentOff,
      expiresAt: coupons.expiresAt,
    }),
    reviews: exportRows(reviews.authorId, reviews.id, {
      targetType: reviews.targetType,
      targetId: reviews.targetId,
      rating: reviews.rating,
      text: reviews.text,
      createdAt: reviews.createdAt,
    }),
    purchases: exportRows(orders.buyerId, orders.id, {
      ...orderAmounts,
      title: sql`case when (select seller.status from users as seller where seller.id = orders.seller_id) <> 'deleted' then orders.title end`,
      coinsUsed: orders.coinsUsed,
      deliveryDetails: orders.deliveryDetails,
      problem: orders.problem,
    }),
    sales: exportRows(orders.sellerId, orders.id, { ...orderAmounts, title: orders.title }),
    'referred-listings': exportRows(referralListings.referrerId, referralListings.referralId, {
      referralId: referralListings.referralId,
      listingId: referralListings.listingId,
    }),
  },
};
