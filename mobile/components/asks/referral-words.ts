import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import { REJECTION_WORDS } from '@vouch/contract/rules/asks';
import type { Rejection } from '@vouch/contract/rules/asks-states';
import { formatCoinsWithWorth } from '@vouch/contract/rules/coins';
import type { Tone } from '@/components/Badge';

const REJECTION_LABELS: Record<Rejection, string> = {
  byAsker: 'Rejected',
  withdrawn: 'Withdrawn',
  declined: 'Declined',
  detailsRemoved: 'Removed',
  anotherChosen: 'Not chosen',
  askClosed: 'Not chosen',
  askExpired: 'Expired',
  askRemoved: 'Ended',
};

export function statusBadgeOf({ status, rejection }: Referral, ask: AskSummary): { label: string; tone: Tone } {
  if (rejection) return { label: REJECTION_LABELS[rejection], tone: 'neutral' };
  if (status === 'converted') return { label: ask.isJob ? 'Hired' : 'Chosen', tone: 'success' };
  return status === 'accepted' ? { label: 'Accepted', tone: 'black' } : { label: 'Pending', tone: 'info' };
}

export function refereeNameOf({ referee, refereeName }: Referral): string {
  return referee?.displayName ?? refereeName ?? 'Details erased';
}

function describeWin({ role, referrer }: Referral, ask: AskSummary, currency: string): string {
  if (role === 'referee') return ask.isJob ? 'You were hired.' : 'You were chosen.';
  const reward = ask.rewardCoins > 0 && formatCoinsWithWorth(ask.rewardCoins, currency);
  if (role === 'owner') return reward ? `You paid ${reward} to ${referrer.displayName}.` : 'You chose this referral.';
  return `${ask.isJob ? 'They were hired.' : 'Your referral was chosen.'}${reward ? ` You earned ${reward}.` : ''}`;
}

/** Where a referral stands, in a sentence for the person who reads it. */
export function describeOutcome(referral: Referral, ask: AskSummary, currency: string): string {
  const { role, status, rejection, rejectionReason } = referral;
  if (status === 'converted') return describeWin(referral, ask, currency);
  if (rejection === 'byAsker' && role === 'owner')
    return rejectionReason ? `You turned it down: “${rejectionReason}”` : 'You turned it down.';
  if (rejection === 'declined' && role === 'referee') return 'You declined.';
  if (rejection) return REJECTION_WORDS[rejection] + (rejectionReason ? ` “${rejectionReason}”` : '');
  if (role === 'owner') return status === 'pending' ? 'Waiting for your decision.' : 'You took this contact.';
  if (status === 'pending') return 'Waiting for the asker to decide.';
  if (role === 'referee') return 'The asker wants to contact you.';
  const step = referral.referee && !referral.answer ? 'wants to contact them' : 'took the contact';
  return `The asker ${step}.${ask.rewardCoins > 0 ? ` You are paid if they ${ask.isJob ? 'hire' : 'choose'} this person.` : ''}`;
}
