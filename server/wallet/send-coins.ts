import type { BodyOf } from '@vouch/contract/api';
import { requireStatus } from '../accounts/people';
import { type Notice, notify } from '../activity/notify';
import { post } from '../ledger/post';
import type { Context, UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { conflict, invalid } from '../platform/refusal';
import { checkConfirmation, requireConfirmation } from './pin/confirmation';
import { worthOf } from './worth';

interface Send {
  id: string;
  from: string;
  to: string;
  coins: number;
}

export async function planSend(
  ctx: UserContext,
  { toUserId, coins, ...proof }: BodyOf<'POST /wallet/send'>,
): Promise<Send> {
  if (toUserId === ctx.user.id) throw invalid('own_account', 'You cannot send coins to yourself.', 'toUserId');
  const [status, confirmation] = await Promise.all([requireStatus(ctx, toUserId), checkConfirmation(ctx, proof)]);
  if (status === 'frozen')
    throw conflict('recipient_frozen', 'That account cannot receive coins just now.', 'toUserId');
  requireConfirmation(confirmation);
  return { id: newId(), from: ctx.user.id, to: toUserId, coins };
}

/** A posting nets each wallet, so within one, two empty wallets could pay each other. */
export function passCoinsOn(one: Send, other: Send): boolean {
  return one.to === other.from || one.from === other.to;
}

export async function sendCoins(ctx: Context, sends: Send[]): Promise<void> {
  const notices = sends.map(({ from, to, coins }): Notice => ({
    userId: to,
    actorId: from,
    text: `{actor} sent you ${worthOf(ctx, coins)}.`,
    subjectType: 'wallet',
    subjectId: to,
  }));
  await notify(ctx, notices);
  // Last, because the wallets stay locked from here to the commit.
  await post(ctx, { transfers: sends.map(({ id, ...send }) => ({ ...send, reason: 'send', refId: id })) });
}
