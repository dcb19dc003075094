const { createJestConfig } = require('../../mobile/tests/createJestConfig');

module.exports = {
  ...createJestConfig({
    rootDir: __dirname,
    testEnvironment: '<rootDir>/support/BackendEnvironment.mjs',
  }),
  globalSetup: '<rootDir>/support/globalSetup.mjs',
  // A worker's heap grows with each file, and freeing a large one takes longer than the 500 ms
  // that Jest allows a worker to exit.
  workerIdleMemoryLimit: '600MB',
};
