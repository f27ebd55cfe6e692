import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, sizes } from '@/constants/tokens';
import { barsHidden } from '@/hooks/useHideOnScroll';
import { haptics } from '@/lib/haptics';
import { useMe } from '@/stores/session';

const ICONS = { Home: 'home', Search: 'search', Marketplace: 'storefront', Wallet: 'wallet' } as const;

/** Black, in two pieces: four icons on the left, and the avatar alone on the right. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const me = useMe();
  const current = state.routeNames[state.index];
  const translateY = barsHidden.interpolate({ inputRange: [0, 1], outputRange: [0, sizes.tabBar + insets.bottom] });

  function tab(name: string, className: string, content: ReactNode): ReactElement {
    function press(): void {
      haptics.tap();
      const target = state.routes.find((route) => route.name === name)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      if (name !== current) navigation.navigate(name);
    }
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={name}
        aria-selected={name === current}
        onPress={press}
        className={`items-center justify-center ${className}`}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <Animated.View
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        paddingBottom: insets.bottom,
        backgroundColor: colors.page,
        alignItems: 'center',
        transform: [{ translateY }],
      }}
    >
      <View role="tablist" className="w-full max-w-column flex-row gap-[7px]" style={{ height: sizes.tabBar }}>
        <View className="flex-1 flex-row rounded-r-bar bg-ink">
          {Object.entries(ICONS).map(([name, icon]) =>
            tab(
              name,
              'flex-1',
              <Icon
                name={name === current ? icon : `${icon}-outline`}
                size={24}
                color={name === current ? 'white' : 'line'}
              />,
            ),
          )}
        </View>
        {tab(
          'Profile',
          'w-14 rounded-l-bar bg-ink',
          <View className={`rounded-full border-2 p-px ${current === 'Profile' ? 'border-white' : 'border-ink'}`}>
            <Avatar person={me} size={32} />
          </View>,
        )}
      </View>
    </Animated.View>
  );
}
