import { sql } from 'drizzle-orm';
import { HOUSE } from '../ledger/house-accounts';
import type { Feature } from '../platform/feature';
import { cashoutRoutes } from './cashouts/routes';
import { expirePayments } from './payments/cancel-payments';
import type { CardOrders } from './payments/card-orders';
import { paymentRoutes } from './payments/routes';
import { walletPersonalData } from './personal-data';
import { walletRoutes } from './routes';

export function wallet(orders: CardOrders): Feature {
  return {
    name: 'wallet',
    routes(routes) {
      walletRoutes(routes);
      cashoutRoutes(routes);
      paymentRoutes(routes, orders);
    },
    personalData: walletPersonalData,
    sweeps: [expirePayments],
    backings: [
      sql`select id, coins from cashouts where state = 'requested'`,
      sql`select ${HOUSE.payable}::uuid, coalesce(sum(coins), 0)::bigint from cashouts where state = 'approved'`,
    ],
  };
}
