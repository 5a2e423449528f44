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
      displayName: 'app',
      preset: 'jest-expo',
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
  ],
};
