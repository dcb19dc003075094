const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'expo',
  'immer',
  'internmap',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject({ watchPlugins, ...preset }, projectOptions) {
  const [, presetBabelOptions] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [
    'babel-jest',
    { ...presetBabelOptions, configFile: require.resolve('../babel.config') },
  ];

  return {
    ...preset,
    clearMocks: true,
    setupFiles: [...preset.setupFiles, require.resolve('./mockNativeLibraries')],
    setupFilesAfterEnv: [require.resolve('./failOnConsoleProblems')],
    testMatch: ['**/*.test.js', `**/*.test.${preset.haste.defaultPlatform}.js`],
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      // Babel loads these itself while it transforms.
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    ...projectOptions,
  };
}

/**
 * Creates a Jest configuration that runs `*.test.js` as iOS and as Android, and `*.test.ios.js`
 * and `*.test.android.js` as that platform only.
 *
 * @param {{ rootDir: string }} projectOptions Jest project options, applied to both platforms.
 */
function createJestConfig(projectOptions) {
  return {
    projects: [getIOSPreset(), getAndroidPreset()].map((preset) =>
      createProject(preset, projectOptions),
    ),
    // React Native loads modules lazily, so with a cold cache the first render includes Babel.
    testTimeout: 60_000,
  };
}

module.exports = { createJestConfig };
