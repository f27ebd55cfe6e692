import { and, eq, lte, type SQL } from 'drizzle-orm';
import { notify } from '../../activity/notify';
import type { Context, UserContext } from '../../platform/context';
import { isPickedBy } from '../../platform/database/queries';
import { transact } from '../../platform/database/transact';
import { conflict, notFound } from '../../platform/refusal';
import { type Sweep, SWEEP_BATCH_ROWS } from '../../platform/sweeps';
import { type PaymentRow, payments } from '../tables';
import { worthOf } from '../worth';
import { lockPayment } from './payment-rows';
import { isSettled } from './settle-payment';

/** Stops waiting for those that are pending. Money that still arrives is credited. */
export async function cancelPending(ctx: Context, chosen: SQL): Promise<PaymentRow[]> {
  return ctx.db
    .update(payments)
    .set({ state: 'cancelled' })
    .where(and(chosen, eq(payments.state, 'pending')))
    .returning();
}

export async function cancelOwnPayment(ctx: UserContext, id: string): Promise<void> {
  const payment = await lockPayment(ctx, id);
  if (payment.userId !== ctx.user.id) throw notFound('payment');
  if (isSettled(payment) || payment.state === 'mismatched')
    throw conflict('wrong_payment_state', 'That payment has already arrived.');
  await cancelPending(ctx, eq(payments.id, id));
}

export const expirePayments: Sweep = {
  name: 'expire payments',
  run: (outside) =>
    transact(outside, async (ctx) => {
      const due = ctx.db
        .select({ id: payments.id })
        .from(payments)
        .where(and(eq(payments.state, 'pending'), lte(payments.expiresAt, ctx.now)))
        .limit(SWEEP_BATCH_ROWS)
        .for('no key update', { skipLocked: true });
      const expired = await cancelPending(ctx, isPickedBy(payments.id, due));
      await notify(
        ctx,
        expired
          .filter(({ orderId }) => !orderId)
          .map(({ id, userId, coins }) => ({
            userId,
            text: `No money arrived for your top-up of ${worthOf(ctx, coins)}, so it was cancelled.`,
            subjectType: 'payment',
            subjectId: id,
          })),
      );
      return expired.length;
    }),
};
