const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo[^/]*',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

// The app must show Berlin time in any zone, so the tests run in another one.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  // Node has no XMLHttpRequest, which the phone build of axios needs.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  testTimeout: 60_000,
  // A worker's heap grows with each file, and Jest warns if freeing it delays the exit by 500 ms.
  workerIdleMemoryLimit: '600MB',
};
