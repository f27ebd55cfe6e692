import { formatCurrencyUnits, formatMoney } from '@vouch/contract/rules/coins';
import { eq } from 'drizzle-orm';
import { notify } from '../../activity/notify';
import { type Context, contextOf } from '../../platform/context';
import { transact } from '../../platform/database/transact';
import { done, type Routes } from '../../platform/http/routes';
import { addSignedTarget, readSigned } from '../../platform/http/signed-targets';
import { invalid, notFound } from '../../platform/refusal';
import { type PaymentRow, payments } from '../tables';
import type { CardOrders } from './card-orders';
import { CALLBACK_PATH, cardHookOf, CardResult } from './gateway';
import { lockPayment } from './payment-rows';
import { creditPayment, isSettled, markPaid } from './settle-payment';

async function decline(ctx: Context, { id, userId, coins, state }: PaymentRow): Promise<void> {
  if (state !== 'pending') return;
  await ctx.db.update(payments).set({ state: 'declined' }).where(eq(payments.id, id));
  const text = `Your card payment of ${formatMoney(coins, ctx.settings.CURRENCY)} was declined.`;
  await notify(ctx, [{ userId, text, subjectType: 'payment', subjectId: id }]);
}

/** A card was charged, so the money must not be forgotten, but a faulty adapter must not mint coins either. */
async function setAside(ctx: Context, payment: PaymentRow, { amountCents, currency }: CardResult): Promise<void> {
  if (payment.reportedCharge !== null) return;
  const { id, userId } = payment;
  const reportedCharge = `${formatCurrencyUnits(amountCents)} ${currency}`;
  await ctx.db.update(payments).set({ state: 'mismatched', reportedCharge }).where(eq(payments.id, id));
  const text =
    'Your card was charged another amount than we asked for. We are checking it, and will credit or refund it.';
  await notify(ctx, [{ userId, text, subjectType: 'payment', subjectId: id }]);
  ctx.log.warn({ paymentId: id, reportedCharge }, 'A card charge is not what was asked for, and waits in Admin');
}

/** Success is final and counts once, so results may come twice, late or in any order. */
async function applyResult(ctx: Context, orders: CardOrders, result: CardResult): Promise<void> {
  const payment = await lockPayment(ctx, result.paymentId);
  const { id, method, coins, orderId } = payment;
  if (method !== 'card') throw notFound('payment');
  if (result.type === 'payment.failed') return decline(ctx, payment);
  if (isSettled(payment)) return;
  if (result.amountCents !== coins || result.currency !== ctx.settings.CURRENCY) return setAside(ctx, payment, result);
  const isTaken = orderId !== null && (await orders.takePayment(ctx, orderId, coins));
  await (isTaken ? markPaid(ctx, id, coins) : creditPayment(ctx, payment, coins));
}

export function addCardCallback(routes: Routes, orders: CardOrders): void {
  addSignedTarget(routes, CALLBACK_PATH, async (request) => {
    const hook = cardHookOf(routes.services);
    if (!hook) throw notFound('address');
    const { data } = CardResult.safeParse(readSigned(hook.secret, request));
    if (!data) throw invalid('bad_callback', 'A callback has a type, a paymentId, an amountCents and a currency.');
    await transact(contextOf(routes.services), (ctx) => applyResult(ctx, orders, data));
    return done();
  });
}
