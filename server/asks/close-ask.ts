import type { BodyOf } from '@vouch/contract/api';
import type { Caller, Context, UserContext } from '../platform/context';
import { isAnyOfIds, prepared } from '../platform/database/queries';
import type { Outcome } from '../platform/http/shared-commit';
import { conflict, invalid, notFound } from '../platform/refusal';
import { checkConfirmation, type Confirmation, requireConfirmation } from '../wallet/pin/confirmation';
import { settleAsks } from './end-asks';
import type { Winner, Winners } from './escrow';
import { lockAsk, lockAsksById } from './locks';
import { type AskRow, referrals } from './tables';
import { requireAskAction, requireReferralAction } from './transitions';

type Choice = BodyOf<'POST /asks/:id/close'>;

interface Close extends Pick<Choice, 'referralId' | 'hired'> {
  /** The Ask's. */
  id: string;
  user: Caller;
  confirmation: Confirmation;
}

export async function planClose(ctx: UserContext, id: string, { referralId, hired, ...proof }: Choice): Promise<Close> {
  return { id, user: ctx.user, referralId, hired, confirmation: await checkConfirmation(ctx, proof) };
}

function requireAllowed(
  ctx: UserContext,
  ask: AskRow,
  { referralId, hired, confirmation }: Close,
  winner?: Winner,
): void {
  requireAskAction(ctx, ask, referralId ? 'award' : 'close');
  if (!referralId) {
    if (hired) throw invalid('winner_needed', 'Choose the referral of the person you hired.', 'referralId');
    return;
  }
  if (winner?.askId !== ask.id) throw notFound('referral');
  requireReferralAction(ctx, ask, winner, 'owner', 'choose');
  if (ask.isJob && !hired)
    throw conflict('not_hired', 'A job Ask pays only once you mark the person as hired.', 'hired');
  if (ask.rewardCoins > 0) requireConfirmation(confirmation);
}

const selectChosen = prepared((db) => {
  const { id, askId, referrerId, refereeUserId, answer, status } = referrals;
  return db.select({ id, askId, referrerId, refereeUserId, answer, status }).from(referrals).where(isAnyOfIds(id));
});

/** Asks end together only if they are different Asks that end in the same way. */
export function mustEndApart(one: Close, other: Close): boolean {
  return one.id === other.id || !one.referralId !== !other.referralId;
}

/** Closes Asks that can end together, all or none. */
export async function closeAsks(ctx: Context, closes: Close[]): Promise<Outcome> {
  const locked = await lockAsksById(ctx, { ids: closes.map(({ id }) => id) });
  const chosen = await selectChosen(ctx, { ids: closes.flatMap(({ referralId }) => referralId ?? []) });
  const winners: Winners = new Map();
  for (const close of closes) {
    const asCloser = { ...ctx, user: close.user };
    // Anyone but the owner is refused, and is not even shown that there is an Ask which is hidden from them.
    const ask =
      locked.find(({ id, ownerId }) => id === close.id && ownerId === close.user.id) ??
      (await lockAsk(asCloser, close.id));
    const winner = chosen.find(({ id }) => id === close.referralId);
    requireAllowed(asCloser, ask, close, winner);
    if (winner) winners.set(ask.id, winner);
  }
  const writes = await settleAsks(ctx, locked, winners.size > 0 ? 'award' : 'close', winners);
  return { resultIds: closes.map(({ id }) => id), writes };
}
