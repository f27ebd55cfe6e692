import { done, type Routes } from '../../platform/http/routes';
import { moveCashouts } from '../../wallet/cashouts/move-cashouts';
import { recordAlreadyPaid, recordMissingPayout } from './after-restore';
import { approveCashouts, viewDecided } from './decide-cashouts';
import { listQueue } from './list-queue';
import { listUnflagged } from './list-unflagged';
import { resumePayouts } from './resume-payouts';

export function queueRoutes(routes: Routes): void {
  routes.read('GET /admin/cashouts', (ctx, { query }) => listQueue(ctx, query));
  routes.read('GET /admin/cashouts/unflagged', listUnflagged);
  routes.write('POST /admin/cashouts/approve', {
    act: (ctx, { body }) => approveCashouts(ctx, body.ids),
    reply: viewDecided,
  });
  routes.write('POST /admin/cashouts/reject', {
    act: async (ctx, { body }) => void (await moveCashouts(ctx, 'reject', body.ids, { reason: body.reason })),
    reply: viewDecided,
  });
  routes.write('POST /admin/cashouts/paid', {
    act: async (ctx, { body }) => void (await moveCashouts(ctx, 'pay', body.ids, { reference: body.reference })),
    reply: viewDecided,
  });
  routes.write('POST /admin/cashouts/bounced', {
    act: async (ctx, { body }) => void (await moveCashouts(ctx, 'bounce', body.ids, { reason: body.reason })),
    reply: viewDecided,
  });
  routes.write('POST /admin/cashouts/already-paid', {
    act: (ctx, { body }) => recordAlreadyPaid(ctx, body.ids, body.reference),
    reply: viewDecided,
  });
  routes.write('POST /admin/users/:id/missing-payouts', {
    act: (ctx, { params, body }) => recordMissingPayout(ctx, params.id, body),
    reply: done,
  });
  routes.write('POST /admin/payouts/resume', { act: resumePayouts, reply: done });
}
