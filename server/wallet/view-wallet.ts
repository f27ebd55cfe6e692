import type { Served } from '@vouch/contract/api/call';
import type { Wallet, WalletSecurity } from '@vouch/contract/api/wallet';
import { desc, eq } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import { listCoinTxns } from '../ledger/coin-txns';
import { readHoldings } from '../ledger/wallets';
import type { Context } from '../platform/context';
import { viewBank } from './bank/bank-account';
import { walletDevices, walletPins } from './tables';

export async function viewWallet(ctx: Context, userId: string, cursor?: string): Promise<Served<typeof Wallet>> {
  const holdings = await readHoldings(ctx, userId);
  const { items, nextCursor } = await listCoinTxns(ctx, userId, cursor);
  const person = await loadPeople(
    ctx,
    items.map(({ source, refId }) => (source === 'user' ? refId : null)),
  );
  const transactions = items.map((txn) => ({ ...txn, person: txn.source === 'user' ? person(txn.refId) : null }));
  return { ...holdings, transactions, nextCursor };
}

export async function viewSecurity(ctx: Context, userId: string): Promise<Served<typeof WalletSecurity>> {
  const [pin] = await ctx.db.select().from(walletPins).where(eq(walletPins.userId, userId));
  const devices = await ctx.db
    .select({ id: walletDevices.id, name: walletDevices.name, createdAt: walletDevices.createdAt })
    .from(walletDevices)
    .where(eq(walletDevices.userId, userId))
    .orderBy(desc(walletDevices.id));
  const pausedUntil = pin?.pausedUntil && pin.pausedUntil > ctx.now ? pin.pausedUntil : null;
  return { hasPin: pin !== undefined, pausedUntil, bank: await viewBank(ctx, userId), devices };
}
