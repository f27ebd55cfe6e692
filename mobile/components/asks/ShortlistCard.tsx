import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ReferralOffer } from '@/components/market/ReferralOffer';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { useWrite } from '@/hooks/useWrite';
import { askReason } from '@/stores/dialog';
import { ContactStrip } from './ContactStrip';
import { RefereeRow } from './RefereeRow';
import { describeOutcome, refereeNameOf } from './referral-words';
import { Voucher } from './Voucher';

interface ShortlistCardProps {
  referral: Referral;
  ask: AskSummary;
}

const COMMON_REASONS = ['Not what I need', 'Too far away', 'Over my budget', 'I already know them', 'No reply'];

function Decision({ referral, ask }: ShortlistCardProps): ReactElement {
  const params = { id: referral.id };
  const name = refereeNameOf(referral);
  const accept = useWrite('POST /referrals/:id/accept');
  const reject = useWrite('POST /referrals/:id/reject');

  async function askToReject(): Promise<void> {
    const reason = await askReason({
      title: `Reject ${name}?`,
      message: `${referral.referrer.displayName} sees your reason. This cannot be undone.`,
      suggestions: COMMON_REASONS,
      confirmLabel: 'Reject referral',
    });
    if (reason) await reject.run({ params, body: { reason } });
  }

  const choose = ask.isJob ? 'Hire' : 'Choose';
  return (
    <View className="flex-row gap-2">
      {referral.actions.includes('accept') ? (
        <Button
          capsule
          className="flex-1"
          label="Accept"
          aria-label={`Accept ${name}`}
          isBusy={accept.isBusy}
          onPress={() => accept.run({ params })}
        />
      ) : (
        <Button
          capsule
          className="flex-1"
          label={choose}
          aria-label={`${choose} ${name}`}
          onPress={() => openScreen('CloseAsk', { id: ask.id, referralId: referral.id })}
        />
      )}
      <Button
        capsule
        variant="grey"
        className="flex-1"
        label="Reject"
        aria-label={`Reject ${name}`}
        isBusy={reject.isBusy}
        onPress={askToReject}
      />
    </View>
  );
}

/** A referral as the Ask's owner sees it. One that is out of the running takes less room. */
export function ShortlistCard({ referral, ask }: ShortlistCardProps): ReactElement {
  const { currency } = useConfig();
  return (
    <Card testID="referral">
      <RefereeRow referral={referral} ask={ask} />
      {referral.rejection ? (
        <Text variant="small" numberOfLines={3}>
          From {referral.referrer.displayName}
          {referral.note && `: “${referral.note}”`}
        </Text>
      ) : (
        <Voucher referral={referral} />
      )}
      <ContactStrip referral={referral} />
      <ReferralOffer askId={ask.id} referralId={referral.id} role="owner" />
      {referral.actions.includes('reject') ? (
        <Decision key={referral.id} referral={referral} ask={ask} />
      ) : (
        <Text variant="small" weight="semibold" color={referral.status === 'converted' ? 'success' : 'muted'}>
          {describeOutcome(referral, ask, currency)}
        </Text>
      )}
    </Card>
  );
}
