import { done, type Routes } from '../platform/http/routes';
import { decideReport } from './decide-report';
import { fileReport } from './file-report';
import { listReports } from './list-reports';
import type { Targets } from './targets';

export function moderationRoutes(routes: Routes, targets: Targets): void {
  routes.write('POST /reports', {
    act: (ctx, { body }) => fileReport(ctx, targets, body),
    // Not read back: a replay must not show what became of the report.
    reply: async (ctx, { body }, id) => ({ ...body, id, reporterId: ctx.user.id, state: 'open' as const }),
  });
  routes.read('GET /admin/reports', (ctx, { query }) => listReports(ctx, targets, query));
  routes.write('POST /admin/reports/:id/decide', {
    act: (ctx, { params, body }) => decideReport(ctx, targets, params.id, body),
    reply: done,
  });
}
