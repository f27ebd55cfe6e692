import { post } from '../../ledger/post';
import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/queries';
import { newId } from '../../platform/ids';
import type { StoredPayee } from '../bank/payee';
import { type CashoutRow, cashouts } from '../tables';

/** Puts the coins on hold, and the cashout in the operator's queue. */
export async function openCashout(
  ctx: Context,
  cashout: Pick<CashoutRow, 'userId' | 'coins' | 'isClosing'>,
  { sealedPayee, lastFour, accountHash }: StoredPayee,
): Promise<CashoutRow> {
  const id = newId();
  const { userId, coins } = cashout;
  await post(ctx, {
    opens: [{ id, kind: 'hold', ownerId: userId, purpose: 'cashout' }],
    transfers: [{ from: userId, to: id, coins, reason: 'cashoutHold', refId: id }],
  });
  const values = { ...cashout, id, sealedPayee, lastFour, accountHash, createdAt: ctx.now };
  return onlyRow(await ctx.db.insert(cashouts).values(values).returning());
}
