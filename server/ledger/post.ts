import { formatCoins } from '@vouch/contract/rules/coins';
import type { TransferReason } from '@vouch/contract/rules/transfers';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { defineWrite, runWrites, type Write } from '../platform/database/writes';
import { newId } from '../platform/ids';
import { conflict } from '../platform/refusal';
import type { ledgerAccounts } from './tables';

type Account = typeof ledgerAccounts.$inferSelect;

export interface Transfer {
  from: string;
  to: string;
  /** A transfer of 0 is left out. */
  coins: number;
  reason: TransferReason;
  /** The id of the Ask, cashout, payment or other source that the reason names. */
  refId: string;
}

export interface Posting {
  opens?: (Pick<Account, 'id' | 'kind'> & Partial<Pick<Account, 'ownerId' | 'purpose'>>)[];
  transfers: Transfer[];
  /** Each must be empty after the transfers, and takes no posting ever again. */
  ends?: { id: string; ending: NonNullable<Account['ending']> }[];
}

const NOT_ENOUGH_COINS = 'VC001';

const callPosting = defineWrite<Posting>(
  (posting, now) => sql`select ledger_post(${posting}, ${now})`,
  ({ code, detail = '' }) => {
    if (code !== NOT_ENOUGH_COINS) return undefined;
    const [availableCoins = 0, neededCoins = 0] = detail.split(' ').map(Number);
    return conflict(
      'not_enough_coins',
      `That needs ${formatCoins(neededCoins)}, and you have ${formatCoins(availableCoins)} available.`,
    );
  },
);

/**
 * The one way that coins move. Put all of a transaction's transfers in one posting, which then cannot deadlock, and
 * put it last, because its accounts stay locked until the commit. Refuses with `not_enough_coins` when a wallet is short.
 */
export function postingWrite({ opens, transfers, ends }: Posting): Write {
  const numbered = transfers.filter(({ coins }) => coins !== 0).map((transfer) => ({ id: newId(), ...transfer }));
  return callPosting({ opens, transfers: numbered, ends });
}

export async function post(ctx: Context, posting: Posting): Promise<void> {
  await runWrites(ctx, [postingWrite(posting)]);
}
