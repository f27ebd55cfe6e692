import type { OutputOf } from '@vouch/contract/api';
import { and, desc, eq, getTableColumns, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/queries';
import { olderThan, PAGE_FETCH, toPage } from '../../platform/paging';
import { invalid, notFound } from '../../platform/refusal';
import { type CouponRow, coupons, type ListingRow, listings } from '../tables';

/** The condition that joins a coupon to each listing that it is good for. */
const coversListing = and(
  eq(coupons.sellerId, listings.sellerId),
  or(isNull(coupons.listingId), eq(coupons.listingId, listings.id)),
);

/** By listing id. */
export async function loadBestCoupons(ctx: Context, listingIds: string[]): Promise<Map<string, CouponRow>> {
  const rows = await ctx.db
    .selectDistinctOn([listings.id], { id: listings.id, coupon: coupons })
    .from(listings)
    .innerJoin(coupons, coversListing)
    .where(and(isAnyOf(listings.id, listingIds), gt(coupons.expiresAt, ctx.now)))
    .orderBy(listings.id, desc(coupons.percentOff), desc(coupons.expiresAt));
  return new Map(rows.map(({ id, coupon }) => [id, coupon]));
}

export async function findCouponFor(ctx: Context, listing: ListingRow, which: SQL): Promise<CouponRow | undefined> {
  const [coupon] = await ctx.db
    .select(getTableColumns(coupons))
    .from(coupons)
    .innerJoin(listings, coversListing)
    .where(and(eq(listings.id, listing.id), which));
  return coupon;
}

export async function requireCouponFor(ctx: Context, listing: ListingRow, code: string): Promise<CouponRow> {
  const coupon = await findCouponFor(ctx, listing, eq(coupons.code, code));
  if (!coupon) throw invalid('unknown_coupon', `${code} is not a coupon for this listing.`, 'couponCode');
  if (coupon.expiresAt <= ctx.now) throw invalid('coupon_expired', `The coupon ${code} has expired.`, 'couponCode');
  return coupon;
}

export async function readCoupon(ctx: Context, id: string): Promise<CouponRow> {
  const [coupon] = await ctx.db.select().from(coupons).where(eq(coupons.id, id));
  if (!coupon) throw notFound('coupon');
  return coupon;
}

export async function listOwnCoupons(ctx: UserContext, cursor?: string): Promise<OutputOf<'GET /coupons'>> {
  return toPage(
    await ctx.db
      .select({ ...getTableColumns(coupons), listingTitle: listings.title })
      .from(coupons)
      .leftJoin(listings, eq(listings.id, coupons.listingId))
      .where(and(eq(coupons.sellerId, ctx.user.id), olderThan(coupons.id, cursor)))
      .orderBy(desc(coupons.id))
      .limit(PAGE_FETCH),
  );
}
