import type { BankDetails } from '@vouch/contract/rules/bank';
import { eq } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { lockBalance } from '../../ledger/wallets';
import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/queries';
import { findBank } from '../bank/bank-account';
import { sealPayee } from '../bank/payee';
import { openCashout } from './open-cashout';

/**
 * Queues what is left in a deleted user's wallet, of any size, for `claimedTo` or else their linked account. Gives the
 * cashout's id, or nothing when there are no coins, no account to pay, or a freeze: the coins then stay owed.
 */
export async function startClosingPayout(
  ctx: Context,
  userId: string,
  claimedTo?: BankDetails,
): Promise<string | undefined> {
  const { frozenReason } = onlyRow(await ctx.db.select().from(users).where(eq(users.id, userId)));
  const payee = claimedTo ? sealPayee(ctx, claimedTo) : await findBank(ctx, userId);
  const coins = await lockBalance(ctx, userId);
  if (coins <= 0 || !payee || frozenReason !== null) return undefined;
  return (await openCashout(ctx, { userId, coins, isClosing: true }, payee)).id;
}
