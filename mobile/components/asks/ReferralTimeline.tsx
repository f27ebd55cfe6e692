import type { ReferralOnAsk } from '@vouch/contract/api/referrals';
import { ASK_LIMITS } from '@vouch/contract/rules/asks';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Section } from '@/components/Group';
import { Timeline, type TimelineStep } from '@/components/Timeline';
import { formatDate, formatDateTime } from '@/lib/dates';
import { statusBadgeOf } from './referral-words';

export function ReferralTimeline({ referral }: { referral: ReferralOnAsk }): ReactElement {
  const { ask, createdAt, acceptedAt, settledAt, erasedAt, rejection } = referral;
  const steps: TimelineStep[] = [{ title: 'Referred', detail: formatDateTime(createdAt), state: 'done' }];
  if (acceptedAt) steps.push({ title: 'Contact accepted', detail: formatDateTime(acceptedAt), state: 'done' });
  steps.push(
    settledAt
      ? {
          title: statusBadgeOf(referral, ask).label,
          detail: formatDateTime(settledAt),
          state: rejection ? 'failed' : 'done',
        }
      : { title: 'The asker’s choice', detail: `By ${formatDate(ask.expiresAt)}`, state: 'upcoming' },
  );
  const note = erasedAt
    ? `The contact and the note were erased on ${formatDate(erasedAt)}.`
    : `The contact and the note are erased ${ASK_LIMITS.keepDetailsDays} days after the Ask ends.`;
  return (
    <Section title="Timeline" note={note}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
