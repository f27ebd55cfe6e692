import { type ReactElement, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { cardShadow, sizes } from '@/constants/tokens';
import { dismissToast, useToast } from '@/stores/toast';
import { KeyboardStickyView } from './keyboard';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a screen's footer. */
const LIFT = 84;

const place = {
  position: 'absolute',
  left: sizes.gutter,
  right: sizes.gutter,
  zIndex: 20,
  alignItems: 'center',
} as const;

/** On the web a sheet covers the whole app and so brings a host of its own. The newest host shows the toast. */
const useHosts = create<string[]>(() => []);

export function ToastHost(): ReactElement | null {
  const id = useId();
  const isTopmost = useHosts((hosts) => hosts.at(-1) === id);
  const { current } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);

  if (!current || !isTopmost) return null;
  const { message, action } = current;
  return (
    <KeyboardStickyView pointerEvents="box-none" offset={{ opened: bottom }} style={[place, { bottom: bottom + LIFT }]}>
      <View
        pointerEvents={action ? 'auto' : 'none'}
        className="min-h-11 max-w-full flex-row items-center rounded-control bg-heading"
        style={cardShadow}
      >
        <Text role="status" color="white" className="max-w-md shrink px-4 py-2.5">
          {message}
        </Text>
        {action && (
          <Touchable
            className="min-h-11 justify-center pl-1 pr-4"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text weight="bold" color="mint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}
