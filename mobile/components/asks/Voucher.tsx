import type { Referral } from '@vouch/contract/api/referrals';
import { describeScore } from '@vouch/contract/rules/people';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** Who stands behind a referral, how the asker knows them, and their record. */
export function Voucher({ referral: { referrer, connection, note } }: { referral: Referral }): ReactElement {
  const isDeleted = referrer.status === 'deleted';
  return (
    <View className="gap-2 rounded-strip bg-page p-2.5">
      {!!note && <Text selectable>“{note}”</Text>}
      <Touchable
        role="link"
        disabled={isDeleted}
        onPress={() => openScreen('UserProfile', { id: referrer.id })}
        className="min-h-11 flex-row items-center gap-2.5"
      >
        <Avatar person={referrer} size={32} />
        <View className="flex-1 gap-0.5">
          <Text variant="small" weight="bold" color="heading" numberOfLines={2}>
            {referrer.displayName} vouches
          </Text>
          {!isDeleted && (
            <Text variant="meta">
              Score {referrer.conversionScore} · {describeScore(referrer)}
            </Text>
          )}
          {!isDeleted && (
            <Badge
              icon="people-outline"
              tone={connection ? 'mint' : 'neutral'}
              label={connection ?? 'Not in your network'}
            />
          )}
        </View>
      </Touchable>
    </View>
  );
}
