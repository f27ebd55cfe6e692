import type { Notice } from '../../activity/notify';
import type { Context } from '../../platform/context';
import type { CashoutRow } from '../tables';
import { worthOf } from '../worth';

function whatFollows({ state, lastFour, reference, reason }: CashoutRow): string {
  const account = `your account ending in ${lastFour}`;
  return {
    requested: `Once approved, it goes to ${account}.`,
    approved: `It goes to ${account} with the next payout.`,
    paid: `It went to ${account}, with the reference ${reference}.`,
    rejected: `The coins are back in your wallet.${reason ? ` The reason: ${reason}` : ''}`,
  }[state];
}

/** `news` completes "Your cashout …". */
export function cashoutNotice(ctx: Context, cashout: CashoutRow, news: string): Notice {
  return {
    userId: cashout.userId,
    text: `Your cashout of ${worthOf(ctx, cashout.coins)} ${news}. ${whatFollows(cashout)}`,
    subjectType: 'cashout',
    subjectId: cashout.id,
    messageSubject: `Your cashout ${news}`,
  };
}
