import type { BodyOf } from '@vouch/contract/api';
import { activeUserCheck } from '../accounts/people';
import { type QuietNotice, quietNoticesWrite } from '../activity/notify';
import { postingWrite, type Transfer } from '../ledger/post';
import type { Context, UserContext } from '../platform/context';
import type { Check } from '../platform/database/checks';
import type { Outcome } from '../platform/http/shared-commit';
import { newId } from '../platform/ids';
import { conflict, invalid } from '../platform/refusal';
import { confirmationCheck, type Proof } from './pin/confirmation';
import { worthOf } from './worth';

interface Send {
  from: string;
  to: string;
  coins: number;
  proof: Proof;
}

export function planSend(ctx: UserContext, body: BodyOf<'POST /wallet/send'>): Send {
  const { toUserId, coins } = body;
  if (toUserId === ctx.user.id) throw invalid('own_account', 'You cannot send coins to yourself.', 'toUserId');
  return { from: ctx.user.id, to: toUserId, coins, proof: body };
}

export function checksOfSend(ctx: UserContext, { to, proof }: Send): Check[] {
  return [
    activeUserCheck(ctx, to, () =>
      conflict('recipient_frozen', 'That account cannot receive coins just now.', 'toUserId'),
    ),
    confirmationCheck(ctx, proof),
  ];
}

/** A posting nets each wallet, so within one, two empty wallets could pay each other. */
export function passCoinsOn(one: Send, other: Send): boolean {
  return one.to === other.from || one.from === other.to;
}

export function outcomeOfSends(ctx: Context, sends: Send[]): Outcome {
  const notices = sends.map(({ from, to, coins }): QuietNotice => ({
    userId: to,
    actorId: from,
    text: `{actor} sent you ${worthOf(ctx, coins)}.`,
    subjectType: 'wallet',
    subjectId: to,
  }));
  const transfers = sends.map(({ from, to, coins }): Transfer => ({ from, to, coins, reason: 'send', refId: newId() }));
  return {
    resultIds: transfers.map(({ refId }) => refId),
    writes: [quietNoticesWrite(notices), postingWrite({ transfers })],
  };
}
