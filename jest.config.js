const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages, beyond Expo's own list, that ship syntax which Node cannot run. */
const UNCOMPILED = ['standard-navigation', '@shopify', '@10play'];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/__mocks__', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
  ),
  cacheDirectory: '<rootDir>/.cache/jest',
  testTimeout: 60_000,
};
