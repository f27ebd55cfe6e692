import type { Feed } from '@vouch/contract/rules/topics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { DraftsStrip } from '@/components/compose/DraftsStrip';
import { EmptyState } from '@/components/EmptyState';
import { ComposeButton } from '@/components/posts/ComposeButton';
import { HOME_HEADER_HEIGHT, HomeHeader } from '@/components/posts/HomeHeader';
import { PostList } from '@/components/posts/PostList';
import { Screen } from '@/components/Screen';
import { useHideOnScroll } from '@/hooks/useHideOnScroll';
import { usePaged } from '@/hooks/usePaged';
import { useFeedChoice } from '@/stores/feed';

function FillYourFeed({ text }: { text: string }): ReactElement {
  return (
    <EmptyState icon="people-outline" title="Follow people or add interests" text={text}>
      <Button capsule label="Follow people" onPress={() => openScreen('FollowPeople')} />
      <Button capsule variant="outline" label="Add interests" onPress={() => openScreen('Interests')} />
    </EmptyState>
  );
}

function FeedList({ feed }: { feed: Feed }): ReactElement {
  const list = usePaged('GET /feed', { query: { feed } });
  const shortcuts = (
    <View className="-mb-1.5 gap-1" style={{ paddingTop: HOME_HEADER_HEIGHT - 6 }}>
      <ChipRow scroll label="Shortcuts">
        <Chip icon="cash-outline" label="Open Asks" onPress={() => openScreen('OpenAsks')} />
        <Chip icon="megaphone-outline" label="Post an Ask" onPress={() => openScreen('Compose', { kind: 'ask' })} />
        <Chip icon="people-outline" label="Groups" onPress={() => openScreen('Groups')} />
      </ChipRow>
      <DraftsStrip />
    </View>
  );
  return (
    <PostList
      list={list}
      header={shortcuts}
      empty={<FillYourFeed text="Their posts and Asks will show here." />}
      ending={<FillYourFeed text="You have seen everything in this feed." />}
      onScroll={useHideOnScroll()}
      progressViewOffset={HOME_HEADER_HEIGHT}
    />
  );
}

export function HomeScreen(): ReactElement {
  const feed = useFeedChoice((choice) => choice.feed);
  return (
    <Screen scroll={false} header={<View className="bg-white" style={{ height: useSafeAreaInsets().top }} />}>
      <View className="flex-1 overflow-hidden">
        <HomeHeader />
        <FeedList key={feed} feed={feed} />
        <ComposeButton />
      </View>
    </Screen>
  );
}
