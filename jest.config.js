const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Packages that are published as ES modules or with Flow syntax. */
const transformedPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'three',
  'd3-.*',
  'internmap',
];
const transformIgnorePatterns = [`/node_modules/(?!(${transformedPackages.join('|')})/)`];

const nativeProject = {
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  moduleNameMapper,
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // The sandbox resolves globals slowly, which dominates the pixel loops.
      sandboxInjectedGlobals: ['Math'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/{utils,dev,modules,workstation,test/integration}/**/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    {
      ...nativeProject,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{app,test/device}/**/*.test.{ts,tsx}'],
    },
    {
      ...nativeProject,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/device/**/*.test.{ts,tsx}'],
    },
  ],
};
