const { createJestConfig } = require('../../mobile/tests/createJestConfig');

module.exports = {
  ...createJestConfig({
    rootDir: __dirname,
    testEnvironment: '<rootDir>/support/BackendEnvironment.mjs',
  }),
  globalSetup: '<rootDir>/support/globalSetup.mjs',
};
