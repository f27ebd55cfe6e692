import { checkCode, ownCodeUse } from '../accounts/codes';
import { done, type Routes } from '../platform/http/routes';
import { notFound } from '../platform/refusal';
import { linkBank, viewBank } from './bank/bank-account';
import { toBankDetails } from './bank/payee';
import { checkConfirmation } from './pin/confirmation';
import { enrolDevice, revokeDevice } from './pin/devices';
import { setPin } from './pin/set-pin';
import { checksOfSend, outcomeOfSends, passCoinsOn, planSend } from './send-coins';
import { viewSecurity, viewWallet } from './view-wallet';

export function walletRoutes(routes: Routes): void {
  routes.read('GET /wallet', (ctx, { query }) => viewWallet(ctx, ctx.user.id, query.cursor));
  routes.writeInOneTrip('POST /wallet/send', {
    plan: (ctx, { body }) => planSend(ctx, body),
    checksOf: checksOfSend,
    outcomeOf: outcomeOfSends,
    clashes: passCoinsOn,
    reply: async (_ctx, { body }, id) => ({ id, toUserId: body.toUserId, coins: body.coins }),
  });

  routes.read('GET /wallet/security', (ctx) => viewSecurity(ctx, ctx.user.id));
  routes.write('PUT /wallet/pin', {
    prepare: (ctx, { body }) => checkCode(ctx, ownCodeUse(ctx, 'pin'), body.code),
    act: (ctx, { body }, code) => setPin(ctx, body.pin, code),
    reply: (ctx) => viewSecurity(ctx, ctx.user.id),
  });
  routes.write('PUT /wallet/bank', {
    prepare: (ctx, { body }) => checkConfirmation(ctx, body),
    act: (ctx, { body }, confirmation) => linkBank(ctx, toBankDetails(body), confirmation),
    async reply(ctx) {
      const bank = await viewBank(ctx, ctx.user.id);
      if (!bank) throw notFound('bank account');
      return bank;
    },
  });
  routes.write('POST /wallet/devices', {
    // The PIN alone will do here, so that one device's secret cannot make another.
    prepare: (ctx, { body }) => checkConfirmation(ctx, { pin: body.pin }),
    act: (ctx, { body }, confirmation) => enrolDevice(ctx, body, confirmation),
    reply: async (_ctx, _input, id) => ({ id }),
  });
  routes.write('DELETE /wallet/devices/:id', { act: (ctx, { params }) => revokeDevice(ctx, params.id), reply: done });
}
