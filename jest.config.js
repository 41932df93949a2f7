const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/avatar', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { ...preset.transform, '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  testTimeout: 30000,
};
