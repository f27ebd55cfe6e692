import { readHoldings } from '../../ledger/wallets';
import type { Routes } from '../../platform/http/routes';
import { moveCashouts } from './move-cashouts';
import { checkTypedProof, countLeftToday, requestCashout } from './request-cashout';
import { listCashouts, viewCashout } from './view-cashouts';

export function cashoutRoutes(routes: Routes): void {
  routes.write('POST /cashouts', {
    prepare: (ctx, { body }) => checkTypedProof(ctx, body),
    act: (ctx, { body }, confirmation) => requestCashout(ctx, body.coins, confirmation),
    reply: (ctx, _input, id) => viewCashout(ctx, id),
  });
  routes.read('GET /cashouts', (ctx, { query }) => listCashouts(ctx, query.cursor));
  routes.read('GET /cashouts/allowance', async (ctx) => ({
    availableCoins: (await readHoldings(ctx, ctx.user.id)).available,
    leftTodayCoins: await countLeftToday(ctx),
    waitDays: ctx.settings.PAYOUT_WAIT_DAYS,
  }));
  routes.read('GET /cashouts/:id', (ctx, { params }) => viewCashout(ctx, params.id));
  routes.write('POST /cashouts/:id/cancel', {
    act: async (ctx, { params }) => void (await moveCashouts(ctx, 'cancel', [params.id])),
    reply: (ctx, { params }) => viewCashout(ctx, params.id),
  });
}
