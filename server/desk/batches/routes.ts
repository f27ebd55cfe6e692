import { transact } from '../../platform/database/transact';
import type { Routes } from '../../platform/http/routes';
import { downloadBatch } from './download-batch';
import { makeBatch } from './make-batch';
import { markBatchPaid } from './mark-batch-paid';
import { listBatches, viewBatch } from './view-batches';

export function batchRoutes(routes: Routes): void {
  routes.write('POST /admin/payout-batches', { act: makeBatch, reply: (ctx, _input, id) => viewBatch(ctx, id) });
  routes.read('GET /admin/payout-batches', (ctx, { query }) => listBatches(ctx, query.cursor));
  routes.download('GET /admin/payout-batches/:id/file', (ctx, { params }) =>
    transact(ctx, (inside) => downloadBatch(inside, params.id)),
  );
  routes.write('POST /admin/payout-batches/:id/paid', {
    act: (ctx, { params, body }) => markBatchPaid(ctx, params.id, body),
    reply: (ctx, { params }) => viewBatch(ctx, params.id),
  });
}
