import type { Ask, AskEvent } from '@vouch/contract/api/asks';
import { formatCoins } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Section } from '@/components/Group';
import { Timeline, type TimelineStep } from '@/components/Timeline';
import { formatDate, formatDateTime } from '@/lib/dates';

function describeEnd({ status, closedReferralId, isJob, rewardCoins }: Ask): string {
  const how = closedReferralId ? (isJob ? 'Hired' : 'Referral chosen') : status === 'expired' ? 'Expired' : 'Closed';
  if (rewardCoins === 0) return how;
  return `${how}, ${formatCoins(rewardCoins)} ${closedReferralId ? 'paid' : 'returned'}`;
}

function titleOf({ event, rewardCoins = 0, expiresAt = '' }: AskEvent, ask: Ask): string {
  switch (event) {
    case 'posted':
      return 'Posted';
    case 'raised':
      return `Reward raised to ${formatCoins(rewardCoins)}`;
    case 'extended':
      return `Extended to ${formatDate(expiresAt)}`;
    case 'firstReferral':
      return 'First referral, which locked the terms';
    case 'firstAccept':
      return 'You took a contact';
    case 'ended':
      return describeEnd(ask);
  }
}

export function AskTimeline({ ask }: { ask: Ask }): ReactElement {
  const steps = ask.timeline.map((event): TimelineStep => ({
    title: titleOf(event, ask),
    detail: formatDateTime(event.at),
    state: 'done',
  }));
  if (ask.status === 'open') {
    const title = ask.rewardCoins > 0 ? 'Expires, and the reward goes back' : 'Expires';
    steps.push({ title, detail: formatDateTime(ask.expiresAt), state: 'upcoming' });
  }
  return (
    <Section title="Timeline">
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
