import type { AskSummary } from '@vouch/contract/api/ask-summary';
import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge, IconDisc } from '@/components/Badge';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { DuplicateBadge } from './DuplicateBadge';
import { refereeNameOf, statusBadgeOf } from './referral-words';

function Referee({ referral, status }: { referral: Referral; status: ReactElement }): ReactElement {
  const { referee } = referral;
  if (referee) {
    return (
      <PersonRow
        person={referee}
        detail={referee.handle && `@${referee.handle}`}
        right={status}
        onPress={() => openScreen('UserProfile', { id: referee.id })}
      />
    );
  }
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <IconDisc icon="person-outline" />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {refereeNameOf(referral)}
        </Text>
        <Text variant="meta">Outside contact</Text>
      </View>
      {status}
    </View>
  );
}

/** The person referred and the referral's status. While it is live, also their answer and who named them first. */
export function RefereeRow({ referral, ask }: { referral: Referral; ask: AskSummary }): ReactElement {
  return (
    <View className="gap-2">
      <Referee referral={referral} status={<Badge {...statusBadgeOf(referral, ask)} />} />
      {!referral.settledAt && (
        <View className="flex-row flex-wrap gap-1.5">
          {referral.answer ? (
            <Badge tone="success" icon="checkmark-circle" label="Interested" />
          ) : (
            <Badge icon="hourglass-outline" label="No answer yet" />
          )}
          <DuplicateBadge referral={referral} />
        </View>
      )}
    </View>
  );
}
