import type { UserContext } from '../platform/context';
import { done, type Routes } from '../platform/http/routes';
import { declineReferral, showInterest } from './answer-referral';
import { listMyAsks, listOpenAsks } from './ask-cards';
import { changeAsk } from './change-ask';
import { closeAsks, mustEndApart, planClose } from './close-ask';
import { acceptReferral, rejectReferral, withdrawReferral } from './decide-referral';
import { listMyReferrals, listReferralsOnAsk, viewReferral, viewReferralOnAsk } from './list-referrals';
import { planAsk, postAsks } from './post-ask';
import { referAll } from './refer';
import { deleteOwnAsk } from './remove-ask';
import { viewAsk, viewOwnAsk } from './view-ask';
import type { ServedReferral } from './view-referrals';

export function askRoutes(routes: Routes): void {
  routes.read('GET /asks', (ctx, { query }) => listOpenAsks(ctx, query));
  routes.read('GET /me/asks', (ctx, { query }) => listMyAsks(ctx, query));
  routes.read('GET /asks/:id', (ctx, { params }) => viewAsk(ctx, params.id));
  routes.writeTogether('POST /asks', {
    plan: (ctx, { body }) => planAsk(ctx, body),
    actOnAll: postAsks,
    clashes: (one, other) => one.owner.id === other.owner.id,
    reply: (ctx, _input, id) => viewOwnAsk(ctx, id),
  });
  routes.write('PATCH /asks/:id', {
    act: (ctx, { params, body }) => changeAsk(ctx, params.id, body),
    reply: (ctx, { params }) => viewOwnAsk(ctx, params.id),
  });
  routes.writeTogether('POST /asks/:id/close', {
    plan: (ctx, { params, body }) => planClose(ctx, params.id, body),
    actOnAll: closeAsks,
    clashes: mustEndApart,
    reply: (ctx, { params }) => viewOwnAsk(ctx, params.id),
  });
  routes.write('DELETE /asks/:id', { act: (ctx, { params }) => deleteOwnAsk(ctx, params.id), reply: done });
}

export function referralRoutes(routes: Routes): void {
  const reply = (ctx: UserContext, { params }: { params: { id: string } }): Promise<ServedReferral> =>
    viewReferral(ctx, params.id);

  routes.read('GET /asks/:id/referrals', listReferralsOnAsk);
  routes.read('GET /me/referrals', listMyReferrals);
  routes.read('GET /referrals/:id', (ctx, { params }) => viewReferralOnAsk(ctx, params.id));
  routes.writeTogether('POST /asks/:id/referrals', {
    plan: (ctx, { params, body }) => ({ referrer: ctx.user, askId: params.id, body }),
    actOnAll: referAll,
    clashes: (one, other) => one.referrer.id === other.referrer.id,
    reply: (ctx, _input, id) => viewReferral(ctx, id),
  });
  routes.write('POST /referrals/:id/accept', { act: (ctx, { params }) => acceptReferral(ctx, params.id), reply });
  routes.write('POST /referrals/:id/reject', {
    act: (ctx, { params, body }) => rejectReferral(ctx, params.id, body.reason),
    reply,
  });
  routes.write('POST /referrals/:id/withdraw', { act: (ctx, { params }) => withdrawReferral(ctx, params.id), reply });
  routes.write('POST /referrals/:id/interested', {
    act: (ctx, { params, body }) => showInterest(ctx, params.id, body.contact),
    reply,
  });
  routes.write('POST /referrals/:id/decline', { act: (ctx, { params }) => declineReferral(ctx, params.id), reply });
}
