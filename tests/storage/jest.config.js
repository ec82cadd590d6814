const { projects, testTimeout } = require('../../jest.config');

const { testPathIgnorePatterns, ...nodeProject } = projects.find(
  ({ displayName }) => displayName === 'domain',
);

/** The tests that need a real SeaweedFS. `npm run test:storage` starts one and runs them. */
module.exports = {
  ...nodeProject,
  displayName: 'storage',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/storage/*.test.ts'],
  testTimeout,
};
