const { availableParallelism } = require('node:os');

// Without this, jest-expo replaces fetch with a stub that sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@bugsnag',
  '@rnw-community',
];

const roots = ['<rootDir>/src', '<rootDir>/dev'];

// These import nothing from React Native, whose setup costs more than their tests.
const NODE_DIRECTORIES = ['src/utils', 'dev/fakes'];

// Only these branch on the platform. The navigation tests also mount the whole app.
const ANDROID_DIRECTORIES = ['src/services', 'src/navigation'];

function buildTestGlob(directory) {
  return `<rootDir>/${directory}/**/*.test.js`;
}

function createPhoneProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: directories.map(buildTestGlob),
    testPathIgnorePatterns: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    { displayName: 'node', roots, testMatch: NODE_DIRECTORIES.map(buildTestGlob) },
    createPhoneProject('ios', ['src', 'dev']),
    createPhoneProject('android', ANDROID_DIRECTORIES),
  ],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a cold run also transpiles React Native's lazily loaded modules.
  testTimeout: 60_000,
};
