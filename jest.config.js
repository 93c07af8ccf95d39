/** Packages that publish ES modules, JSX or Flow, which Node cannot require as they are. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'fast-check',
  'gifted-charts-core',
  'immer',
  'kysely',
  'lucide-react-native',
  'pure-rand',
  'react-redux',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/setup/mockNativeLibraries.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/failOnConsoleOutput.ts',
      '<rootDir>/test/setup/installFakeTimers.ts',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{js,ts,tsx}']),
    createProject('android', [
      '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
      '<rootDir>/test/entryPoint.test.tsx',
    ]),
  ],
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 300_000,
  // A worker retains each test file's copy of React Native, and would run out of heap.
  workerIdleMemoryLimit: '1GB',
};
