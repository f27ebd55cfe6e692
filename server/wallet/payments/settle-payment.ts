import { eq } from 'drizzle-orm';
import { logAdminActions } from '../../accounts/audit';
import { notify } from '../../activity/notify';
import { HOUSE } from '../../ledger/house-accounts';
import { post } from '../../ledger/post';
import type { Context, UserContext } from '../../platform/context';
import { conflict, forbidden } from '../../platform/refusal';
import { type PaymentRow, payments } from '../tables';
import { worthOf } from '../worth';
import { lockPayment } from './payment-rows';

/** A declined or cancelled payment is not settled: money can still arrive for it. */
export function isSettled({ state }: PaymentRow): boolean {
  return state === 'paid' || state === 'reversed';
}

export async function markPaid(ctx: Context, id: string, receivedCoins: number): Promise<void> {
  await ctx.db.update(payments).set({ state: 'paid', receivedCoins, paidAt: ctx.now }).where(eq(payments.id, id));
}

/** Turns money received into coins. The caller holds the payment's lock. */
export async function creditPayment(ctx: Context, { id, userId, orderId }: PaymentRow, coins: number): Promise<void> {
  await markPaid(ctx, id, coins);
  const added = worthOf(ctx, coins);
  const text = orderId
    ? `Your card payment could not go to your order, so it was added to your wallet: ${added}.`
    : `Your top-up arrived: ${added}.`;
  await notify(ctx, [{ userId, text, subjectType: 'payment', subjectId: id }]);
  await post(ctx, { transfers: [{ from: HOUSE.received, to: userId, coins, reason: 'topUp', refId: id }] });
}

/** The operator has seen this much arrive at their bank, which may not be what the user said they would send. */
export async function confirmPayment(ctx: UserContext, id: string, receivedCoins: number): Promise<void> {
  const payment = await lockPayment(ctx, id);
  if (payment.userId === ctx.user.id) throw forbidden('own_payment', 'Another admin has to confirm your own top-up.');
  if (isSettled(payment)) throw conflict('wrong_payment_state', 'That payment was already confirmed.');
  if (payment.method !== 'bank' && payment.state !== 'mismatched')
    throw conflict('not_a_transfer', 'Only the gateway can confirm a card payment.');
  await creditPayment(ctx, payment, receivedCoins);
  const reason = `Received ${worthOf(ctx, receivedCoins)} with the reference ${payment.reference}`;
  await logAdminActions(ctx, [{ action: 'Confirmed a top-up', userId: payment.userId, targetId: id, reason }]);
}

/** The operator has given a mismatched charge back at their processor, or found that there was none. */
export async function dismissCharge(ctx: UserContext, id: string, reason: string): Promise<void> {
  const { state, userId } = await lockPayment(ctx, id);
  if (state !== 'mismatched') throw conflict('wrong_payment_state', 'That payment is not waiting to be checked.');
  await ctx.db.update(payments).set({ state: 'cancelled' }).where(eq(payments.id, id));
  const text = `We checked your card payment, and added no coins for it: ${reason}`;
  await notify(ctx, [{ userId, text, subjectType: 'payment', subjectId: id, messageSubject: 'Your card payment' }]);
  await logAdminActions(ctx, [{ action: 'Dismissed a card charge', userId, targetId: id, reason }]);
}
