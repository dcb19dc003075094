const queryPlugin = require('@tanstack/eslint-plugin-query');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const deviceLibraries = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'expo-crypto',
    'expo-haptics',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
  ],
  message: 'Only mobile/src/services/ imports device libraries. Use the services object.',
};
const httpLibraries = {
  group: ['axios'],
  message: 'Only mobile/src/api/ imports axios. Use the API client.',
};
const browserLibraries = {
  group: ['react-dom', 'react-native-web'],
  message: 'Browser code belongs in dev/.',
};

const NATIVE_WEB_GLOBALS = [
  'AbortController',
  'URL',
  'URLSearchParams',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];
const disabledDomGlobals = Object.fromEntries(
  Object.keys(globals.browser)
    .filter((name) => !NATIVE_WEB_GLOBALS.includes(name))
    .map((name) => [name, 'off']),
);

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'dev/.data/',
    'dev/output/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/src/api/schema.d.ts',
    'server/',
  ]),
  expoConfig,
  queryPlugin.configs['flat/recommended'],
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: 'mobile', from: 'dev', message: 'Nothing outside dev/ imports dev/.' },
            {
              target: 'mobile/src/api',
              from: ['mobile/src/features', 'mobile/src/store'],
              message: 'api/ imports no store and no feature. Pass a callback in.',
            },
          ],
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { globals: disabledDomGlobals },
    rules: {
      'no-console': 'error',
      ...restrictImports(deviceLibraries, httpLibraries, browserLibraries),
    },
  },
  {
    files: ['mobile/src/services/**/*.js'],
    languageOptions: { globals: { WebSocket: 'readonly' } },
    rules: restrictImports(httpLibraries, browserLibraries),
  },
  {
    files: ['mobile/src/api/**/*.js'],
    rules: restrictImports(deviceLibraries, browserLibraries),
  },
  {
    files: ['mobile/tests/**/*.js', 'mobile/**/*.test.{js,ios.js,android.js}'],
    ignores: ['mobile/src/services/**'],
    rules: restrictImports(deviceLibraries, browserLibraries),
  },
  {
    files: ['**/*.test.{js,ios.js,android.js}', 'mobile/tests/**/*.js', 'dev/acceptance/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.config.js', 'dev/**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
    files: ['dev/e2e/**/*.js'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
