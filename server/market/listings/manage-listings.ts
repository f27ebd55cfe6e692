import type { BodyOf } from '@vouch/contract/api';
import { MAX_LISTINGS } from '@vouch/contract/rules/market';
import { and, eq, ne } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { takeTurn } from '../../platform/database/queries';
import { newId } from '../../platform/ids';
import { conflict } from '../../platform/refusal';
import { releaseUploads, requireOwnUploads } from '../../uploads/own-uploads';
import { coupons, listings, referralListings } from '../tables';
import { isOwnedBy, lockOwnListing } from './find-listings';

async function attachImages(ctx: UserContext, urls: string[]): Promise<string[]> {
  return (await requireOwnUploads(ctx, urls, 'image', 'imageUrls')).map(({ url }) => url);
}

export async function createListing(ctx: UserContext, body: BodyOf<'POST /listings'>): Promise<string> {
  await takeTurn(ctx, `listings of ${ctx.user.id}`);
  if ((await ctx.db.$count(listings, isOwnedBy(ctx.user.id))) >= MAX_LISTINGS) {
    throw conflict('too_many_listings', `You can have ${MAX_LISTINGS} listings. Delete one to add another.`);
  }
  const id = newId();
  const imageUrls = await attachImages(ctx, body.imageUrls ?? []);
  await ctx.db.insert(listings).values({ ...body, id, imageUrls, sellerId: ctx.user.id, createdAt: ctx.now });
  return id;
}

export async function changeListing(
  ctx: UserContext,
  id: string,
  changes: BodyOf<'PATCH /listings/:id'>,
): Promise<void> {
  const before = await lockOwnListing(ctx, id);
  const imageUrls = changes.imageUrls && (await attachImages(ctx, changes.imageUrls));
  if (imageUrls) await releaseUploads(ctx, before.imageUrls);
  await ctx.db
    .update(listings)
    .set({ ...changes, imageUrls: imageUrls ?? before.imageUrls })
    .where(eq(listings.id, id));
}

/** For its seller and for a moderator. Its orders go on, each with its own copy of the title. */
export async function removeListing(ctx: Context, id: string): Promise<void> {
  const isStillThere = and(eq(listings.id, id), ne(listings.status, 'deleted'));
  const [listing] = await ctx.db
    .select({ imageUrls: listings.imageUrls })
    .from(listings)
    .where(isStillThere)
    .for('no key update');
  if (!listing) return;
  await ctx.db.update(listings).set({ status: 'deleted', imageUrls: [] }).where(isStillThere);
  await ctx.db.delete(coupons).where(eq(coupons.listingId, id));
  await ctx.db.delete(referralListings).where(eq(referralListings.listingId, id));
  await releaseUploads(ctx, listing.imageUrls);
}

export async function deleteOwnListing(ctx: UserContext, id: string): Promise<void> {
  await lockOwnListing(ctx, id);
  await removeListing(ctx, id);
}
