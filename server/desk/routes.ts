import { freezeUser, unfreezeUser } from '../accounts/freeze';
import type { Routes } from '../platform/http/routes';
import { reversePayment } from '../wallet/payments/reverse-payment';
import { confirmPayment, dismissCharge } from '../wallet/payments/settle-payment';
import { viewWallet } from '../wallet/view-wallet';
import { listAudit } from './list-audit';
import { setVerified } from './verify-business';
import { viewOverview } from './view-overview';
import { listPayments, viewDeskPayment } from './view-payments';
import { findUsers, requireAccount, viewDeskUser } from './view-users';

export function deskRoutes(routes: Routes): void {
  routes.read('GET /admin/overview', viewOverview);
  routes.read('GET /admin/audit', (ctx, { query }) => listAudit(ctx, query));

  routes.read('GET /admin/payments', (ctx, { query }) => listPayments(ctx, query));
  routes.write('POST /admin/payments/:id/confirm', {
    act: (ctx, { params, body }) => confirmPayment(ctx, params.id, body.receivedCoins),
    reply: viewDeskPayment,
  });
  routes.write('POST /admin/payments/:id/dismiss', {
    act: (ctx, { params, body }) => dismissCharge(ctx, params.id, body.reason),
    reply: viewDeskPayment,
  });
  routes.write('POST /admin/payments/:id/reverse', {
    act: async (ctx, { params, body }) => void (await reversePayment(ctx, params.id, body.reason)),
    reply: viewDeskPayment,
  });

  routes.read('GET /admin/users', (ctx, { query }) => findUsers(ctx, query));
  routes.read('GET /admin/users/:id', viewDeskUser);
  routes.read('GET /admin/users/:id/wallet', async (ctx, { params, query }) =>
    viewWallet(ctx, (await requireAccount(ctx, params.id)).id, query.cursor),
  );
  routes.write('POST /admin/users/:id/freeze', {
    act: (ctx, { params, body }) => freezeUser(ctx, params.id, body.reason),
    reply: viewDeskUser,
  });
  routes.write('POST /admin/users/:id/unfreeze', {
    act: (ctx, { params, body }) => unfreezeUser(ctx, params.id, body.reason),
    reply: viewDeskUser,
  });
  routes.write('PUT /admin/users/:id/verified', {
    act: (ctx, { params, body }) => setVerified(ctx, params.id, body),
    reply: viewDeskUser,
  });
}
