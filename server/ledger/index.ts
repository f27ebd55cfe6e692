import type { Context } from '../platform/context';
import { readDeployment } from '../platform/deployment';
import type { Feature } from '../platform/feature';
import { OperatorError } from '../platform/operator-error';
import { deployment } from '../platform/tables';
import { listCoinTxns } from './coin-txns';
import { openHouseAccounts } from './house-accounts';
import { ledgerAccounts, ledgerTransfers } from './tables';

const EXPORT_PAGE_SIZE = 500;

async function fixCurrency(ctx: Context): Promise<void> {
  const { currency } = await readDeployment(ctx);
  if (currency === ctx.settings.CURRENCY) return;
  const [anyTransfer] = await ctx.db.select({ id: ledgerTransfers.id }).from(ledgerTransfers).limit(1);
  if (anyTransfer)
    throw new OperatorError(`The ledger is kept in ${currency}, so CURRENCY cannot become ${ctx.settings.CURRENCY}.`);
  await ctx.db.update(deployment).set({ currency: ctx.settings.CURRENCY });
}

async function* exportTransactions(ctx: Context, userId: string): AsyncIterable<object> {
  let cursor: string | undefined;
  do {
    const page = await listCoinTxns(ctx, userId, cursor, EXPORT_PAGE_SIZE);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export const ledger: Feature = {
  name: 'ledger',
  async setUp(ctx) {
    await openHouseAccounts(ctx);
    await fixCurrency(ctx);
  },
  personalData: {
    erasedTables: [],
    keptTables: [
      { table: ledgerAccounts, reason: 'Balances are financial records.' },
      { table: ledgerTransfers, reason: 'Ledger entries are financial records.' },
    ],
    exports: { transactions: exportTransactions },
  },
};
