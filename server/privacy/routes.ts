import { checkCode, ownCodeUse, spendCode } from '../accounts/codes';
import { viewMe } from '../accounts/people';
import type { Routes } from '../platform/http/routes';
import type { PersonalData } from '../platform/personal-data';
import { notFound } from '../platform/refusal';
import { applyDeletions } from './apply-deletions';
import { exportData } from './export-data';
import { findDeletion } from './find-deletion';
import { downloadDeletions, listDeletions, viewDeletion } from './list-deletions';
import { previewDeletion } from './preview';
import { requestDeletion } from './request-deletion';
import { restoreAccount } from './restore-account';
import { settleOwed } from './settle-owed';

export function privacyRoutes(routes: Routes, parts: PersonalData[]): void {
  routes.download('GET /me/export', (ctx) => exportData(ctx, parts));
  routes.read('GET /me/deletion', (ctx) => previewDeletion(ctx, parts, ctx.user.id));
  routes.write('DELETE /me', {
    prepare: (ctx, { body }) => checkCode(ctx, ownCodeUse(ctx, 'delete'), body.code),
    async act(ctx, _input, checked) {
      await spendCode(ctx, checked);
      await requestDeletion(ctx, parts, ctx.user.id);
    },
    async reply(ctx) {
      const deletion = await findDeletion(ctx, ctx.user.id);
      // A replay of a request that was taken back since.
      if (!deletion) throw notFound('deletion request');
      return deletion;
    },
  });
  routes.write('POST /me/restore', {
    act: (ctx) => restoreAccount(ctx, parts),
    reply: (ctx) => viewMe(ctx, ctx.user.id),
  });

  routes.read('GET /admin/deletions', (ctx, { query }) => listDeletions(ctx, query));
  routes.download('GET /admin/deletions/file', downloadDeletions);
  routes.write('POST /admin/deletions', {
    act: async (ctx, { body }) => String(await applyDeletions(ctx, parts, body)),
    reply: async (_ctx, _input, count) => ({ appliedCount: Number(count) }),
  });
  routes.write('POST /admin/deletions/:id/settle', {
    act: (ctx, { params, body }) => settleOwed(ctx, parts, params.id, body),
    reply: (ctx, { params }) => viewDeletion(ctx, params.id),
  });
}
