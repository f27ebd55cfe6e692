import type { BodyOf } from '@vouch/contract/api';
import { requireUser } from '../accounts/people';
import { notify } from '../activity/notify';
import { post } from '../ledger/post';
import type { UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { conflict, invalid } from '../platform/refusal';
import { type Confirmation, requireConfirmation } from './pin/confirmation';
import { worthOf } from './worth';

export async function sendCoins(
  ctx: UserContext,
  { toUserId, coins }: BodyOf<'POST /wallet/send'>,
  confirmation: Confirmation,
): Promise<string> {
  if (toUserId === ctx.user.id) throw invalid('own_account', 'You cannot send coins to yourself.', 'toUserId');
  if ((await requireUser(ctx, toUserId)).status === 'frozen') {
    throw conflict('recipient_frozen', 'That account cannot receive coins just now.', 'toUserId');
  }
  requireConfirmation(confirmation);

  const text = `{actor} sent you ${worthOf(ctx, coins)}.`;
  await notify(ctx, [{ userId: toUserId, actorId: ctx.user.id, text, subjectType: 'wallet', subjectId: toUserId }]);
  // Last, because both wallets stay locked from here to the commit.
  const refId = newId();
  await post(ctx, { transfers: [{ from: ctx.user.id, to: toUserId, coins, reason: 'send', refId }] });
  return refId;
}
