import type { OutputOf } from '@vouch/contract/api';
import type { UserContext } from '../../platform/context';
import type { Routes } from '../../platform/http/routes';
import { checkConfirmation } from '../../wallet/pin/confirmation';
import { actOnOrder, decideOrder, reportProblem } from './act-on-order';
import { placeOrder } from './place-order';
import { listOrders, listOrdersInEscrow, viewOrder } from './view-orders';

function reply(ctx: UserContext, { params }: { params: { id: string } }): Promise<OutputOf<'GET /orders/:id'>> {
  return viewOrder(ctx, params.id);
}

export function orderRoutes(routes: Routes): void {
  routes.write('POST /orders', {
    prepare: (ctx, { body }) => checkConfirmation(ctx, body),
    act: (ctx, { body }, confirmation) => placeOrder(ctx, body, confirmation),
    reply: (ctx, _input, id) => viewOrder(ctx, id),
  });
  routes.read('GET /orders', (ctx, { query }) => listOrders(ctx, query));
  routes.read('GET /orders/:id', reply);
  for (const action of ['cancel', 'send', 'confirm', 'refund'] as const) {
    routes.write(`POST /orders/:id/${action}`, { act: (ctx, { params }) => actOnOrder(ctx, params.id, action), reply });
  }
  routes.write('POST /orders/:id/report', {
    act: (ctx, { params, body }) => reportProblem(ctx, params.id, body.reason),
    reply,
  });

  routes.read('GET /admin/orders', (ctx, { query }) => listOrdersInEscrow(ctx, query));
  routes.write('POST /admin/orders/:id/refund', {
    act: (ctx, { params, body }) => decideOrder(ctx, params.id, 'refund', body.reason),
    reply,
  });
  routes.write('POST /admin/orders/:id/release', {
    act: (ctx, { params, body }) => decideOrder(ctx, params.id, 'confirm', body.reason),
    reply,
  });
}
