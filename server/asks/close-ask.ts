import type { BodyOf } from '@vouch/contract/api';
import type { UserContext } from '../platform/context';
import { conflict, invalid, notFound } from '../platform/refusal';
import { type Confirmation, requireConfirmation } from '../wallet/pin/confirmation';
import { endAsks } from './end-asks';
import { findReferral, lockAsk } from './locks';
import { requireAskAction, requireReferralAction } from './transitions';

export async function closeAsk(
  ctx: UserContext,
  id: string,
  { referralId, hired }: BodyOf<'POST /asks/:id/close'>,
  confirmation: Confirmation,
): Promise<void> {
  const ask = await lockAsk(ctx, id);
  requireAskAction(ctx, ask, referralId ? 'award' : 'close');
  if (!referralId) {
    if (hired) throw invalid('winner_needed', 'Choose the referral of the person you hired.', 'referralId');
    return endAsks(ctx, [ask], 'close');
  }

  const winner = await findReferral(ctx, referralId);
  if (winner?.askId !== ask.id) throw notFound('referral');
  requireReferralAction(ctx, ask, winner, 'owner', 'choose');
  if (ask.isJob && !hired)
    throw conflict('not_hired', 'A job Ask pays only once you mark the person as hired.', 'hired');
  if (ask.rewardCoins > 0) requireConfirmation(confirmation);
  await endAsks(ctx, [ask], 'award', winner);
}
