import type { CollabApplication, CollabSummary } from '@vouch/contract/api/collabs';
import { ENDING_WORDS } from '@vouch/contract/rules/application-steps';
import { formatCoins } from '@vouch/contract/rules/coins';
import { RATE_UNITS } from '@vouch/contract/rules/collabs';
import { countOf } from '@vouch/contract/rules/text';
import { formatDate, formatTimeLeft } from '@/lib/dates';

export function describeRate({ rate, model }: CollabSummary): string {
  return `${formatCoins(rate)} ${RATE_UNITS[model]}`;
}

/** A rate for views or orders promises too much without it. */
export function describeCap({ model, capCoins }: CollabSummary): string {
  return model === 'fixed' ? 'Paid on approval' : `Up to ${formatCoins(capCoins)}`;
}

export function describeTimeLeft({ status, endsAt }: CollabSummary): string {
  return status === 'open' ? formatTimeLeft(endsAt) : 'Closed';
}

function describePay({ model }: CollabSummary, { paidCoins, paidCount }: CollabApplication): string {
  const work = {
    fixed: 'the post',
    engagement: countOf(paidCount, 'unique view'),
    conversion: countOf(paidCount, 'order'),
  };
  return `Paid ${formatCoins(paidCoins)} for ${work[model]}.`;
}

/** Where an application stands and what comes next, in words that suit both sides. */
export function describeApplication(collab: CollabSummary, application: CollabApplication): string {
  const { status, ending, reason, dueAt, paidCoins } = application;
  const endDate = formatDate(collab.endsAt);
  const reserve = formatCoins(collab.capCoins - paidCoins);
  const state = {
    applied: 'Waiting for the business to decide.',
    accepted: `The post is due by ${endDate}. Held in escrow for it: ${reserve}.`,
    submitted: `If unanswered, it is approved on ${formatDate(dueAt ?? collab.endsAt)}.`,
    approved:
      collab.model === 'conversion'
        ? `Orders placed until ${endDate} pay when they are complete.`
        : `Unique views count until ${endDate}, and are paid then.`,
    paid: '',
    rejected: ending && `${ENDING_WORDS[ending]}${reason ? `: ${reason}` : '.'}`,
  }[status];
  return [state, (paidCoins > 0 || status === 'paid') && describePay(collab, application)].filter(Boolean).join(' ');
}
