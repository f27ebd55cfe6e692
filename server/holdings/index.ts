import type { Feature } from '../platform/feature';
import { listHoldings } from './list-holdings';

export const holdings: Feature = {
  name: 'holdings',
  routes(routes) {
    routes.read('GET /wallet/holdings', (ctx, { query }) => listHoldings(ctx, query.kind, query.cursor));
  },
};
