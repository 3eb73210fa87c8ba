// Packages that publish JSX, Flow or ES modules under the `react-native` export condition.
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'adhan',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv/', '<rootDir>/dist/'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/testing/mock-native-modules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/configure-tests.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file also compiles React Native's lazily required modules.
  testTimeout: 120_000,
};
