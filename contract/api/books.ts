import { z } from 'zod';
import type { Calls, Received } from './call';

/** received − reversed − paid out + losses = balances + escrows + approved + owed. */
export const Books = z.object({
  balanced: z.boolean(),
  receivedCoins: z.number(),
  reversedCoins: z.number(),
  paidOutCoins: z.number(),
  lossCoins: z.number(),
  /** Users' balances, pending coins included. */
  balanceCoins: z.number(),
  /** Asks, paid orders, budgets and the creator pool. */
  escrowCoins: z.number(),
  /** Cashouts that are approved and not yet paid. */
  approvedCoins: z.number(),
  /** Left by accounts that are erased. */
  owedCoins: z.number(),
  problems: z.array(z.object({ accountId: z.string(), message: z.string() })),
});
export type Books = Received<typeof Books>;

export const bookCalls = {
  'GET /admin/books': {
    summary: 'Recompute the ledger from its entries and check every escrow',
    access: 'admin',
    reply: Books,
  },
} satisfies Calls;
