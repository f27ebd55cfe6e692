import type { InputOf, OutputOf } from '@vouch/contract/api';
import type { QueuedCashout } from '@vouch/contract/api/desk-payouts';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { loadPeople } from '../../accounts/people';
import type { Context } from '../../platform/context';
import { pagingOf, toPage } from '../../platform/paging';
import { unsealPayee } from '../../wallet/bank/payee';
import { toCashout } from '../../wallet/cashouts/view-cashouts';
import { cashouts } from '../../wallet/tables';
import { assessCashouts } from './assess-cashouts';
import { hasFrozenOwner } from './frozen-owner';

const QUEUE_PAGE_SIZE = 50;

const earlier = sql<QueuedCashout['earlier']>`(
  select json_build_object(
    'paidCount', count(*) filter (where past.state = 'paid'),
    'paidCoins', coalesce(sum(past.coins) filter (where past.state = 'paid'), 0),
    'bouncedCount', count(*) filter (where past.rejection = 'bounced'))
  from cashouts as past where past.user_id = cashouts.user_id and past.id < cashouts.id)`;

export async function listQueue(
  ctx: Context,
  { state, userId, batchId, cursor }: InputOf<'GET /admin/cashouts'>['query'],
): Promise<OutputOf<'GET /admin/cashouts'>> {
  const { isPastCursor, order } = pagingOf(cashouts.id, cursor, state !== 'paid' && state !== 'rejected');
  const rows = await ctx.db
    .select({ ...getTableColumns(cashouts), isFrozen: hasFrozenOwner, earlier })
    .from(cashouts)
    .where(
      and(
        state ? eq(cashouts.state, state) : undefined,
        userId ? eq(cashouts.userId, userId) : undefined,
        batchId ? eq(cashouts.batchId, batchId) : undefined,
        isPastCursor,
      ),
    )
    .orderBy(order)
    .limit(QUEUE_PAGE_SIZE + 1);
  const { items, nextCursor } = toPage(rows, QUEUE_PAGE_SIZE);
  const person = await loadPeople(
    ctx,
    items.map((row) => row.userId),
  );
  const unpaid = items.filter((row) => row.state === 'requested' || row.state === 'approved');
  const assessment = await assessCashouts(
    ctx,
    unpaid.map((row) => row.id),
  );
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      ...toCashout(ctx, row),
      ...assessment(row.id),
      user: person(row.userId),
      userCreatedAt: person(row.userId).createdAt,
      holderName: unsealPayee(ctx, row).holderName,
    })),
  };
}
