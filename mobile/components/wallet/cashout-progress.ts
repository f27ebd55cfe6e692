import type { Cashout } from '@vouch/contract/api/cashouts';
import type { Tone } from '@/components/Badge';
import type { TimelineStep } from '@/components/Timeline';
import { serverNow } from '@/lib/clock';
import { formatDate, formatDateTime } from '@/lib/dates';

const STATUSES = {
  requested: { label: 'Requested', tone: 'coin' },
  approved: { label: 'Approved', tone: 'info' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  refused: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  bounced: { label: 'Returned by the bank', tone: 'danger' },
} as const;

export function statusOf({ state, rejection }: Cashout): { label: string; tone: Tone } {
  return STATUSES[rejection ?? state];
}

function taken(title: string, at: string | null, note?: string | null): TimelineStep[] {
  return at ? [{ title, detail: [formatDateTime(at), note].filter(Boolean).join('\n'), state: 'done' }] : [];
}

function stepsAhead({ state, expectedBy }: Cashout): TimelineStep[] {
  const isLate = new Date(expectedBy) < serverNow();
  const detail = isLate ? 'This is taking longer than usual.' : `Expected by ${formatDate(expectedBy)}`;
  if (state === 'approved') return [{ title: 'Payment to your bank', detail, state: 'current' }];
  if (state !== 'requested') return [];
  return [
    { title: 'Waiting for approval', detail: 'The coins are held, and you can still cancel.', state: 'current' },
    { title: 'Payment to your bank', detail, state: 'upcoming' },
  ];
}

export function stepsOf(cashout: Cashout): TimelineStep[] {
  const { createdAt, approvedAt, paidAt, rejectedAt, reference, reason } = cashout;
  const ending = `${reason ? `Reason: ${reason}\n` : ''}The coins are back in your wallet.`;
  return [
    ...taken('Requested', createdAt),
    ...taken('Approved', approvedAt),
    ...taken('Paid', paidAt, `Bank reference: ${reference}`),
    ...taken(statusOf(cashout).label, rejectedAt, ending).map((step) => ({ ...step, state: 'failed' as const })),
    ...stepsAhead(cashout),
  ];
}
