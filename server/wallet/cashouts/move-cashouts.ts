import type { CashoutState } from '@vouch/contract/rules/cashouts';
import { asc } from 'drizzle-orm';
import { logAdminActions } from '../../accounts/audit';
import { users } from '../../accounts/tables';
import { notify } from '../../activity/notify';
import { HOUSE } from '../../ledger/house-accounts';
import { post } from '../../ledger/post';
import type { Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/queries';
import { readDeployment } from '../../platform/deployment';
import { conflict, forbidden, notFound } from '../../platform/refusal';
import { type CashoutRow, cashouts } from '../tables';
import { cashoutNotice } from './notices';
import { CASHOUT_TRANSITIONS, type CashoutMove, COINS_ARE_IN, type Transition } from './transitions';

interface MoveDetails {
  /** These two are shown to the cashout's owner. */
  reason?: string;
  reference?: string;
  /** For the audit log alone. */
  whyOf?: (id: string) => string;
}

const TIME_COLUMNS = {
  requested: 'createdAt',
  approved: 'approvedAt',
  paid: 'paidAt',
  rejected: 'rejectedAt',
} as const;

function accountOf(cashout: CashoutRow, state: CashoutState): string {
  return { ...HOUSE, hold: cashout.id, wallet: cashout.userId }[COINS_ARE_IN[state]];
}

export async function requirePayoutsRunning(ctx: Context): Promise<void> {
  if (!(await readDeployment(ctx)).payoutsPausedAt) return;
  throw conflict('payouts_paused', 'Payouts are paused since a backup was restored. Check the bank, then resume them.');
}

/** Locks the users, so that a freeze lands either before this or after its commit. */
async function requireNoneFrozen(ctx: Context, userIds: string[]): Promise<void> {
  const owners = await ctx.db
    .select({ frozenReason: users.frozenReason })
    .from(users)
    .where(isAnyOf(users.id, userIds))
    .orderBy(asc(users.id))
    .for('share');
  if (owners.some(({ frozenReason }) => frozenReason !== null)) {
    throw conflict('user_frozen', 'A frozen account’s cashouts wait until it is unfrozen. Nothing was changed.');
  }
}

async function requireAllowed(
  ctx: UserContext,
  { from, by, needsClearance }: Transition,
  rows: CashoutRow[],
): Promise<void> {
  const isOwn = ({ userId }: CashoutRow): boolean => userId === ctx.user.id;
  if (by === 'owner' && !rows.every(isOwn)) throw notFound('cashout');
  if (by !== 'owner' && ctx.user.type !== 'admin') throw forbidden('not_admin', 'Only an admin can do that.');
  if (by === 'otherAdmin' && rows.some(isOwn)) {
    throw forbidden('own_cashout', 'Another admin has to decide your own cashout.');
  }
  const stale = rows.find(({ state }) => !from.includes(state));
  if (stale) {
    const subject = rows.length === 1 ? 'That cashout' : 'One of those cashouts';
    const state =
      stale.state === 'requested'
        ? 'not approved yet'
        : `already ${stale.rejection === 'cancelled' ? 'cancelled' : stale.state}`;
    throw conflict('wrong_cashout_state', `${subject} is ${state}. Nothing was changed.`);
  }
  // A restore can bring back a cashout that the bank has paid, and cancelling that would pay it again as coins.
  if (by === 'owner' && (await readDeployment(ctx)).payoutsPausedAt) {
    throw conflict('payouts_paused', 'Cashouts are being checked against the bank, and cannot be cancelled just now.');
  }
  if (!needsClearance) return;
  await requirePayoutsRunning(ctx);
  await requireNoneFrozen(
    ctx,
    rows.map(({ userId }) => userId),
  );
}

/** Moves all of the cashouts or none, with their coins, their notices and, for an admin, the audit log. */
export async function moveCashouts(
  ctx: UserContext,
  move: CashoutMove,
  ids: string[],
  { reason, reference, whyOf = () => reason ?? reference ?? '' }: MoveDetails = {},
): Promise<CashoutRow[]> {
  const transition: Transition = CASHOUT_TRANSITIONS[move];
  const { to, transfer, rejection, news, action } = transition;
  const chosen = isAnyOf(cashouts.id, ids);
  const rows = await ctx.db.select().from(cashouts).where(chosen).orderBy(asc(cashouts.id)).for('no key update');
  if (rows.length < new Set(ids).size) throw notFound('cashout');
  await requireAllowed(ctx, transition, rows);

  const moved = await ctx.db
    .update(cashouts)
    .set({ state: to, rejection, reason, reference, [TIME_COLUMNS[to]]: ctx.now })
    .where(chosen)
    .returning();
  await post(ctx, {
    transfers: rows.map((row) => ({
      from: accountOf(row, row.state),
      to: accountOf(row, to),
      coins: row.coins,
      reason: transfer,
      refId: row.id,
    })),
    ends: rows
      .filter(({ state }) => COINS_ARE_IN[state] === 'hold')
      .map(({ id }) => ({ id, ending: to === 'rejected' ? 'returned' : 'paid' })),
  });
  await notify(
    ctx,
    moved.map((row) => cashoutNotice(ctx, row, news)),
  );
  if (action) {
    await logAdminActions(
      ctx,
      rows.map(({ id, userId }) => ({ action, userId, targetId: id, reason: whyOf(id) })),
    );
  }
  return moved;
}
