import type { InputOf } from '@vouch/contract/api';
import type { Served } from '@vouch/contract/api/call';
import type { Listing } from '@vouch/contract/api/listings';
import { and, eq, type SQL } from 'drizzle-orm';
import { loadPeople } from '../../accounts/people';
import type { Context, UserContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/queries';
import { isOnPageOfMatches } from '../../platform/database/newest-matches';
import { olderThan, type Page, toPage } from '../../platform/paging';
import { loadBestCoupons } from '../coupons/find-coupons';
import { loadReviewSummaries } from '../reviews/summaries';
import { type ListingRow, listings } from '../tables';
import { isOnSaleTo, isOwnedBy, requireListing, selectListings } from './find-listings';

export type ServedListing = Served<typeof Listing>;

export function takesCards(ctx: Context): boolean {
  return ctx.settings.CARD_HOOK_URL !== undefined;
}

export function takesCoins(ctx: Context, listing: ListingRow): boolean {
  return listing.acceptsCoins || !takesCards(ctx);
}

export async function viewListings(ctx: UserContext, rows: ListingRow[]): Promise<ServedListing[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const person = await loadPeople(
    ctx,
    rows.map(({ sellerId }) => sellerId),
  );
  const bestCoupons = await loadBestCoupons(ctx, ids);
  const summaryOf = await loadReviewSummaries(ctx, ids);
  return rows.map((row) => ({
    ...row,
    ...summaryOf(row.id),
    seller: person(row.sellerId),
    currency: ctx.settings.CURRENCY,
    acceptsCoins: takesCoins(ctx, row),
    coupon: bestCoupons.get(row.id) ?? null,
  }));
}

export async function viewListing(ctx: UserContext, id: string): Promise<ServedListing> {
  return onlyRow(await viewListings(ctx, [await requireListing(ctx, id)]));
}

async function viewPage(ctx: UserContext, condition: SQL | undefined): Promise<Page<ServedListing>> {
  const page = toPage(await selectListings(ctx, condition));
  return { ...page, items: await viewListings(ctx, page.items) };
}

export function listOnSale(
  ctx: UserContext,
  { type, sellerId, q, cursor }: InputOf<'GET /listings'>['query'],
): Promise<Page<ServedListing>> {
  const within = and(
    // The status lets the index of each type's listings serve.
    type && and(eq(listings.type, type), eq(listings.status, 'active')),
    sellerId ? eq(listings.sellerId, sellerId) : undefined,
    olderThan(listings.id, cursor),
  );
  const isShown = isOnSaleTo(ctx.user.id);
  return viewPage(ctx, q ? isOnPageOfMatches(listings, q, within, isShown) : and(within, isShown));
}

export function listOwnListings(ctx: UserContext, cursor?: string): Promise<Page<ServedListing>> {
  return viewPage(ctx, and(isOwnedBy(ctx.user.id), olderThan(listings.id, cursor)));
}
