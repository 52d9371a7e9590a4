const { nodeProject } = require('../support/jestProjects');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/tests/conformance/**/*.test.ts'],
  testTimeout: 180_000,
};
