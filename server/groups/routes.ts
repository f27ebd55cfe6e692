import { done, type Routes } from '../platform/http/routes';
import { approveRequest, takeRequest } from './answer-request';
import { createGroup } from './create-group';
import { joinGroup } from './join-group';
import { leaveGroup, removeMember } from './leave-group';
import { listMembers, listRequests } from './list-people';
import { lockGroup } from './roster';
import { listGroups, viewGroup } from './view-groups';

export function groupRoutes(routes: Routes): void {
  routes.read('GET /groups', (ctx, { query }) => listGroups(ctx, query));
  routes.write('POST /groups', {
    act: (ctx, { body }) => createGroup(ctx, body),
    reply: (ctx, _input, id) => viewGroup(ctx, id),
  });
  routes.read('GET /groups/:id', (ctx, { params }) => viewGroup(ctx, params.id));
  routes.write('POST /groups/:id/join', {
    act: (ctx, { params }) => joinGroup(ctx, params.id),
    reply: (ctx, { params }) => viewGroup(ctx, params.id),
  });
  routes.write('POST /groups/:id/leave', {
    act: async (ctx, { params }) => leaveGroup(ctx, await lockGroup(ctx, params.id), ctx.user.id),
    reply: done,
  });

  routes.read('GET /groups/:id/members', (ctx, { params, query }) => listMembers(ctx, params.id, query.cursor));
  routes.write('DELETE /groups/:id/members/:userId', {
    act: (ctx, { params }) => removeMember(ctx, params.id, params.userId),
    reply: done,
  });
  routes.read('GET /groups/:id/requests', (ctx, { params, query }) => listRequests(ctx, params.id, query.cursor));
  routes.write('POST /groups/:id/requests/:userId/approve', {
    act: (ctx, { params }) => approveRequest(ctx, params.id, params.userId),
    reply: done,
  });
  routes.write('POST /groups/:id/requests/:userId/decline', {
    act: (ctx, { params }) => takeRequest(ctx, params.id, params.userId),
    reply: done,
  });
}
