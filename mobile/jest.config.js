const { createJestConfig } = require('./tests/createJestConfig');

module.exports = createJestConfig({ rootDir: __dirname });
