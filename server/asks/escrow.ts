import { ASK_TRANSITIONS, type AskEnding } from '@vouch/contract/rules/asks-states';
import { sql } from 'drizzle-orm';
import type { Posting, Transfer } from '../ledger/post';
import type { AskRow, ReferralRow } from './tables';

export type Winner = Pick<ReferralRow, 'id' | 'askId' | 'referrerId' | 'refereeUserId' | 'answer' | 'status'>;

/** The chosen referral of each Ask that has one, by the Ask's id. */
export type Winners = Map<string, Winner>;

type Parties = Pick<AskRow, 'id' | 'ownerId'> & { referrerId?: string };

/** The transfer that the table of transitions gives for an action. */
export function transferFor(
  action: 'post' | 'raise' | AskEnding,
  { id, ownerId, referrerId }: Parties,
  coins: number,
): Transfer {
  switch (ASK_TRANSITIONS[action].coins) {
    case 'ownerToEscrow':
      return { from: ownerId, to: id, coins, reason: 'askEscrow', refId: id };
    case 'escrowToOwner':
      return { from: id, to: ownerId, coins, reason: 'askRefund', refId: id };
    case 'escrowToReferrer':
      if (!referrerId) throw new Error('A reward was paid with no referrer');
      return { from: id, to: referrerId, coins, reason: 'askReward', refId: id };
  }
}

/** An Ask with no reward has an escrow too, so that raising it later is only a transfer. */
export function openingOf(posted: Pick<AskRow, 'id' | 'ownerId' | 'rewardCoins'>[]): Posting {
  return {
    opens: posted.map(({ id, ownerId }) => ({ id, kind: 'escrow', ownerId, purpose: 'ask' })),
    transfers: posted.map((ask) => transferFor('post', ask, ask.rewardCoins)),
  };
}

export function endingOf(ended: AskRow[], ending: AskEnding, winners: Winners): Posting {
  return {
    transfers: ended.map((ask) =>
      transferFor(ending, { referrerId: winners.get(ask.id)?.referrerId, ...ask }, ask.rewardCoins),
    ),
    ends: ended.map(({ id }) => ({ id, ending: winners.has(id) ? 'paid' : 'returned' })),
  };
}

export const escrowBacking = sql`select id, reward_coins from asks where status = 'open'`;
