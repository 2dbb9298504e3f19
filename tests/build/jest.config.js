const { projects } = require('../../jest.config');

const { transform } = projects.find(({ displayName }) => displayName === 'logic');

/** Tests of what the build tools generate. `globalSetup` runs `expo prebuild` once for all of them. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/build'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 600_000,
  transform,
  globalSetup: '<rootDir>/tests/build/runPrebuild.js',
  globalTeardown: '<rootDir>/tests/build/removePrebuild.js',
};
