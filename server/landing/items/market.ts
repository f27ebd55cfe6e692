import { formatMoney } from '@vouch/contract/rules/coins';
import { describeDay } from '@vouch/contract/rules/time';
import { and, eq, gt } from 'drizzle-orm';
import { NIL as NOBODY } from 'uuid';
import { isVisibleTo } from '../../accounts/people';
import { users } from '../../accounts/tables';
import { isOnSaleTo } from '../../market/listings/find-listings';
import { coupons, listings } from '../../market/tables';
import type { DescribeItem } from './item';

export const describeListing: DescribeItem = async (ctx, id, viewerId) => {
  const [row] = await ctx.db
    .select({ listing: listings, seller: users.displayName })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(and(eq(listings.id, id), isOnSaleTo(viewerId ?? NOBODY)));
  if (!row) return undefined;
  const { listing, seller } = row;
  const price = formatMoney(listing.priceCents, ctx.settings.CURRENCY);
  return {
    title: `${listing.title}, ${price}`,
    heading: listing.title,
    text: listing.description,
    offer: listing.stock === 0 ? 'Sold out' : price,
    facts: [`${listing.type === 'service' ? 'A service by' : 'Sold by'} ${seller}`],
    imagePath: listing.imageUrls[0],
    opens: { type: 'listing', id },
  };
};

export const describeCoupon: DescribeItem = async (ctx, id, viewerId) => {
  const [row] = await ctx.db
    .select({ coupon: coupons, seller: users.displayName })
    .from(coupons)
    .innerJoin(users, eq(users.id, coupons.sellerId))
    .where(and(eq(coupons.id, id), gt(coupons.expiresAt, ctx.now), isVisibleTo(viewerId ?? NOBODY, coupons.sellerId)));
  if (!row) return undefined;
  const { code: couponCode, percentOff, expiresAt, listingId, sellerId } = row.coupon;
  const listing = listingId ? await describeListing(ctx, listingId, viewerId) : undefined;
  if (listingId && !listing) return undefined;
  const title = `${percentOff}% off ${listing?.heading ?? `everything from ${row.seller}`}`;
  return {
    title,
    heading: title,
    text: listing?.text ?? '',
    offer: `Code ${couponCode}`,
    facts: [...(listing?.facts ?? []), `Valid until ${describeDay(expiresAt)}`],
    imagePath: listing?.imagePath,
    opens: listingId ? { type: 'listing', id: listingId, couponCode } : { type: 'shop', id: sellerId, couponCode },
  };
};
