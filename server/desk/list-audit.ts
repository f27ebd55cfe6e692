import type { InputOf, OutputOf } from '@vouch/contract/api';
import { and, desc, eq } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import { adminActions } from '../accounts/tables';
import type { Context } from '../platform/context';
import { olderThan, PAGE_FETCH, toPage } from '../platform/paging';

export async function listAudit(
  ctx: Context,
  { userId, cursor }: InputOf<'GET /admin/audit'>['query'],
): Promise<OutputOf<'GET /admin/audit'>> {
  const rows = await ctx.db
    .select()
    .from(adminActions)
    .where(and(userId ? eq(adminActions.userId, userId) : undefined, olderThan(adminActions.id, cursor)))
    .orderBy(desc(adminActions.id))
    .limit(PAGE_FETCH);
  const person = await loadPeople(
    ctx,
    rows.flatMap((row) => [row.adminId, row.userId]),
  );
  return toPage(
    rows.map((row) => ({ ...row, admin: person(row.adminId), user: row.userId ? person(row.userId) : null })),
  );
}
