// CommonJS, because Jest also loads this module and has no `import.meta`.
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

exports.SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
exports.MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
exports.DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
exports.DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
exports.OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/output');
exports.EXPO_CLI_PATH = require.resolve('expo/bin/cli');
