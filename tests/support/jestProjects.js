const path = require('node:path');

const ES_MODULE_PACKAGES = ['@noble', '@lapo', 'mrz'];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  'standard-navigation',
];

function excludeOtherPackages(packageNames) {
  return `/node_modules/(?!(${packageNames.join('|')}))`;
}

const baseProject = {
  rootDir: path.join(__dirname, '../..'),
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/bench/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|modules|tests)/(.*)$': '<rootDir>/$1/$2',
  },
};

exports.nodeProject = {
  ...baseProject,
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  transformIgnorePatterns: [excludeOtherPackages(ES_MODULE_PACKAGES)],
};

exports.nativeProject = {
  ...baseProject,
  moduleNameMapper: {
    ...baseProject.moduleNameMapper,
    // The entry that Metro uses. Worklets in the CommonJS build capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/nativeSetup.js'],
  transformIgnorePatterns: [
    excludeOtherPackages([...NATIVE_PACKAGES, ...ES_MODULE_PACKAGES]),
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
