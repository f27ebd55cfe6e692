const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testEnvironment: '<rootDir>/test/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native-modules.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@shopify|nativewind))',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 120_000,
  // The app's cache and its connection check keep timers for as long as it lives.
  forceExit: true,
};
