import { findBusiness, saveBusiness } from '../accounts/business-profile';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/refusal';
import { checkConfirmation } from '../wallet/pin/confirmation';
import { listLeads } from './leads';
import { rewardReferrer } from './reward-referrer';
import { viewDashboard } from './view-dashboard';

export const dashboard: Feature = {
  name: 'dashboard',
  routes(routes) {
    routes.write('PUT /me/business', {
      act: (ctx, { body }) => saveBusiness(ctx, body),
      async reply(ctx) {
        const business = await findBusiness(ctx, ctx.user.id);
        if (!business) throw notFound('business profile');
        return business;
      },
    });
    routes.read('GET /dashboard', viewDashboard);
    routes.read('GET /dashboard/leads', (ctx, { query }) => listLeads(ctx, query.cursor));
    routes.write('POST /dashboard/rewards', {
      prepare: (ctx, { body }) => checkConfirmation(ctx, body),
      act: (ctx, { body }, confirmation) => rewardReferrer(ctx, body, confirmation),
      reply: async (_ctx, { body }, id) => ({ id, referrerId: body.referrerId, coins: body.coins }),
    });
  },
};
