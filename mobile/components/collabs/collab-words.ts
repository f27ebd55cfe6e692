import type { CollabApplication, CollabSummary } from '@vouch/contract/api/collabs';
import { ENDING_WORDS } from '@vouch/contract/rules/application-steps';
import { formatCoins } from '@vouch/contract/rules/coins';
import { PAYOUT_MODEL_NAMES, RATE_UNITS } from '@vouch/contract/rules/collabs';
import { countOf } from '@vouch/contract/rules/text';
import { formatDate, formatTimeLeft } from '@/lib/dates';

export function describeRate({ rate, model }: CollabSummary): string {
  return `${formatCoins(rate)} ${RATE_UNITS[model]}`;
}

export function describeCollabState({ model, status, endsAt }: CollabSummary): string {
  return `${PAYOUT_MODEL_NAMES[model]} · ${status === 'open' ? formatTimeLeft(endsAt) : 'Closed'}`;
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
    accepted: `Reserved in escrow: ${reserve}. The post is due by ${endDate}.`,
    submitted: `Unless the business answers, the post is approved on ${formatDate(dueAt ?? collab.endsAt)}.`,
    approved:
      collab.model === 'conversion'
        ? `Orders placed until ${endDate} pay when they are complete.`
        : `Unique views count until ${endDate}, and are paid then.`,
    paid: '',
    rejected: ending && `${ENDING_WORDS[ending]}${reason ? `: ${reason}` : '.'}`,
  }[status];
  return [state, (paidCoins > 0 || status === 'paid') && describePay(collab, application)].filter(Boolean).join(' ');
}
