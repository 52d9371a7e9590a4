const { nativeProject, nodeProject } = require('./tests/support/jestProjects');

// A zone west of UTC with daylight saving exposes a calendar date that is handled as an instant.
process.env.TZ = 'America/New_York';

module.exports = {
  // The first test of a file also transforms and loads React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/device/', '/tests/conformance/'],
    },
    {
      ...nativeProject,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/tests/faults/android/'],
    },
    {
      ...nativeProject,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: [
        '<rootDir>/{src/device,tests/acceptance,tests/faults/android}/**/*.test.{ts,tsx}',
      ],
    },
  ],
};
