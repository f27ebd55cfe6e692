import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { InterestsCard } from '@/components/profile/InterestsCard';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { ScoreCard } from '@/components/profile/ScoreCard';
import { Shortcuts } from '@/components/profile/Shortcuts';
import { Screen } from '@/components/Screen';
import { useMenu } from '@/hooks/useMenu';
import { useRead } from '@/hooks/useRead';
import { useMe } from '@/stores/session';

export function ProfileScreen(): ReactElement {
  const me = useMe();
  const profile = useRead('GET /users/:id', { params: { id: me.id } }).data;
  const openMenu = useMenu();
  const showMore = (): void =>
    openMenu([
      { label: 'Follow people', icon: 'person-add-outline', onPress: () => openScreen('FollowPeople') },
      {
        label: 'Delete account',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => openScreen('DeleteAccount'),
      },
    ]);

  return (
    <Screen
      title="Profile"
      scroll={false}
      action={<IconButton icon="ellipsis-horizontal" label="More" onPress={showMore} />}
    >
      <ProfileContent user={me} profile={profile}>
        <View className="flex-row gap-2 pb-1">
          <Button capsule label="Edit" className="flex-1" onPress={() => openScreen('EditProfile')} />
          <Button
            capsule
            variant="outline"
            label="Settings"
            className="flex-1"
            onPress={() => openScreen('Settings')}
          />
        </View>
        <ScoreCard score={profile ?? me} />
        <Shortcuts type={me.type} />
        <InterestsCard user={me} onPress={() => openScreen('Interests')} />
      </ProfileContent>
    </Screen>
  );
}
