import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow, preparedSql } from '../platform/database/queries';
import { post } from './post';
import { ledgerAccounts } from './tables';

export interface Holdings {
  balance: number;
  available: number;
  pending: number;
  escrow: number;
}

export async function openWallet(ctx: Context, userId: string): Promise<void> {
  await post(ctx, { opens: [{ id: userId, kind: 'wallet' }], transfers: [] });
}

const selectHoldings = preparedSql<Omit<Holdings, 'balance'>>(sql`
  select (select balance from ledger_accounts where id = ${sql.placeholder('userId')}) as available,
    coalesce(sum(balance) filter (where kind = 'hold'), 0) as pending,
    coalesce(sum(balance) filter (where kind = 'escrow'), 0) as escrow
  from ledger_accounts where owner_id = ${sql.placeholder('userId')} and ending is null`);

export async function readHoldings(ctx: Context, userId: string): Promise<Holdings> {
  const holdings = onlyRow(await selectHoldings(ctx, { userId }));
  return { ...holdings, balance: holdings.available + holdings.pending };
}

/** An account's coins, which then stay as they are until the transaction ends. For "take all that is there". */
export async function lockBalance(ctx: Context, accountId: string): Promise<number> {
  const rows = await ctx.db
    .select({ balance: ledgerAccounts.balance })
    .from(ledgerAccounts)
    .where(eq(ledgerAccounts.id, accountId))
    .for('no key update');
  return onlyRow(rows).balance;
}

/** From here on, whatever is in this wallet, or reaches it later, counts as owed. */
export async function markWalletOwed(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(ledgerAccounts)
    .set({ kind: 'owed' })
    .where(and(eq(ledgerAccounts.id, userId), eq(ledgerAccounts.kind, 'wallet')));
}
