import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { InterestSheet } from './InterestSheet';
import { describeOutcome, statusBadgeOf } from './referral-words';

/** A referral as the member whom it names sees it. */
export function AnswerCard({ referral, ask }: { referral: Referral; ask: AskSummary }): ReactElement {
  const { id, referrer, answer, contactLabel } = referral;
  const { currency } = useConfig();
  const [isAnswering, setIsAnswering] = useState(false);
  const decline = useWrite('POST /referrals/:id/decline');
  const canAnswer = referral.actions.includes('decline');
  const isUnanswered = canAnswer && !answer;

  async function askToDecline(): Promise<void> {
    const message = 'The asker, and everyone who referred you to this Ask, is told that you are not interested.';
    if (await confirm({ title: 'Decline?', message, confirmLabel: 'Decline referral', isDestructive: true }))
      await decline.run({ params: { id } });
  }

  return (
    <Card testID="referral">
      <PersonRow
        person={referrer}
        detail="referred you"
        right={<Badge {...statusBadgeOf(referral, ask)} />}
        onPress={() => openScreen('UserProfile', { id: referrer.id })}
      />
      <Text weight="semibold">
        {isUnanswered && referral.status === 'pending'
          ? 'Are you interested?'
          : describeOutcome(referral, ask, currency)}
      </Text>
      {canAnswer && (
        <>
          <Text variant="small">
            {contactLabel
              ? `You are interested, and gave ${contactLabel} for the asker.`
              : 'The asker sees your profile, and no contact until you give one.'}
            {ask.rewardCoins > 0 &&
              ` ${referrer.displayName} is rewarded if you are ${ask.isJob ? 'hired' : 'chosen'}.`}
          </Text>
          <View className="flex-row gap-2">
            <Button
              capsule
              className="grow"
              variant={contactLabel ? 'outline' : 'black'}
              label={contactLabel ? 'Change contact' : 'Interested'}
              onPress={() => setIsAnswering(true)}
            />
            <Button
              capsule
              className="grow"
              variant="grey"
              label="Decline"
              isBusy={decline.isBusy}
              onPress={askToDecline}
            />
          </View>
        </>
      )}
      {isAnswering && <InterestSheet referral={referral} onClose={() => setIsAnswering(false)} />}
    </Card>
  );
}
