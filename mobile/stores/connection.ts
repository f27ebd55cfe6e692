import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { apiUrl } from '@/lib/api/address';

/** Online means that our server answers. A working network without it counts as offline. */
export const useConnection = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnection((connection) => connection.isOnline);
}

export function checkConnection(): void {
  void NetInfo.refresh();
}

/** One call's fate is only a hint, so a surprise makes netinfo look again. */
export function reportReachability(didReachServer: boolean): void {
  if (didReachServer !== useConnection.getState().isOnline) checkConnection();
}

export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: apiUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 2000,
    reachabilityLongTimeout: 60_000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });
  // Replaces TanStack's own listener, which believes the browser.
  onlineManager.setEventListener(() => undefined);
  const stopListening = NetInfo.addEventListener(({ isInternetReachable: isOnline }) => {
    if (typeof isOnline !== 'boolean') return;
    useConnection.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkConnection();
  });
  // In Chromium netinfo listens only for a change of the connection's type.
  if (Platform.OS === 'web') window.ononline = window.onoffline = checkConnection;
  return () => {
    stopListening();
    appState.remove();
  };
}
