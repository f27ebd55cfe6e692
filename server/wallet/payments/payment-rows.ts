import type { Served } from '@vouch/contract/api/call';
import type { Payment } from '@vouch/contract/api/payments';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { randomCharacters } from '../../platform/secrets';
import { type PaymentRow, payments } from '../tables';

/** No vowels, so that it spells nothing, and nothing that can be misread as another character. */
const REFERENCE_ALPHABET = '2346789BCDFGHJKMNPQRTWX';
const REFERENCE_CHARACTERS = 11;

/** Letters and digits alone, because banks drop or change anything else. */
export function newReference(): string {
  return `V${randomCharacters(REFERENCE_ALPHABET, REFERENCE_CHARACTERS)}`;
}

export function toPayment(ctx: Context, row: PaymentRow): Served<typeof Payment> {
  const isPending = row.state === 'pending';
  return {
    ...row,
    bankDetails: isPending && row.method === 'bank' ? (ctx.settings.BANK_TRANSFER_DETAILS ?? null) : null,
    checkoutUrl: isPending ? row.checkoutUrl : null,
  };
}

export async function lockPayment(ctx: Context, id: string): Promise<PaymentRow> {
  const [row] = await ctx.db.select().from(payments).where(eq(payments.id, id)).for('no key update');
  if (!row) throw notFound('payment');
  return row;
}

export async function viewPayment(ctx: UserContext, id: string): Promise<Served<typeof Payment>> {
  const [row] = await ctx.db
    .select()
    .from(payments)
    .where(and(eq(payments.id, id), eq(payments.userId, ctx.user.id)));
  if (!row) throw notFound('payment');
  return toPayment(ctx, row);
}

function isPendingFor(userId: string): SQL | undefined {
  return and(eq(payments.userId, userId), eq(payments.state, 'pending'));
}

/** Short, because a user can have only so many at once. */
export function listPending(ctx: Context, userId: string): Promise<PaymentRow[]> {
  return ctx.db.select().from(payments).where(isPendingFor(userId)).orderBy(desc(payments.id));
}
