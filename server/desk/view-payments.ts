import type { InputOf } from '@vouch/contract/api';
import type { Served } from '@vouch/contract/api/call';
import type { DeskPayment } from '@vouch/contract/api/desk';
import { id as anId } from '@vouch/contract/api/fields';
import { PAYMENT_METHODS, type PaymentMethod } from '@vouch/contract/rules/wallet';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import { HOUSE } from '../ledger/house-accounts';
import { ledgerTransfers } from '../ledger/tables';
import type { Context } from '../platform/context';
import { isAnyOf, onlyRow } from '../platform/database/queries';
import { type Page, PAGE_FETCH, pagingOf, toPage } from '../platform/paging';
import { toPayment } from '../wallet/payments/payment-rows';
import { type PaymentRow, payments } from '../wallet/tables';

type ShownPayment = Served<typeof DeskPayment>;

async function showPayments(ctx: Context, rows: PaymentRow[]): Promise<ShownPayment[]> {
  const person = await loadPeople(
    ctx,
    rows.map(({ userId }) => userId),
  );
  const reversedIds = rows.filter(({ state }) => state === 'reversed').map(({ id }) => id);
  const losses = await ctx.db
    .select()
    .from(ledgerTransfers)
    .where(and(eq(ledgerTransfers.fromId, HOUSE.losses), isAnyOf(ledgerTransfers.refId, reversedIds)));
  return rows.map((row) => ({
    ...toPayment(ctx, row),
    user: person(row.userId),
    lostCoins: losses.find(({ refId }) => refId === row.id)?.coins ?? 0,
  }));
}

/** Operators paste a whole line of a statement, in which the bank may have split the reference or run words into it. */
function isNamedIn(typed: string): SQL {
  const id = anId.safeParse(typed).data;
  if (id) return eq(payments.id, id);
  const letters = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
  const candidates = [...letters.matchAll(/(?=(V.{11}))/g)].map(([, reference = '']) => reference);
  return isAnyOf(payments.reference, candidates);
}

export async function listPayments(
  ctx: Context,
  { q, state, method, userId, cursor }: InputOf<'GET /admin/payments'>['query'],
): Promise<Page<ShownPayment>> {
  const { isPastCursor, order } = pagingOf(payments.id, cursor, state === 'pending');
  const firstOf = (wanted?: PaymentMethod): SQL => {
    const filters = and(
      state && eq(payments.state, state),
      wanted && eq(payments.method, wanted),
      userId ? eq(payments.userId, userId) : undefined,
      isPastCursor,
    );
    return sql`${ctx.db.select({ id: payments.id }).from(payments).where(filters).orderBy(order).limit(PAGE_FETCH)}`;
  };
  // The index orders a state's payments within each method, so each method gives its own first rows.
  const firsts = state && !method ? PAYMENT_METHODS.map(firstOf) : [firstOf(method)];
  const rows = await ctx.db
    .select()
    .from(payments)
    .where(q ? isNamedIn(q) : sql`${payments.id} = any(array(${sql.join(firsts, sql` union all `)}))`)
    .orderBy(order)
    .limit(PAGE_FETCH);
  const { items, nextCursor } = toPage(rows);
  return { items: await showPayments(ctx, items), nextCursor: q ? null : nextCursor };
}

export async function viewDeskPayment(ctx: Context, { params }: { params: { id: string } }): Promise<ShownPayment> {
  return onlyRow(await showPayments(ctx, await ctx.db.select().from(payments).where(eq(payments.id, params.id))));
}
