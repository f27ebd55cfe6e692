import type { User } from '@vouch/contract/api/accounts';
import type { Profile } from '@vouch/contract/api/profile';
import { describeConnection } from '@vouch/contract/rules/people';
import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Cover } from './Cover';

function Count({ label, count, onPress }: { label: string; count?: number; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-11 flex-1 items-center justify-center">
      <Text variant="heading" weight="bold">
        {count === undefined ? '–' : formatCount(count)}
      </Text>
      <Text variant="meta">{label}</Text>
    </Touchable>
  );
}

/** Cover, photo, counts, name and bio. One's own shows before `profile` has loaded, and offline. */
export function Identity({ user, profile }: { user: User; profile?: Profile }): ReactElement {
  const { id } = user;
  const business = profile?.business;
  const connection = profile && describeConnection(profile);
  const businessLine = business && [business.name !== user.displayName && business.name, business.category];
  return (
    <View>
      <Cover isBusiness={user.type === 'business'} />
      <View className="-mt-4 gap-2 rounded-t-sheet bg-page px-3">
        <View className="flex-row items-end gap-2">
          <View className="-mt-9 rounded-full bg-white p-1">
            <Avatar person={user} size={88} />
          </View>
          <Count
            label={profile?.followerCount === 1 ? 'Follower' : 'Followers'}
            count={profile?.followerCount}
            onPress={() => openScreen('Followers', { id })}
          />
          <Count label="Following" count={profile?.followingCount} onPress={() => openScreen('Following', { id })} />
        </View>
        <View>
          <Text role="heading" variant="title">
            {user.displayName}
          </Text>
          <Text color="muted">{[`@${user.handle}`, ...(businessLine ?? [])].filter(Boolean).join(' · ')}</Text>
        </View>
        {!!user.bio && <Text>{user.bio}</Text>}
        <View className="flex-row flex-wrap gap-1.5">
          {!!connection && <Badge tone="mint" icon="people" label={connection} />}
          {business?.verified ? (
            <Badge tone="info" icon="checkmark-circle" label="Verified business" />
          ) : (
            user.type === 'business' && <Badge icon="storefront-outline" label="Business" />
          )}
          {user.type === 'admin' && <Badge tone="black" label="Admin" />}
          {user.status === 'frozen' && <Badge tone="danger" icon="snow-outline" label="Frozen" />}
          {user.isSample && <Badge label="Sample" />}
        </View>
      </View>
    </View>
  );
}
