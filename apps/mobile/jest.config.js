function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    // Yoga is the same on both systems.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['/layout.test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/testing/nativeModules.ts',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // There is no XMLHttpRequest here, so axios reaches the stand-in through Node.
      '^axios$': require.resolve('axios'),
    },
    // Globals are slow to reach from Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transform: {
      '\\.[jt]sx?$': [
        '<rootDir>/src/testing/transform.js',
        { caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@formatjs|yoga-layout|fractional-indexing|markdown-it-cjk-friendly|get-east-asian-width))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/src/testing/startStandIn.js',
  testTimeout: 240_000,
  workerIdleMemoryLimit: '2GB',
};
