import type { Ask } from '@vouch/contract/api/asks';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Group';
import { useShare } from '@/hooks/useShare';
import { useMe } from '@/stores/session';
import { ReferralCard } from './ReferralCard';

const SHOWN_REFERRALS = 5;
const PAY_RECORD_NOTE = 'If you accept a contact and the Ask then ends unpaid, your pay record shows it.';

/** The start of the owner's shortlist, or the caller's own referrals. */
export function AskReferrals({ ask }: { ask: Ask }): ReactElement | null {
  const isOwner = useMe().id === ask.ownerId;
  const share = useShare();
  if (ask.referrals.length === 0) {
    return ask.actions.includes('close') ? (
      <Card>
        <EmptyState
          icon="people-outline"
          title="No referrals yet"
          text="Share your Ask in a chat where people may know someone."
        >
          <Button capsule icon="paper-plane-outline" label="Share this Ask" onPress={() => share('ask', ask.id)} />
        </EmptyState>
      </Card>
    ) : null;
  }
  return (
    <Section
      title={isOwner ? 'Your shortlist' : 'Your referrals'}
      note={isOwner && ask.status === 'open' && ask.rewardCoins > 0 ? PAY_RECORD_NOTE : undefined}
    >
      {ask.referrals.slice(0, SHOWN_REFERRALS).map((referral) => (
        <ReferralCard key={referral.id} referral={referral} ask={ask} />
      ))}
      {isOwner && ask.referralCount > SHOWN_REFERRALS && (
        <Button
          variant="outline"
          label={`See all ${countOf(ask.referralCount, 'referral')}`}
          onPress={() => openScreen('Shortlist', { id: ask.id })}
        />
      )}
    </Section>
  );
}
