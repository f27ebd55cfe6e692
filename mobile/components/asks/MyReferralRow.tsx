import type { ReferralOnAsk } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { formatAge } from '@/lib/dates';
import { describeOutcome, refereeNameOf, statusBadgeOf } from './referral-words';

export function MyReferralRow({ referral }: { referral: ReferralOnAsk }): ReactElement {
  const { id, ask, role, referrer, status } = referral;
  const { currency } = useConfig();
  const needsAnswer = referral.actions.includes('showInterest') && !referral.answer;
  return (
    <Card onPress={() => openScreen('Referral', { id })}>
      <View className="flex-row items-center gap-2">
        <Text weight="bold" numberOfLines={1} className="flex-1">
          {role === 'referee' ? `From ${referrer.displayName}` : refereeNameOf(referral)}
        </Text>
        <Badge {...statusBadgeOf(referral, ask)} />
      </View>
      <View className="gap-0.5 rounded-strip border border-line p-2.5">
        <Text variant="meta" numberOfLines={1}>
          {ask.author.displayName} · {formatAge(ask.createdAt)}
        </Text>
        <Text variant="small" color="heading" numberOfLines={2}>
          {ask.isAvailable ? ask.text : 'This Ask is no longer available.'}
        </Text>
      </View>
      <Text variant="small" weight="semibold" color={status === 'converted' ? 'success' : 'muted'}>
        {needsAnswer ? 'Waiting for your answer.' : describeOutcome(referral, ask, currency)}
      </Text>
    </Card>
  );
}
