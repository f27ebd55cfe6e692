import type { BodyOf } from '@vouch/contract/api';
import { logAdminActions } from '../../accounts/audit';
import { notify } from '../../activity/notify';
import { HOUSE } from '../../ledger/house-accounts';
import { post } from '../../ledger/post';
import { lockBalance } from '../../ledger/wallets';
import type { UserContext } from '../../platform/context';
import { readDeployment } from '../../platform/deployment';
import { newId } from '../../platform/ids';
import { conflict, forbidden } from '../../platform/refusal';
import { moveCashouts } from '../../wallet/cashouts/move-cashouts';
import { worthOf } from '../../wallet/worth';
import { requireAccount } from '../view-users';

async function requirePause(ctx: UserContext): Promise<void> {
  if ((await readDeployment(ctx)).payoutsPausedAt) return;
  throw conflict('payouts_running', 'That is only for the pause after a restore, and payouts are running.');
}

/** A restore can put a cashout that the bank has paid back in the queue. At any other time, approval comes first. */
export async function recordAlreadyPaid(ctx: UserContext, ids: string[], reference: string): Promise<void> {
  await requirePause(ctx);
  await moveCashouts(ctx, 'reconcile', ids, { reference });
}

/** A cashout that was both requested and paid after the backup is not in it, so its coins are back in the wallet. */
export async function recordMissingPayout(
  ctx: UserContext,
  userId: string,
  { coins, reference }: BodyOf<'POST /admin/users/:id/missing-payouts'>,
): Promise<void> {
  await requirePause(ctx);
  await requireAccount(ctx, userId);
  if (userId === ctx.user.id) throw forbidden('own_cashout', 'Another admin has to record your own payout.');
  const availableCoins = await lockBalance(ctx, userId);
  if (coins > availableCoins) {
    throw conflict('not_enough_coins', `The wallet has only ${worthOf(ctx, availableCoins)} available.`, 'coins');
  }
  const id = newId();
  await post(ctx, { transfers: [{ from: userId, to: HOUSE.paidOut, coins, reason: 'payoutRestored', refId: id }] });
  const payout = `${worthOf(ctx, coins)}, with the reference ${reference}`;
  const text = `We restored our records from a backup that lacked a payout to your bank: ${payout}. Your balance now allows for it.`;
  await notify(ctx, [
    { userId, text, subjectType: 'wallet', subjectId: userId, messageSubject: 'An earlier payout was recorded again' },
  ]);
  await logAdminActions(ctx, [
    { action: 'Recorded a payout missing after a restore', userId, targetId: id, reason: payout },
  ]);
}
