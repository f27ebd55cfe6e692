import { Platform } from 'react-native';

/** The exported web app is served by the API's own server. Everything else is told the address when it is built. */
const API_URL = Platform.OS === 'web' && !__DEV__ ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

export function apiUrl(path: string): string {
  return `${API_URL}${path}`;
}

/** Makes a server-relative address, such as `/media/x`, loadable. Any other address is left as it is. */
export function mediaUrl(path: string): string {
  return path.startsWith('/') ? apiUrl(path) : path;
}
