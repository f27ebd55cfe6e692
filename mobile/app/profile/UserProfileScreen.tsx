import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen, type ScreenProps } from '@/app/navigation/navigate';
import { MoneyButton } from '@/components/Button';
import { Group, Row } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { isGone, NotLoaded } from '@/components/Loaded';
import { FollowButton } from '@/components/profile/FollowButton';
import { InterestsCard } from '@/components/profile/InterestsCard';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { ScoreCard } from '@/components/profile/ScoreCard';
import { useProfileMenu } from '@/components/profile/useProfileMenu';
import { Screen } from '@/components/Screen';
import { useRead } from '@/hooks/useRead';
import { useMe } from '@/stores/session';
import { ProfileScreen } from './ProfileScreen';

function SomeoneElse({ id }: { id: string }): ReactElement {
  const query = useRead('GET /users/:id', { params: { id } });
  const hasListings = !!useRead('GET /listings', { query: { sellerId: id } }).data?.items.length;
  const openMenu = useProfileMenu();
  const profile = query.data;
  if (!profile || isGone(query.error)) {
    return (
      <Screen title="Profile">
        <NotLoaded query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Profile"
      scroll={false}
      action={<IconButton icon="ellipsis-horizontal" label="More" onPress={() => openMenu(profile)} />}
    >
      <ProfileContent user={profile} profile={profile}>
        <View className="flex-row gap-2 pb-1">
          <FollowButton person={profile} className="flex-1" />
          <MoneyButton
            capsule
            variant="outline"
            label="Send coins"
            className="flex-1"
            disabled={profile.status !== 'active'}
            onPress={() => openScreen('Send', { userId: id })}
          />
        </View>
        <ScoreCard score={profile} />
        {hasListings && (
          <Group>
            <Row
              icon="storefront-outline"
              label="Products and services"
              onPress={() => openScreen('Shop', { sellerId: id })}
            />
          </Group>
        )}
        <InterestsCard user={profile} />
      </ProfileContent>
    </Screen>
  );
}

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>): ReactElement {
  const { id } = route.params;
  return useMe().id === id ? <ProfileScreen /> : <SomeoneElse id={id} />;
}
