import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// Reanimated has such a hook, but using it would load Reanimated before the first screen.
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => set(isReduced, true));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => set(isReduced, true));
  return false;
});
