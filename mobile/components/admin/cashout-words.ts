import type { QueuedCashout } from '@vouch/contract/api/desk-payouts';
import { formatMoney, totalCoins } from '@vouch/contract/rules/coins';
import { batchName, COIN_ORIGIN_LABELS } from '@vouch/contract/rules/desk';
import { countOf } from '@vouch/contract/rules/text';
import { differenceInDays } from 'date-fns/differenceInDays';
import { serverNow } from '@/lib/clock';
import { formatDateTime } from '@/lib/dates';

export function describeAccountAge(createdAt: string): string {
  const days = differenceInDays(serverNow(), createdAt);
  return days < 1 ? 'Joined under a day ago' : `Joined ${countOf(days, 'day')} ago`;
}

/** "60% referral rewards, 40% bank transfers". */
export function describeOrigins({ origins }: QueuedCashout): string {
  const allCoins = totalCoins(origins);
  return origins
    .map(({ origin, coins }) => `${Math.round((100 * coins) / allCoins) || '<1'}% ${COIN_ORIGIN_LABELS[origin]}`)
    .join(', ');
}

export function describeEarlier({ earlier }: QueuedCashout, currency: string): string {
  const { paidCount, paidCoins, bouncedCount } = earlier;
  const paid = paidCount
    ? `${countOf(paidCount, 'earlier payout')}, ${formatMoney(paidCoins, currency)}`
    : 'No earlier payout';
  return bouncedCount ? `${paid}; ${bouncedCount} bounced` : paid;
}

const REJECTION_VERBS = { cancelled: 'Cancelled by the user', refused: 'Rejected', bounced: 'Bounced' };

/** Its latest step: what, when, and the batch, reference or reason. */
export function describeStep(cashout: QueuedCashout): string {
  const { rejection, reason, reference, batchId, createdAt, approvedAt, paidAt, rejectedAt } = cashout;
  const [verb, at, detail] = {
    requested: ['Requested', createdAt],
    approved: ['Approved', approvedAt, batchId ? `batch ${batchName(batchId)}` : 'in no batch'],
    paid: ['Paid', paidAt, reference],
    rejected: [rejection && REJECTION_VERBS[rejection], rejectedAt, reason],
  }[cashout.state];
  return [`${verb} ${formatDateTime(at ?? createdAt)}`, detail].filter(Boolean).join(' · ');
}
