import { countOf } from '@vouch/contract/rules/text';
import { DAY_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { and, count, eq, gt, inArray, isNotNull, or, sum } from 'drizzle-orm';
import { isFrozen } from '../accounts/freeze';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { exportRows, type PersonalData, type PreviewLines } from '../platform/personal-data';
import { viewBank } from './bank/bank-account';
import { startClosingPayout } from './cashouts/closing-payout';
import { cancelPending } from './payments/cancel-payments';
import { listPending } from './payments/payment-rows';
import { bankAccounts, cashouts, payments, payoutBatches, walletDevices, walletPins } from './tables';
import { viewSecurity } from './view-wallet';
import { worthOf } from './worth';

/** A bank can send a payout back for this long. */
const BOUNCE_SECONDS = 30 * DAY_SECONDS;

async function preview(ctx: Context, userId: string): Promise<PreviewLines> {
  const { hasPin, bank } = await viewSecurity(ctx, userId);
  const topUps = (await listPending(ctx, userId)).filter(({ orderId }) => !orderId).length;
  const own = eq(cashouts.userId, userId);
  const all = await ctx.db.$count(cashouts, own);
  const open = onlyRow(
    await ctx.db
      .select({ count: count(), coins: sum(cashouts.coins) })
      .from(cashouts)
      .where(and(own, inArray(cashouts.state, ['requested', 'approved']))),
  );
  const openWorth = worthOf(ctx, Number(open.coins));
  return [
    topUps > 0 && {
      fate: 'ends',
      title: countOf(topUps, 'unconfirmed top-up'),
      detail: 'Cancelled. Money that still arrives is credited to you.',
    },
    hasPin && { fate: 'erased', title: 'Your wallet PIN' },
    bank !== null && { fate: 'erased', title: `Your saved bank account, ending in ${bank.lastFour}` },
    open.count > 0 && {
      fate: 'kept',
      title: `${countOf(open.count, 'cashout')} under way`,
      detail: (await isFrozen(ctx, userId))
        ? `${openWorth} wait while your account is frozen. Ask support about them, with your receipt.`
        : `${openWorth} still go to your bank. If it returns them, they are owed to you.`,
    },
    all > 0 && {
      fate: 'kept',
      title: `The payee of ${countOf(all, 'cashout')}`,
      detail: 'The holder’s name and account number stay, encrypted, as a financial record.',
    },
  ];
}

async function windDown(ctx: Context, userId: string): Promise<void> {
  await cancelPending(ctx, eq(payments.userId, userId));
  await ctx.db.delete(walletDevices).where(eq(walletDevices.userId, userId));
}

async function erase(ctx: Context, userId: string): Promise<void> {
  await startClosingPayout(ctx, userId);
  for (const table of [bankAccounts, walletDevices, walletPins]) {
    await ctx.db.delete(table).where(eq(table.userId, userId));
  }
  // The operator's words and the gateway's page may both name the person.
  await ctx.db
    .update(cashouts)
    .set({ reason: null })
    .where(and(eq(cashouts.userId, userId), isNotNull(cashouts.reason)));
  await ctx.db
    .update(payments)
    .set({ checkoutUrl: null })
    .where(and(eq(payments.userId, userId), isNotNull(payments.checkoutUrl)));
}

async function mayCreditLater({ db, now }: Context, userId: string): Promise<boolean> {
  const isNewlyPaid = and(eq(cashouts.state, 'paid'), gt(cashouts.paidAt, secondsAfter(now, -BOUNCE_SECONDS)));
  const mayBounce = and(eq(cashouts.userId, userId), or(eq(cashouts.state, 'approved'), isNewlyPaid));
  const isStillAwaited = and(eq(payments.state, 'cancelled'), gt(payments.expiresAt, now));
  const mayArrive = and(eq(payments.userId, userId), or(eq(payments.state, 'mismatched'), isStillAwaited));
  return (await db.$count(cashouts, mayBounce)) + (await db.$count(payments, mayArrive)) > 0;
}

/** A token alone can fetch the export, so it shows no more of the account than the app does. */
async function* exportBank(ctx: Context, userId: string): AsyncIterable<object> {
  const bank = await viewBank(ctx, userId);
  if (bank) yield bank;
}

export const walletPersonalData: PersonalData = {
  erasedTables: [walletPins, walletDevices, bankAccounts],
  keptTables: [
    { table: payments, reason: 'Money received is a financial record.' },
    { table: cashouts, reason: 'Money paid out, and who it was paid to, is a financial record.' },
    { table: payoutBatches, reason: 'A batch names no person.' },
  ],
  preview,
  windDown,
  erase,
  mayCreditLater,
  exports: {
    'bank-account': exportBank,
    'biometric-devices': exportRows(walletDevices.userId, walletDevices.id, {
      name: walletDevices.name,
      createdAt: walletDevices.createdAt,
    }),
    payments: exportRows(payments.userId, payments.id, {
      id: payments.id,
      orderId: payments.orderId,
      method: payments.method,
      state: payments.state,
      coins: payments.coins,
      receivedCoins: payments.receivedCoins,
      reference: payments.reference,
      createdAt: payments.createdAt,
    }),
    cashouts: exportRows(cashouts.userId, cashouts.id, {
      id: cashouts.id,
      coins: cashouts.coins,
      state: cashouts.state,
      lastFour: cashouts.lastFour,
      reference: cashouts.reference,
      reason: cashouts.reason,
      createdAt: cashouts.createdAt,
      paidAt: cashouts.paidAt,
    }),
  },
};
