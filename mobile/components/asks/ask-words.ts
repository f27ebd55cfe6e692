import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Ask } from '@vouch/contract/api/asks';
import { describePayRecord, describeReward } from '@vouch/contract/rules/asks';
import { statusAt } from '@vouch/contract/rules/asks-states';
import { formatCoins, formatCoinsWithWorth } from '@vouch/contract/rules/coins';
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

function tookContact(ask: Ask): boolean {
  return ask.timeline.some(({ event }) => event === 'firstAccept');
}

/** What follows from ending an open Ask with nobody chosen, said before it is done. */
export function explainUnpaidEnd(ask: Ask): string {
  const { contactAsks, paidAsks } = ask.payRecord;
  const hasReward = ask.rewardCoins > 0;
  const record = describePayRecord({ contactAsks: contactAsks + 1, paidAsks });
  const outcome = [
    hasReward && `The reward of ${formatCoins(ask.rewardCoins)} comes back to your wallet.`,
    ask.referralCount > 0 && 'Referrers are told.',
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
  return hasReward && tookContact(ask)
    ? `${outcome}\n\nYou took a contact, so your Asks will show “${record}”, and its referrer can report it.`
    : outcome;
}
