import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/tokens';

export function useIsInTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** How much of the screen's foot is covered by the home bar and, on a tab, by the tab bar. */
export function useBottomSpace(): number {
  return useSafeAreaInsets().bottom + (useIsInTabs() ? sizes.tabBar : 0);
}
