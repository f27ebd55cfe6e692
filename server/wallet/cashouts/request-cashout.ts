import { parseSixDigits } from '@vouch/contract/rules/accounts';
import { CASHOUT_LIMITS, findCashoutProblem } from '@vouch/contract/rules/cashouts';
import { secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, gt, ne, sum } from 'drizzle-orm';
import { notify } from '../../activity/notify';
import { lockBalance } from '../../ledger/wallets';
import type { UserContext } from '../../platform/context';
import { onlyRow } from '../../platform/database/queries';
import { conflict, invalid } from '../../platform/refusal';
import { findBank } from '../bank/bank-account';
import { checkConfirmation, type Confirmation, type Proof, requireConfirmation } from '../pin/confirmation';
import { cashouts } from '../tables';
import { cashoutNotice } from './notices';
import { openCashout } from './open-cashout';

export async function countLeftToday(ctx: UserContext): Promise<number> {
  const windowStart = secondsAfter(ctx.now, -CASHOUT_LIMITS.windowSeconds);
  const rows = await ctx.db
    .select({ coins: sum(cashouts.coins) })
    .from(cashouts)
    .where(and(eq(cashouts.userId, ctx.user.id), gt(cashouts.createdAt, windowStart), ne(cashouts.state, 'rejected')));
  return CASHOUT_LIMITS.dailyCoins - Number(onlyRow(rows).coins);
}

/** A PIN that is not six digits is a complaint like any other, which waits its turn and costs no try. */
export async function checkTypedProof(ctx: UserContext, { pin, deviceSecret }: Proof): Promise<Confirmation> {
  const typed = pin ? parseSixDigits(pin, 'PIN') : undefined;
  const confirmation = await checkConfirmation(ctx, { pin: typed?.value, deviceSecret });
  return typed?.problem
    ? { ...confirmation, complaint: invalid('invalid_request', typed.problem, 'pin') }
    : confirmation;
}

export async function requestCashout(ctx: UserContext, coins: number, confirmation: Confirmation): Promise<string> {
  const userId = ctx.user.id;
  // The wallet's lock makes one user's requests take turns, so each counts all of those before it.
  const availableCoins = await lockBalance(ctx, userId);
  const room = { availableCoins, leftTodayCoins: await countLeftToday(ctx) };
  const problem = findCashoutProblem(coins, room, ctx.settings.CURRENCY);
  if (problem) throw conflict(problem.code, problem.message, 'coins');

  // A bank account cannot be linked without a PIN, so whoever has one is asked for it.
  const bank = await findBank(ctx, userId);
  if (!bank || !confirmation.hasPin) throw conflict('bank_needed', 'Link a bank account to cash out to.');
  requireConfirmation(confirmation);

  const cashout = await openCashout(ctx, { userId, coins, isClosing: false }, bank);
  await notify(ctx, [cashoutNotice(ctx, cashout, 'was requested')]);
  return cashout.id;
}
