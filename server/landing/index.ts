import type { Feature } from '../platform/feature';
import { addPage } from '../platform/pages/add-page';
import { landingPage } from './landing-page';
import { findDestination, share, viewShareLink } from './share';

export const landing: Feature = {
  name: 'landing',
  routes(routes) {
    routes.write('POST /share-links', {
      act: (ctx, { body }) => share(ctx, body),
      reply: (ctx, _input, id) => viewShareLink(ctx, id),
    });
    routes.read('GET /share-links/:id', (ctx, { params }) => viewShareLink(ctx, params.id));
    routes.read('GET /share-links/:id/destination', (ctx, { params }) => findDestination(ctx, params.id));
    addPage(routes, 'GET /s/:id', landingPage);
  },
};
