// Stand-ins for the phone's own parts. Everything above them, and the server, is real.
const { configure } = require('@testing-library/react-native');
const { NativeModules } = require('react-native');

// A real server answers when it likes, so React is told to expect updates outside `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

configure({ asyncUtilTimeout: 20_000 });

Object.defineProperty(globalThis, 'fetch', { value: globalThis.nodeFetch, writable: true, configurable: true });

// Only netinfo's native half is replaced, so it really asks the server's /health.
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
});

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react/jsx-runtime').jsx('ExpoImage', props), {
    clearDiskCache: async () => true,
  }),
}));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: () => ({ play() {}, pause() {}, addListener: () => ({ remove() {} }) }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
