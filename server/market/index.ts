import { sql } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { orderTimers } from './orders/act-on-order';
import { orderRoutes } from './orders/routes';
import { personalData } from './personal-data';
import { reportable } from './reportable';
import { shopRoutes } from './routes';

export { cardOrders } from './orders/card-orders';

export const market: Feature = {
  name: 'market',
  routes(routes) {
    shopRoutes(routes);
    orderRoutes(routes);
  },
  sweeps: [orderTimers],
  backings: [
    sql`select hold_id, coins_used from orders where stage = 'pending'`,
    sql`select id, amount_cents from orders where stage in ('paid', 'sent', 'disputed')`,
  ],
  personalData,
  reportable,
};
