import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone without a motor rejects, which changes nothing for the action.
export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
