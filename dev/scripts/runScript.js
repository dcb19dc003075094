import { constants } from 'node:os';

import { createScope } from '../harness/scope.js';
import { SetupError } from '../harness/SetupError.js';

function waitForSignalExitCode() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

/** Runs `main` until it ends or a signal arrives, then closes its scope and exits. */
export async function runScript(main) {
  const scope = createScope();
  try {
    process.exitCode = await Promise.race([waitForSignalExitCode(), main(scope).then(() => 0)]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
  await scope.close();
  process.exit();
}
