import type { OutputOf } from '@vouch/contract/api';
import { statusAt } from '@vouch/contract/rules/asks-states';
import { MAX_OFFERS_ON_ASK } from '@vouch/contract/rules/market';
import { and, eq, ne, or } from 'drizzle-orm';
import { notify } from '../../activity/notify';
import { asks, referrals } from '../../asks/tables';
import type { UserContext } from '../../platform/context';
import { conflict, forbidden, invalid, notFound } from '../../platform/refusal';
import { isOnSaleTo, listingColumns, requireListing } from '../listings/find-listings';
import { viewListings } from '../listings/view-listings';
import { type ListingRow, listings, referralListings } from '../tables';

export async function attachListing(ctx: UserContext, referralId: string, listingId: string | null): Promise<void> {
  const [found] = await ctx.db
    .select({ ask: asks, status: referrals.status })
    .from(referrals)
    .innerJoin(asks, eq(asks.id, referrals.askId))
    .where(and(eq(referrals.id, referralId), eq(referrals.referrerId, ctx.user.id)))
    .for('no key update', { of: asks });
  if (!found) throw notFound('referral');
  const { ask, status } = found;
  const [before] = await ctx.db.delete(referralListings).where(eq(referralListings.referralId, referralId)).returning();
  if (listingId === null) return;

  if (statusAt(ask, ctx.now) !== 'open' || status === 'rejected') {
    throw conflict('referral_settled', 'That referral is settled, so it cannot take a listing.');
  }
  const { sellerId } = await requireListing(ctx, listingId);
  if (sellerId === ctx.user.id) throw forbidden('own_listing', 'You cannot refer your own listing.');
  if (sellerId === ask.ownerId) throw forbidden('askers_listing', 'That listing is the asker’s own.');
  if ((await ctx.db.$count(referralListings, eq(referralListings.askId, ask.id))) >= MAX_OFFERS_ON_ASK) {
    throw conflict(
      'too_many_offers',
      `This Ask has ${MAX_OFFERS_ON_ASK} listings on its referrals, which is the most.`,
    );
  }
  await ctx.db
    .insert(referralListings)
    .values({ referralId, askId: ask.id, referrerId: ctx.user.id, listingId, sellerId, createdAt: ctx.now });
  if (before) return;
  const text = '{actor} added a listing to their referral.';
  await notify(ctx, [{ userId: ask.ownerId, actorId: ctx.user.id, text, subjectType: 'ask', subjectId: ask.id }]);
}

export async function listOffers(ctx: UserContext, askId: string): Promise<OutputOf<'GET /asks/:id/offers'>> {
  if ((await ctx.db.$count(asks, eq(asks.id, askId))) === 0) throw notFound('Ask');
  const rows = await ctx.db
    .select({ referralId: referrals.id, listing: listingColumns })
    .from(referralListings)
    .innerJoin(referrals, eq(referrals.id, referralListings.referralId))
    .innerJoin(asks, eq(asks.id, referralListings.askId))
    .innerJoin(listings, eq(listings.id, referralListings.listingId))
    .where(
      and(
        eq(referralListings.askId, askId),
        ne(referrals.status, 'rejected'),
        or(eq(asks.ownerId, ctx.user.id), eq(referrals.referrerId, ctx.user.id)),
        isOnSaleTo(ctx.user.id),
      ),
    )
    .limit(MAX_OFFERS_ON_ASK);
  const served = await viewListings(
    ctx,
    rows.map(({ listing }) => listing),
  );
  const items = rows.flatMap(({ referralId }, index) => (served[index] ? { referralId, listing: served[index] } : []));
  return { items, nextCursor: null };
}

/** Who earns the commission: the maker of a live referral, on the buyer's own Ask, that carries the listing or names its seller. */
export async function requireReferrer(ctx: UserContext, referralId: string, listing: ListingRow): Promise<string> {
  const [referral] = await ctx.db
    .select({ referrerId: referrals.referrerId })
    .from(referrals)
    .innerJoin(asks, eq(asks.id, referrals.askId))
    .leftJoin(referralListings, eq(referralListings.referralId, referrals.id))
    .where(
      and(
        eq(referrals.id, referralId),
        eq(asks.ownerId, ctx.user.id),
        ne(referrals.status, 'rejected'),
        or(eq(referralListings.listingId, listing.id), eq(referrals.refereeUserId, listing.sellerId)),
      ),
    );
  if (referral) return referral.referrerId;
  throw invalid(
    'wrong_referral',
    'That is not a live referral for this listing on an Ask of yours. You can still buy it from the marketplace, without cashback.',
    'referralId',
  );
}
