import type { Ask } from '@vouch/contract/api/asks';
import type { Referral } from '@vouch/contract/api/referrals';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Section } from '@/components/Group';
import { Text } from '@/components/Text';
import { useRead } from '@/hooks/useRead';
import { useShare } from '@/hooks/useShare';
import { useMe } from '@/stores/session';
import { ShortlistItem } from './ShortlistItem';

const SHOWN_REFERRALS = 5;
const PAY_RECORD_NOTE = 'If you accept a contact and the Ask then ends unpaid, your pay record shows it.';

const PLACES: Record<Referral['status'], number> = { converted: 0, accepted: 1, pending: 1, rejected: 2 };

function NoReferrals({ askId }: { askId: string }): ReactElement {
  const share = useShare();
  return (
    <Card>
      <Text weight="bold">No referrals yet</Text>
      <Text color="muted">You cannot refer on your own Ask. Share it in a chat where people may know someone.</Text>
      <Button capsule icon="paper-plane-outline" label="Share this Ask" onPress={() => share('ask', askId)} />
    </Card>
  );
}

/** The start of the owner's shortlist, or the caller's own referrals: the chosen one first, and ended ones last. */
export function AskReferrals({ ask }: { ask: Ask }): ReactElement | null {
  const isOwner = useMe().id === ask.ownerId;
  const winnerId = ask.closedReferralId ?? '';
  const isWinnerUnlisted = isOwner && !!winnerId && !ask.referrals.some(({ id }) => id === winnerId);
  const unlisted = useRead('GET /referrals/:id', { params: { id: winnerId } }, { enabled: isWinnerUnlisted }).data;
  const shown = [...(isWinnerUnlisted && unlisted ? [unlisted] : []), ...ask.referrals]
    .sort((one, other) => PLACES[one.status] - PLACES[other.status])
    .slice(0, SHOWN_REFERRALS);
  const isDeciding = ask.actions.includes('close');
  if (shown.length === 0) return isDeciding ? <NoReferrals askId={ask.id} /> : null;

  const note = `You cannot refer on your own Ask. ${ask.rewardCoins > 0 ? PAY_RECORD_NOTE : ''}`;
  return (
    <Section title={isOwner ? 'Your shortlist' : 'Your referrals'} note={isDeciding ? note : undefined}>
      {shown.map((referral) => (
        <ShortlistItem key={referral.id} referral={referral} ask={ask} among={shown} />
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
