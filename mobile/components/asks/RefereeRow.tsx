import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge, IconDisc } from '@/components/Badge';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { refereeNameOf, statusBadgeOf } from './referral-words';

function describeAnswer({ answer, status }: Referral): string | undefined {
  if (answer) return answer === 'interested' ? 'Interested' : 'Not interested';
  return status === 'pending' || status === 'accepted' ? 'No answer yet' : undefined;
}

/** The person referred, their answer, and the referral's status. */
export function RefereeRow({ referral, ask }: { referral: Referral; ask: AskSummary }): ReactElement {
  const { referee } = referral;
  const status = <Badge {...statusBadgeOf(referral, ask)} />;
  const detail = [referee ? referee.handle && `@${referee.handle}` : 'Outside contact', describeAnswer(referral)]
    .filter(Boolean)
    .join(' · ');
  if (referee) {
    return (
      <PersonRow
        person={referee}
        detail={detail}
        right={status}
        onPress={() => openScreen('UserProfile', { id: referee.id })}
      />
    );
  }
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <IconDisc icon="person-outline" tone={referral.answer === 'interested' ? 'success' : 'neutral'} />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {refereeNameOf(referral)}
        </Text>
        <Text variant="meta">{detail}</Text>
      </View>
      {status}
    </View>
  );
}
