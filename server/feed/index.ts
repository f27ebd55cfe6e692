import type { Feature } from '../platform/feature';
import { toCardPage, viewCard } from './cards';
import { pickFeed, pickOfAuthor, pickOfGroup } from './pick-posts';

export const feed: Feature = {
  name: 'feed',
  routes(routes) {
    routes.read('GET /feed', async (ctx, { query }) => toCardPage(ctx, await pickFeed(ctx, query.feed, query.cursor)));
    routes.read('GET /posts/:id', (ctx, { params }) => viewCard(ctx, params.id));
    routes.read('GET /groups/:id/posts', async (ctx, { params, query }) =>
      toCardPage(ctx, await pickOfGroup(ctx, params.id, query.cursor)),
    );
    routes.read('GET /users/:id/posts', async (ctx, { params, query }) =>
      toCardPage(ctx, await pickOfAuthor(ctx, params.id, query.kind, query.cursor)),
    );
  },
};
