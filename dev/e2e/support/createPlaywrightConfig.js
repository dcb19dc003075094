import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../harness/paths.cjs';
import { SetupError } from '../../harness/SetupError.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
  if (!executablePath)
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function createPlaywrightConfig(overrides) {
  // Playwright empties its output directory, so each run has its own. Workers inherit the id.
  process.env.E2E_RUN_ID ??= String(process.pid);

  return defineConfig({
    globalSetup: './support/globalSetup.js',
    outputDir: path.join(OUTPUT_DIRECTORY, 'e2e', process.env.E2E_RUN_ID),
    preserveOutput: 'failures-only',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      actionTimeout: 15_000,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: {
        executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
        // Phones do not hint fonts, and hinting changes the width of text.
        args: ['--disable-gpu', '--font-render-hinting=none', '--disable-lcd-text'],
      },
      screenshot: 'only-on-failure',
    },
    ...overrides,
  });
}
