import type { BankDetails } from '@vouch/contract/rules/bank';
import { ERASURE_WAIT_DAYS } from '@vouch/contract/rules/privacy';
import { and, eq, gte, sql, sum } from 'drizzle-orm';
import { isFrozen } from '../../accounts/freeze';
import { users } from '../../accounts/tables';
import { lockBalance } from '../../ledger/wallets';
import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/queries';
import { findBank } from '../bank/bank-account';
import { sealPayee } from '../bank/payee';
import { cashouts } from '../tables';
import { openCashout } from './open-cashout';

/** What the bank sent back after the deletion request is owed, and is not sent to that bank again unasked. */
async function countBouncedSinceRequest(ctx: Context, userId: string): Promise<number> {
  const requestedAt = sql`${users.purgeAt} - make_interval(hours => ${ERASURE_WAIT_DAYS * 24})`;
  const rows = await ctx.db
    .select({ coins: sum(cashouts.coins) })
    .from(cashouts)
    .innerJoin(users, eq(users.id, cashouts.userId))
    .where(and(eq(cashouts.userId, userId), eq(cashouts.rejection, 'bounced'), gte(cashouts.rejectedAt, requestedAt)));
  return Number(onlyRow(rows).coins);
}

/**
 * Queues what is left in a deleted user's wallet, of any size, for `claimedTo` or else their linked account. Gives the
 * cashout's id, or nothing when there are no coins, no account to pay, or a freeze: the coins then stay owed.
 */
export async function startClosingPayout(
  ctx: Context,
  userId: string,
  claimedTo?: BankDetails,
): Promise<string | undefined> {
  const payee = claimedTo ? sealPayee(ctx, claimedTo) : await findBank(ctx, userId);
  if (!payee || (await isFrozen(ctx, userId))) return undefined;
  const coins = (await lockBalance(ctx, userId)) - (claimedTo ? 0 : await countBouncedSinceRequest(ctx, userId));
  return coins > 0 ? (await openCashout(ctx, { userId, coins, isClosing: true }, payee)).id : undefined;
}
