import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { cardShadow, sizes } from '@/constants/tokens';
import { useBottomSpace } from '@/hooks/useBottomSpace';
import { barsHidden } from '@/hooks/useHideOnScroll';

const SIZE = 56;

export function ComposeButton(): ReactElement {
  const bottom = useBottomSpace() + sizes.gutter;
  const translateY = barsHidden.interpolate({ inputRange: [0, 1], outputRange: [0, bottom + SIZE + sizes.gutter] });
  return (
    <Animated.View style={{ position: 'absolute', right: sizes.gutter, bottom, transform: [{ translateY }] }}>
      <Touchable
        aria-label="Compose"
        onPress={() => openScreen('Compose')}
        className="items-center justify-center rounded-full bg-ink"
        style={{ width: SIZE, height: SIZE, ...cardShadow }}
      >
        <Icon name="add" size={30} color="white" />
      </Touchable>
    </Animated.View>
  );
}
