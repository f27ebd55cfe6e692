import type { BankDetails } from '@vouch/contract/rules/bank';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { ledgerAccounts } from '../ledger/tables';
import type { Context } from '../platform/context';
import { startClosingPayout } from '../wallet/cashouts/closing-payout';
import { contactHashOf } from './contact-hashes';
import { deletions } from './tables';

export interface Owed {
  userId: string;
  receipt: string;
  coins: number;
  isFrozen: boolean;
}

/** One contact can have left several times. */
const MAX_ACCOUNTS_CLAIMED = 20;

export function findOwed(ctx: Context, contact: string): Promise<Owed[]> {
  return ctx.db
    .select({
      userId: deletions.userId,
      receipt: deletions.receipt,
      coins: ledgerAccounts.balance,
      isFrozen: isNotNull(users.frozenReason).mapWith(Boolean),
    })
    .from(deletions)
    .innerJoin(users, eq(users.id, deletions.userId))
    .innerJoin(ledgerAccounts, eq(ledgerAccounts.id, deletions.userId))
    .where(and(eq(deletions.contactHash, contactHashOf(ctx, contact)), gt(ledgerAccounts.balance, 0)))
    .orderBy(deletions.userId)
    .limit(MAX_ACCOUNTS_CLAIMED);
}

/** For a contact that a code has proven. Each debt becomes a closing payout in the operator's queue. Gives their coins. */
export async function claimOwed(ctx: Context, contact: string, payee: BankDetails): Promise<number> {
  let claimedCoins = 0;
  for (const { userId, coins } of await findOwed(ctx, contact)) {
    if (await startClosingPayout(ctx, userId, payee)) claimedCoins += coins;
  }
  return claimedCoins;
}
