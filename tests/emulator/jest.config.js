const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/emulator/*.test.ts'],
  transform: projects.find(({ displayName }) => displayName === 'logic').transform,
  setupFiles: ['<rootDir>/tests/emulator/setup.js'],
  testTimeout,
  // The purge covers every user, so test files cannot share the emulator concurrently.
  maxWorkers: 1,
};
