import { and, desc, eq, getTableColumns, ne, or, type SQL, sql } from 'drizzle-orm';
import { isVisibleTo } from '../../accounts/people';
import type { UserContext } from '../../platform/context';
import { PAGE_FETCH } from '../../platform/paging';
import { forbidden, notFound } from '../../platform/refusal';
import { type ListingRow, listings } from '../tables';

const { search: _search, ...listingColumns } = getTableColumns(listings);
export { listingColumns };

/**
 * A frozen seller cannot send anything, so their listings are off sale meanwhile.
 * With `= 'active'` in place of `<> 'frozen'`, the planner expects few rows to pass and reads the whole table.
 */
export function isOnSaleTo(viewerId: string): SQL {
  return sql`(${listings.status} = 'active' and ${isVisibleTo(viewerId, listings.sellerId)}
    and (select seller.status from users as seller where seller.id = ${listings.sellerId}) <> 'frozen')`;
}

export function isOwnedBy(sellerId: string): SQL {
  return sql`(${eq(listings.sellerId, sellerId)} and ${ne(listings.status, 'deleted')})`;
}

export function selectListings(
  ctx: UserContext,
  condition: SQL | undefined,
  limit = PAGE_FETCH,
): Promise<ListingRow[]> {
  return ctx.db.select(listingColumns).from(listings).where(condition).orderBy(desc(listings.id)).limit(limit);
}

/** One that is on sale, or the caller's own. `lock` keeps its price and stock as they are until the commit. */
export async function requireListing(ctx: UserContext, id: string, { lock = false } = {}): Promise<ListingRow> {
  const query = ctx.db
    .select(listingColumns)
    .from(listings)
    .where(and(eq(listings.id, id), or(isOwnedBy(ctx.user.id), isOnSaleTo(ctx.user.id))));
  const [listing] = await (lock ? query.for('no key update') : query);
  if (!listing) throw notFound('listing');
  return listing;
}

export async function lockOwnListing(ctx: UserContext, id: string): Promise<ListingRow> {
  const listing = await requireListing(ctx, id, { lock: true });
  if (listing.sellerId !== ctx.user.id) throw forbidden('not_seller', 'Only the seller can change a listing.');
  return listing;
}
