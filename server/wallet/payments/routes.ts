import type { Routes } from '../../platform/http/routes';
import { cancelOwnPayment } from './cancel-payments';
import { addCardCallback } from './card-callback';
import type { CardOrders } from './card-orders';
import { listPending, toPayment, viewPayment } from './payment-rows';
import { addReturnPage } from './return-page';
import { draftPayment, startPayment } from './start-payment';

export function paymentRoutes(routes: Routes, orders: CardOrders): void {
  routes.write('POST /payments', {
    prepare: (ctx, { body }) => draftPayment(ctx, orders, body),
    act: (ctx, _input, draft) => startPayment(ctx, draft),
    reply: (ctx, _input, id) => viewPayment(ctx, id),
  });
  routes.read('GET /payments/pending', async (ctx) => {
    const topUps = (await listPending(ctx, ctx.user.id)).filter(({ orderId }) => !orderId);
    return { items: topUps.map((row) => toPayment(ctx, row)), nextCursor: null };
  });
  routes.read('GET /payments/:id', (ctx, { params }) => viewPayment(ctx, params.id));
  routes.write('POST /payments/:id/cancel', {
    act: (ctx, { params }) => cancelOwnPayment(ctx, params.id),
    reply: (ctx, { params }) => viewPayment(ctx, params.id),
  });
  addCardCallback(routes, orders);
  addReturnPage(routes);
}
