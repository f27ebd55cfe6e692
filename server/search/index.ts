import { SEARCH_TYPES } from '@vouch/contract/rules/search';
import type { Feature } from '../platform/feature';
import { pickPeople } from './pick-people';
import { rank } from './rank';
import { viewResults } from './view-results';

export const search: Feature = {
  name: 'search',
  routes(routes) {
    routes.read('GET /search', async (ctx, { query: { q, type, cursor } }) => {
      const { items, nextCursor } = await rank(ctx, type ? [type] : SEARCH_TYPES, q, cursor);
      return { items: await viewResults(ctx, items), nextCursor };
    });
    routes.read('GET /people', (ctx, { query }) => pickPeople(ctx, query.q));
  },
};
