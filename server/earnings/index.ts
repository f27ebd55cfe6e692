import type { Feature } from '../platform/feature';
import { checkConfirmation } from '../wallet/pin/confirmation';
import { fundPool } from './fund-pool';
import { personalData } from './personal-data';
import { splitPool } from './split-pool';
import { viewEarnings, viewPool, viewSplits } from './view-earnings';

export const earnings: Feature = {
  name: 'earnings',
  routes(routes) {
    routes.read('GET /earnings', (ctx, { query }) => viewEarnings(ctx, query.cursor));
    routes.read('GET /admin/pool', (ctx, { query }) => viewSplits(ctx, query.cursor));
    routes.write('POST /admin/pool/fund', {
      prepare: (ctx, { body }) => checkConfirmation(ctx, body),
      act: (ctx, { body }, confirmation) => fundPool(ctx, body.coins, confirmation),
      reply: viewPool,
    });
  },
  sweeps: [splitPool],
  personalData,
};
