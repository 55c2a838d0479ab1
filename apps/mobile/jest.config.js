const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const untranspiledPackages = ['@?react-native', '@?expo', '@react-navigation', 'standard-navigation', '@shopify'];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`, ...transformIgnorePatterns.slice(1)],
  // Only catches a hang: the first render of a suite also compiles React Native.
  testTimeout: 180_000,
};
