import type { Paths } from '@/app/navigation/area';

/** How a buyer came to a listing. */
export type Attribution = { shareLinkId?: string; referralId?: string; couponCode?: string };

export type MarketParams = {
  Marketplace: undefined;
  Listing: { id: string } & Attribution;
  Shop: { sellerId: string } & Attribution;
  Checkout: { listingId: string } & Attribution;
  Orders: { side?: 'purchases' | 'sales' } | undefined;
  Order: { id: string };
  ManageListings: undefined;
  EditListing: { id?: string } | undefined;
  Coupons: { listingId?: string } | undefined;
  AdminOrders: undefined;
};

export const marketPaths: Paths<MarketParams> = {
  Marketplace: 'marketplace',
  Listing: 'listings/:id',
  Shop: 'shops/:sellerId',
  Checkout: 'checkout/:listingId',
  Orders: 'orders',
  Order: 'orders/:id',
  ManageListings: 'my-listings',
  EditListing: 'my-listings/edit',
  Coupons: 'coupons',
  AdminOrders: 'admin/orders',
};
