import type { BodyOf } from '@vouch/contract/api';
import { secondsAfter } from '@vouch/contract/rules/time';
import { PAYMENT_LIMITS } from '@vouch/contract/rules/wallet';
import type { UserContext } from '../../platform/context';
import { takeTurn } from '../../platform/database/queries';
import { transact } from '../../platform/database/transact';
import { newId } from '../../platform/ids';
import { conflict } from '../../platform/refusal';
import { type PaymentRow, payments } from '../tables';
import type { CardOrders } from './card-orders';
import { openCheckout } from './gateway';
import { listPending, newReference } from './payment-rows';

type PaymentDraft = Pick<PaymentRow, 'id' | 'method' | 'coins' | 'orderId' | 'expiresAt' | 'checkoutUrl'>;

/** An order has one checkout page at a time, so that paying again cannot charge twice. Refuses when too many wait. */
async function findReusable(ctx: UserContext, orderId: string | null): Promise<PaymentRow | undefined> {
  const pending = await listPending(ctx, ctx.user.id);
  const reusable = orderId ? pending.find((payment) => payment.orderId === orderId) : undefined;
  if (reusable || pending.length < PAYMENT_LIMITS.pendingAtOnce) return reusable;
  throw conflict('too_many_payments', `You have ${pending.length} payments waiting. Finish or cancel one first.`);
}

/** Calls the gateway, so it runs before the transaction. */
export async function draftPayment(
  ctx: UserContext,
  orders: CardOrders,
  { method, coins, orderId }: BodyOf<'POST /payments'>,
): Promise<PaymentDraft> {
  if (method === 'bank' && !ctx.settings.BANK_TRANSFER_DETAILS) {
    throw conflict('method_not_offered', 'Bank transfers are not offered here.', 'method');
  }
  const draft = {
    id: newId(),
    method,
    coins: orderId ? await transact(ctx, (inside) => orders.dueCents(inside, orderId)) : Number(coins),
    orderId: orderId ?? null,
    expiresAt: secondsAfter(ctx.now, PAYMENT_LIMITS.waitSeconds[method]),
  };
  const reusable = await findReusable(ctx, draft.orderId);
  return reusable ?? { ...draft, checkoutUrl: method === 'card' ? await openCheckout(ctx, draft) : null };
}

export async function startPayment(ctx: UserContext, draft: PaymentDraft): Promise<string> {
  await takeTurn(ctx, `payments of ${ctx.user.id}`);
  const reusable = await findReusable(ctx, draft.orderId);
  if (reusable) return reusable.id;
  await ctx.db
    .insert(payments)
    .values({ ...draft, userId: ctx.user.id, reference: newReference(), createdAt: ctx.now })
    .onConflictDoNothing({ target: payments.id });
  return draft.id;
}
