import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { SetupError } from './SetupError.js';
import { waitUntil } from './waitUntil.js';

const RETAINED_LINE_COUNT = 60;
const OUTPUT_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 5000;

/** Starts a child process that ends with `scope`. `onLine` receives its stdout and stderr. */
export async function startProcess(scope, { command, args, cwd, env, onLine }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = new Promise((resolve) => {
    child.once('close', (exitCode, signal) => resolve(exitCode ?? signal));
  });

  const recentLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      recentLines.push(line);
      if (recentLines.length > RETAINED_LINE_COUNT) recentLines.shift();
      onLine?.(line);
    });
  }

  const getOutput = () => recentLines.join('\n');

  function waitForOutput(text) {
    function hasOutput() {
      const exitStatus = child.exitCode ?? child.signalCode;
      if (exitStatus !== null)
        throw new Error(`${command} exited with ${exitStatus}:\n${getOutput()}`);
      return getOutput().includes(text);
    }
    return waitUntil(hasOutput, {
      description: `${command} to print ${text}`,
      timeoutMs: OUTPUT_TIMEOUT_MS,
    });
  }

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(timer);
  }

  try {
    await once(child, 'spawn');
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new SetupError(`${command} was not found. Install it and add it to PATH.`);
  }
  scope.defer(stop);

  return { pid: child.pid, exit, stop, getOutput, waitForOutput };
}

/** Runs a process to completion, and resolves with the last lines of its output. */
export async function runProcess(scope, options) {
  const child = await startProcess(scope, options);
  const exitStatus = await child.exit;
  if (exitStatus !== 0) {
    const commandLine = [options.command, ...options.args].join(' ');
    throw new Error(`${commandLine} exited with ${exitStatus}:\n${child.getOutput()}`);
  }
  return child.getOutput();
}
