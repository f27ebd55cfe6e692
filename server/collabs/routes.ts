import type { OutputOf } from '@vouch/contract/api';
import type { UserContext } from '../platform/context';
import { done, type Routes } from '../platform/http/routes';
import { checkConfirmation } from '../wallet/pin/confirmation';
import { acceptCreator, approvePost, rejectApplication, submitPost, withdrawApplication } from './act-on-application';
import { apply } from './apply';
import { closeEarly, deleteCollab } from './end-collab';
import { publishCollab } from './publish-collab';
import { listApplicants, viewApplication } from './view-applications';
import { listCollabs, viewCollab } from './view-collabs';

function reply(ctx: UserContext, { params }: { params: { id: string } }): Promise<OutputOf<'GET /applications/:id'>> {
  return viewApplication(ctx, params.id);
}

export function collabRoutes(routes: Routes): void {
  routes.write('POST /collabs', {
    act: (ctx, { body }) => publishCollab(ctx, body),
    reply: (ctx, _input, id) => viewCollab(ctx, id),
  });
  routes.read('GET /collabs', (ctx, { query }) => listCollabs(ctx, query));
  routes.read('GET /collabs/:id', (ctx, { params }) => viewCollab(ctx, params.id));
  routes.write('POST /collabs/:id/close', {
    act: (ctx, { params }) => closeEarly(ctx, params.id),
    reply: (ctx, { params }) => viewCollab(ctx, params.id),
  });
  routes.write('DELETE /collabs/:id', { act: (ctx, { params }) => deleteCollab(ctx, params.id), reply: done });

  routes.write('POST /collabs/:id/apply', {
    act: (ctx, { params }) => apply(ctx, params.id),
    reply: (ctx, _input, id) => viewApplication(ctx, id),
  });
  routes.read('GET /collabs/:id/applications', (ctx, { params, query }) =>
    listApplicants(ctx, params.id, query.cursor),
  );
  routes.read('GET /applications/:id', reply);
  routes.write('POST /applications/:id/accept', {
    prepare: (ctx, { body }) => checkConfirmation(ctx, body),
    act: (ctx, { params }, confirmation) => acceptCreator(ctx, params.id, confirmation),
    reply,
  });
  routes.write('POST /applications/:id/reject', {
    act: (ctx, { params, body }) => rejectApplication(ctx, params.id, body.reason),
    reply,
  });
  routes.write('POST /applications/:id/withdraw', {
    act: (ctx, { params }) => withdrawApplication(ctx, params.id),
    reply,
  });
  routes.write('POST /applications/:id/submit', {
    act: (ctx, { params, body }) => submitPost(ctx, params.id, body.postId),
    reply,
  });
  routes.write('POST /applications/:id/approve', { act: (ctx, { params }) => approvePost(ctx, params.id), reply });
}
