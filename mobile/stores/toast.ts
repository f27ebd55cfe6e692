import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ current?: Toast }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ current: undefined });
}

export function toast(message: string, action?: Toast['action']): void {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useToast.setState({ current: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}
