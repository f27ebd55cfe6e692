import type { AskSummary } from '@vouch/contract/api/ask-summary';
import { describeReward } from '@vouch/contract/rules/asks';
import { statusAt } from '@vouch/contract/rules/asks-states';
import { formatCoinsWithWorth } from '@vouch/contract/rules/coins';
import { serverNow } from '@/lib/clock';
import { formatDate, formatTimeLeft } from '@/lib/dates';

/** "14 days left", or how it ended. */
export function describeAskState(ask: AskSummary): string {
  const status = statusAt(ask, serverNow());
  if (status === 'open') return formatTimeLeft(ask.expiresAt);
  if (status === 'expired') return 'Expired';
  return ask.closedReferralId && ask.isJob ? 'Hired' : 'Closed';
}

/** The reward, and where its coins are now. */
export function describeEscrow(ask: AskSummary, currency: string): { reward: string; fate?: string } {
  const reward = describeReward(ask.rewardCoins, currency);
  if (ask.rewardCoins === 0) return { reward };
  if (ask.status === 'open') return { reward, fate: 'Held in escrow' };
  return { reward, fate: ask.closedReferralId ? 'Paid' : 'Returned' };
}

/** What happens to the coins, said before the Ask is published. */
export function explainHold(rewardCoins: number, isJob: boolean, expiresAt: Date | string, currency: string): string {
  const date = formatDate(expiresAt);
  if (rewardCoins === 0)
    return `No reward, so no coins are held. Your Ask is open until ${date}, and you can add a reward later.`;
  const winner = isJob ? 'the person whose referral you hire' : 'the person whose referral you choose';
  const amount = formatCoinsWithWorth(rewardCoins, currency);
  return rewardCoins === 1
    ? `${amount} is held now. It goes to ${winner}, or comes back on ${date}.`
    : `${amount} are held now. They go to ${winner}, or come back on ${date}.`;
}
