import { describeReward, REJECTION_WORDS } from '@vouch/contract/rules/asks';
import type { AskEnding, Rejection } from '@vouch/contract/rules/asks-states';
import { countOf } from '@vouch/contract/rules/text';
import { DAY_SECONDS, describeWait, secondsBetween } from '@vouch/contract/rules/time';
import type { Notice } from '../activity/notify';
import type { Context } from '../platform/context';
import type { AskRow, ReferralRow } from './tables';

export type Parties = Pick<ReferralRow, 'id' | 'referrerId' | 'refereeUserId' | 'answer'>;

/** A notice to nobody is none, so that callers need not ask whether the referee is a member. */
function about(referral: Parties, userId: string | null, text: string, actorId?: string): Notice[] {
  return userId ? [{ userId, text, actorId, subjectType: 'referral', subjectId: referral.id }] : [];
}

function toOwner(ask: AskRow, text: string): Notice {
  return { userId: ask.ownerId, text, subjectType: 'ask', subjectId: ask.id };
}

function rewardOf(ctx: Context, ask: AskRow): string {
  return describeReward(ask.rewardCoins, ctx.settings.CURRENCY);
}

export function referredNotices(ask: AskRow, referral: Parties): Notice[] {
  return [
    ...about(referral, ask.ownerId, '{actor} referred someone to your Ask.', referral.referrerId),
    ...about(
      referral,
      referral.refereeUserId,
      '{actor} referred you to an Ask. Are you interested?',
      referral.referrerId,
    ),
  ];
}

export function acceptedNotices(ask: AskRow, referral: Parties): Notice[] {
  const nextStep = referral.answer
    ? 'They can now see the contact that you gave.'
    : 'Tap Interested to give them a phone or email.';
  return [
    ...about(
      referral,
      referral.referrerId,
      '{actor} accepted your referral, and wants to contact the person.',
      ask.ownerId,
    ),
    ...about(
      referral,
      referral.refereeUserId,
      `{actor} wants to contact you about their Ask. ${nextStep}`,
      ask.ownerId,
    ),
  ];
}

export function interestNotices(ask: AskRow, answered: Parties[]): Notice[] {
  return answered.flatMap((referral, index) => [
    ...about(referral, index === 0 ? ask.ownerId : null, 'Someone who was referred to your Ask is interested.'),
    ...about(referral, referral.referrerId, 'The person you referred is interested.'),
  ]);
}

/** The referrer always hears the outcome, and so does a member who was waiting for it. */
export function rejectedNotices(referral: Parties, rejection: Rejection, ownerId: string | null = null): Notice[] {
  const cause = REJECTION_WORDS[rejection];
  return [
    ...about(referral, referral.referrerId, `Your referral has ended. ${cause}`),
    ...about(referral, ownerId, `A referral on your Ask has ended. ${cause}`),
    ...about(
      referral,
      referral.answer === 'interested' ? referral.refereeUserId : null,
      `The referral that named you has ended. ${cause}`,
    ),
  ];
}

type OnAsk = Parties & { askId: string };

/** Each person hears once how an Ask ended, so whoever won through one referral is not told that they lost through another. */
export function lapsedNotices(settled: OnAsk[], winners: OnAsk[], rejection: Rejection): Notice[] {
  const told = new Set(
    winners.flatMap(({ askId, referrerId, refereeUserId }) => [`${askId} ${referrerId}`, `${askId} ${refereeUserId}`]),
  );
  return settled.flatMap((referral) =>
    rejectedNotices(referral, rejection).filter(({ userId }) => {
      const key = `${referral.askId} ${userId}`;
      return !told.has(key) && told.add(key);
    }),
  );
}

export function chosenNotices(ctx: Context, ask: AskRow, winner: Parties): Notice[] {
  const outcome = ask.isJob ? '{actor} hired the person you referred.' : '{actor} chose your referral.';
  const isPaid = ask.rewardCoins > 0;
  const toReferrer = about(
    winner,
    winner.referrerId,
    isPaid ? `${outcome} You earned ${rewardOf(ctx, ask)}.` : outcome,
    ask.ownerId,
  );
  return [
    ...toReferrer.map((notice) => ({
      messageSubject: isPaid ? `You earned ${rewardOf(ctx, ask)}` : undefined,
      messagePath: `/app/referrals/${winner.id}`,
      ...notice,
    })),
    ...about(
      winner,
      winner.refereeUserId,
      ask.isJob ? '{actor} marked you as hired.' : '{actor} chose you for their Ask.',
      ask.ownerId,
    ),
  ];
}

const ENDING_WORDS: Record<AskEnding, string> = {
  award: 'You closed your Ask and chose a referral.',
  close: 'You closed your Ask.',
  expire: 'Your Ask expired.',
  remove: 'Your Ask was taken down.',
};

export function endedNotice(ctx: Context, ask: AskRow, ending: AskEnding): Notice {
  const fate = ending === 'award' ? 'went to its referrer' : 'is back in your wallet';
  const reward = ask.rewardCoins > 0 ? ` The reward of ${rewardOf(ctx, ask)} ${fate}.` : '';
  return toOwner(ask, ENDING_WORDS[ending] + reward);
}

export function reminderNotice(ctx: Context, ask: AskRow): Notice {
  const leftSeconds = secondsBetween(ctx.now, ask.expiresAt);
  const days = Math.round(leftSeconds / DAY_SECONDS);
  const left = days > 0 ? countOf(days, 'day') : describeWait(leftSeconds);
  const advice = ask.referralCount > 0 ? 'Choose a referral or extend it.' : 'Extend it to keep it open.';
  const refund = ask.rewardCoins > 0 ? ` Otherwise the reward of ${rewardOf(ctx, ask)} comes back to you.` : '';
  return {
    ...toOwner(ask, `Your Ask expires in ${left}. ${advice}${refund}`),
    messageSubject: `Your Ask expires in ${left}`,
    messagePath: `/app/asks/${ask.id}`,
  };
}
