import type { Screens } from '@/app/navigation/area';
import { AdminOrdersScreen } from './AdminOrdersScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { CouponsScreen } from './CouponsScreen';
import { EditListingScreen } from './EditListingScreen';
import { ListingScreen } from './ListingScreen';
import { ManageListingsScreen } from './ManageListingsScreen';
import { MarketplaceScreen } from './MarketplaceScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ShopScreen } from './ShopScreen';
import type { MarketParams } from './routes';

export const marketScreens: Screens<MarketParams> = {
  AdminOrders: () => AdminOrdersScreen,
  Checkout: () => CheckoutScreen,
  Coupons: () => CouponsScreen,
  EditListing: () => EditListingScreen,
  Listing: () => ListingScreen,
  ManageListings: () => ManageListingsScreen,
  Marketplace: () => MarketplaceScreen,
  Order: () => OrderScreen,
  Orders: () => OrdersScreen,
  Shop: () => ShopScreen,
};
