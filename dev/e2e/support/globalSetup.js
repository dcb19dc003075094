import sirv from 'sirv';

import { buildExpoCommand } from '../../harness/expo.js';
import { startHttpServer } from '../../harness/httpServer.js';
import { DEV_DIRECTORY } from '../../harness/paths.cjs';
import { runProcess } from '../../harness/processes.js';
import { createScope } from '../../harness/scope.js';
import { createTemporaryDirectory } from '../../harness/temporaryDirectory.js';
import { createDemoTemplate } from './demoBackend.js';

/**
 * The bundle is exported once, so that a file saved during the run reloads no page. Tests get a
 * development bundle, which keeps React's warnings.
 */
async function servePreview(scope, { isReleaseBundle }) {
  const outputDirectory = await createTemporaryDirectory(scope);
  const modeArgs = isReleaseBundle ? [] : ['--dev', '--no-minify'];
  await runProcess(
    scope,
    buildExpoCommand({
      args: ['export', '--platform', 'web', ...modeArgs, '--output-dir', outputDirectory],
      cwd: DEV_DIRECTORY,
    }),
  );
  return startHttpServer(scope, { handleRequest: sirv(outputDirectory, { single: true }) });
}

export default async function setUpRun({ metadata }) {
  const scope = createScope();
  const results = await Promise.allSettled([
    servePreview(scope, metadata),
    createDemoTemplate(scope),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    await scope.close();
    throw failure.reason;
  }

  // Playwright passes values to its workers through the environment.
  const [previewUrl, demoTemplate] = results.map(({ value }) => value);
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_DEMO_TEMPLATE = JSON.stringify(demoTemplate);
  return scope.close;
}
