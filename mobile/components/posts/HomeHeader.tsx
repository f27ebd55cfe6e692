import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Bell } from '@/components/activity/Bell';
import { Capsules } from '@/components/Capsules';
import { Wordmark } from '@/components/Wordmark';
import { barsHidden } from '@/hooks/useHideOnScroll';
import { haptics } from '@/lib/haptics';
import { useFeedChoice } from '@/stores/feed';
import { FEED_OPTIONS } from './looks';

export const HOME_HEADER_HEIGHT = 105;

const translateY = barsHidden.interpolate({ inputRange: [0, 1], outputRange: [0, -HOME_HEADER_HEIGHT] });

/** Lies over the top of the feed, and slides away with the tab bar. */
export function HomeHeader(): ReactElement {
  const { feed, setFeed } = useFeedChoice();
  return (
    <Animated.View style={{ position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, transform: [{ translateY }] }}>
      <View className="border-b border-line bg-white px-3" style={{ height: HOME_HEADER_HEIGHT }}>
        <View className="-mr-2 h-[52px] flex-row items-center justify-between">
          <Wordmark />
          <Bell />
        </View>
        <Capsules
          isInBar
          label="Feed"
          options={FEED_OPTIONS}
          value={feed}
          onChange={(chosen) => {
            haptics.tap();
            setFeed(chosen);
          }}
        />
      </View>
    </Animated.View>
  );
}
