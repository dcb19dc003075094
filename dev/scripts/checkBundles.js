import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { buildExpoCommand } from '../harness/expo.js';
import { MOBILE_DIRECTORY } from '../harness/paths.cjs';
import { runProcess } from '../harness/processes.js';
import { createTemporaryDirectory } from '../harness/temporaryDirectory.js';
import { runScript } from './runScript.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
// Source maps name modules relative to the repository root.
const APP_SOURCE = '/mobile/App.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|mobile\/tests|node_modules\/react-native-web)\//;

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function checkBundle(platform, bundlePath) {
  assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} must be Hermes bytecode`);

  const { sources } = await readJson(`${bundlePath}.map`);
  assert(sources.includes(APP_SOURCE), `the ${platform} source map must list ${APP_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `the ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
  );

  const { size } = await stat(bundlePath);
  assert(
    size < MAX_BYTECODE_BYTES,
    `the ${platform} bundle must be under ${MAX_BYTECODE_BYTES} bytes, got ${size}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no development code`);
}

await runScript(async (scope) => {
  const outputDirectory = await createTemporaryDirectory(scope);
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runProcess(
    scope,
    buildExpoCommand({
      args: ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory],
      cwd: MOBILE_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: 'https://cagework.example.com' },
      onLine: console.log,
    }),
  );

  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    await checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
});
