import type { BodyOf } from '@vouch/contract/api';
import { formatCoins, formatMoney } from '@vouch/contract/rules/coins';
import { MAX_UNPAID_ORDERS } from '@vouch/contract/rules/market';
import { type OrderPrice, priceOrder, shareOf } from '@vouch/contract/rules/order-price';
import { and, eq } from 'drizzle-orm';
import { post } from '../../ledger/post';
import { findShareLink } from '../../links/share-links';
import type { UserContext } from '../../platform/context';
import { onlyRow, takeTurn } from '../../platform/database/queries';
import { newId } from '../../platform/ids';
import { conflict, forbidden, invalid } from '../../platform/refusal';
import { type Confirmation, requireConfirmation } from '../../wallet/pin/confirmation';
import { findCouponFor, requireCouponFor } from '../coupons/find-coupons';
import { requireListing } from '../listings/find-listings';
import { takesCards, takesCoins } from '../listings/view-listings';
import { requireReferrer } from '../offers/referral-offers';
import { coupons, type ListingRow, listings, type OrderRow, orders } from '../tables';
import { dueAtOf, moveOrder } from './move-order';
import { holdCoins } from './order-postings';

type Request = BodyOf<'POST /orders'>;

async function requirePayable(
  ctx: UserContext,
  listing: ListingRow,
  price: OrderPrice,
  expectedCents = price.amountCents,
): Promise<void> {
  if (expectedCents !== price.amountCents) {
    const total = formatMoney(price.amountCents, ctx.settings.CURRENCY);
    throw conflict(
      'price_changed',
      `The total has changed to ${total}. Nothing was charged. Check it and order again.`,
    );
  }
  if (price.coinsUsed > 0 && !takesCoins(ctx, listing)) {
    throw invalid('card_only', 'This listing is paid by card only.', 'coinsUsed');
  }
  if (price.cardCents === 0) return;
  if (!takesCards(ctx)) {
    throw invalid(
      'coins_only',
      `Cards are not offered here, so this order needs ${formatCoins(price.amountCents)}.`,
      'coinsUsed',
    );
  }
  await takeTurn(ctx, `unpaid orders of ${ctx.user.id}`);
  if (
    (await ctx.db.$count(orders, and(eq(orders.buyerId, ctx.user.id), eq(orders.stage, 'pending')))) >=
    MAX_UNPAID_ORDERS
  ) {
    throw conflict('too_many_unpaid', `You have ${MAX_UNPAID_ORDERS} unpaid orders. Pay or cancel one first.`);
  }
}

/** A link that is gone, is the buyer's own or is for something else earns nothing, and never stops the sale. */
async function creditedLinkId(ctx: UserContext, listing: ListingRow, shareLinkId?: string): Promise<string | null> {
  const link = shareLinkId ? await findShareLink(ctx, shareLinkId) : undefined;
  if (!link || link.sharerId === ctx.user.id) return null;
  const isForListing =
    link.itemType === 'coupon'
      ? (await findCouponFor(ctx, listing, eq(coupons.id, link.itemId))) !== undefined
      : link.itemType === 'listing' && link.itemId === listing.id;
  return isForListing ? link.id : null;
}

/** Fixed now, so that a later change of the listing's percentages does not reach this order. */
async function referralTerms(
  ctx: UserContext,
  listing: ListingRow,
  amountCents: number,
  referralId?: string,
): Promise<Partial<OrderRow>> {
  if (!referralId) return {};
  return {
    referralId,
    referrerId: await requireReferrer(ctx, referralId, listing),
    cashbackCoins: shareOf(amountCents, listing.cashbackPercent),
    commissionCoins: shareOf(amountCents, listing.commissionPercent),
  };
}

export async function placeOrder(ctx: UserContext, request: Request, confirmation: Confirmation): Promise<string> {
  const listing = await requireListing(ctx, request.listingId, { lock: true });
  if (listing.sellerId === ctx.user.id) throw forbidden('own_listing', 'You cannot buy your own listing.');
  if (listing.stock === 0) throw conflict('sold_out', 'This listing is sold out.');
  const coupon = request.couponCode ? await requireCouponFor(ctx, listing, request.couponCode) : undefined;
  const price = priceOrder(listing.priceCents, coupon?.percentOff ?? 0, request.coinsUsed);
  await requirePayable(ctx, listing, price, request.expectedCents);

  const order = onlyRow(
    await ctx.db
      .insert(orders)
      .values({
        id: newId(),
        holdId: newId(),
        listingId: listing.id,
        title: listing.title,
        sellerId: listing.sellerId,
        buyerId: ctx.user.id,
        priceCents: price.priceCents,
        amountCents: price.amountCents,
        coinsUsed: price.coinsUsed,
        tookStock: listing.stock !== null,
        couponId: coupon?.id,
        shareLinkId: await creditedLinkId(ctx, listing, request.shareLinkId),
        ...(await referralTerms(ctx, listing, price.amountCents, request.referralId)),
        deliveryDetails: request.deliveryDetails,
        stage: 'pending',
        movedBy: 'buyer',
        dueAt: dueAtOf(ctx, 'pending'),
        createdAt: ctx.now,
      })
      .returning(),
  );
  if (listing.stock !== null)
    await ctx.db
      .update(listings)
      .set({ stock: listing.stock - 1 })
      .where(eq(listings.id, listing.id));
  await post(ctx, holdCoins(order));
  // Last, so that nobody is asked for a PIN only to hear that the order cannot be made.
  if (price.coinsUsed > 0) requireConfirmation(confirmation);
  if (price.cardCents === 0) await moveOrder(ctx, order, 'pay', 'buyer');
  return order.id;
}
