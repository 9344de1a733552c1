// Packages that publish untranspiled ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // React Native loads modules lazily, so a cold transform runs inside the first test.
  testTimeout: 180000,
  collectCoverageFrom: [
    'src/**/*.{ts,tsx}',
    '!src/adapters/native/**',
    '!src/services/generated/**',
    '!**/*.d.ts',
  ],
  coverageThreshold: {global: {lines: 85}},
};
