import { unfollow } from '../accounts/follows';
import type { Feature } from '../platform/feature';
import { done } from '../platform/http/routes';
import { followAndTell } from './follow-and-tell';
import { listFollows } from './list-follows';
import { suggestPeople } from './suggest-people';
import { viewProfile } from './view-profile';

export const profile: Feature = {
  name: 'profile',
  routes(routes) {
    routes.read('GET /users/:id', (ctx, { params }) => viewProfile(ctx, params.id));
    routes.write('PUT /users/:id/follow', {
      act: (ctx, { params }) => followAndTell(ctx, params.id),
      reply: (ctx, { params }) => viewProfile(ctx, params.id),
    });
    routes.write('DELETE /users/:id/follow', { act: (ctx, { params }) => unfollow(ctx, params.id), reply: done });
    routes.read('GET /users/:id/followers', (ctx, { params, query }) =>
      listFollows(ctx, 'followers', params.id, query.cursor),
    );
    routes.read('GET /users/:id/following', (ctx, { params, query }) =>
      listFollows(ctx, 'following', params.id, query.cursor),
    );
    routes.read('GET /people/suggested', suggestPeople);
  },
};
