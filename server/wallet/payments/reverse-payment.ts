import { eq } from 'drizzle-orm';
import { logAdminActions } from '../../accounts/audit';
import { freezeUser } from '../../accounts/freeze';
import { notify } from '../../activity/notify';
import { HOUSE } from '../../ledger/house-accounts';
import { post } from '../../ledger/post';
import { lockBalance } from '../../ledger/wallets';
import type { UserContext } from '../../platform/context';
import { conflict } from '../../platform/refusal';
import { payments } from '../tables';
import { worthOf } from '../worth';
import { lockPayment } from './payment-rows';

/** The money was taken back. Takes what is available, books the rest as a loss, and freezes the account. */
export async function reversePayment(
  ctx: UserContext,
  id: string,
  reason: string,
): Promise<{ takenCoins: number; lostCoins: number }> {
  const { state, userId, receivedCoins } = await lockPayment(ctx, id);
  if (state === 'reversed') throw conflict('wrong_payment_state', 'That payment was already reversed.');
  if (receivedCoins === null) throw conflict('wrong_payment_state', 'No money has arrived for that payment.');
  await freezeUser(ctx, userId, `A payment was reversed: ${reason}`);

  const takenCoins = Math.min(receivedCoins, await lockBalance(ctx, userId));
  const lostCoins = receivedCoins - takenCoins;
  const reversal = { to: HOUSE.reversed, reason: 'paymentReversed', refId: id } as const;
  await post(ctx, {
    transfers: [
      { ...reversal, from: userId, coins: takenCoins },
      { ...reversal, from: HOUSE.losses, coins: lostCoins },
    ],
  });
  await ctx.db.update(payments).set({ state: 'reversed', reversedAt: ctx.now }).where(eq(payments.id, id));

  const text = `Your payment for ${worthOf(ctx, receivedCoins)} was reversed. We took back ${worthOf(ctx, takenCoins)} and froze your account.`;
  await notify(ctx, [
    { userId, text, subjectType: 'payment', subjectId: id, messageSubject: 'A payment was reversed' },
  ]);
  await logAdminActions(ctx, [{ action: 'Reversed a payment', userId, targetId: id, reason }]);
  return { takenCoins, lostCoins };
}
