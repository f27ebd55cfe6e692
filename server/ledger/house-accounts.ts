import type { Context } from '../platform/context';
import { ledgerAccounts } from './tables';

/** The operator's own accounts. */
export const HOUSE = {
  /** Coins come from here against money received. */
  received: '00000000-0000-0000-0000-000000000001',
  /** Coins go here when a payment is taken back. */
  reversed: '00000000-0000-0000-0000-000000000002',
  /** Coins go here as money paid to a bank. */
  paidOut: '00000000-0000-0000-0000-000000000003',
  /** Makes up what a reversal could not take from a wallet. */
  losses: '00000000-0000-0000-0000-000000000004',
  payable: '00000000-0000-0000-0000-000000000005',
  pool: '00000000-0000-0000-0000-000000000006',
} as const;

export async function openHouseAccounts(ctx: Context): Promise<void> {
  const accounts = Object.entries(HOUSE).map(([name, id]): typeof ledgerAccounts.$inferInsert => ({
    id,
    kind: name === 'payable' || name === 'pool' ? name : 'outside',
  }));
  await ctx.db.insert(ledgerAccounts).values(accounts).onConflictDoNothing();
}
