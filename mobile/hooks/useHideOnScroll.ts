import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const SLIDE_MS = 180;
const ALWAYS_SHOWN_ABOVE_Y = 120;
const TURN_DISTANCE = 16;

/** 0 while the tab bar shows and 1 while it is away. Home's header and compose button slide with it. */
export const barsHidden = new Animated.Value(0);

let areHidden = false;

function slideBars(shouldHide: boolean): void {
  if (shouldHide === areHidden || useReducedMotion.getState()) return;
  areHidden = shouldHide;
  Animated.timing(barsHidden, {
    toValue: Number(shouldHide),
    duration: SLIDE_MS,
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** An `onScroll` that hides the bars on the way down, and brings them back on the way up or on leaving. */
export function useHideOnScroll(): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const lastY = useRef(0);
  useFocusEffect(useCallback(() => () => slideBars(false), []));
  return useCallback(({ nativeEvent: { contentOffset } }) => {
    const { y } = contentOffset;
    if (y >= ALWAYS_SHOWN_ABOVE_Y && Math.abs(y - lastY.current) < TURN_DISTANCE) return;
    slideBars(y >= ALWAYS_SHOWN_ABOVE_Y && y > lastY.current);
    lastY.current = y;
  }, []);
}
