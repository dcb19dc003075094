import { startBackend } from '../harness/backend.js';
import { getDatabase } from '../harness/database.js';
import { buildExpoCommand } from '../harness/expo.js';
import { DEV_DIRECTORY, MOBILE_DIRECTORY } from '../harness/paths.cjs';
import { requireFreePort } from '../harness/ports.js';
import { startProcess } from '../harness/processes.js';
import { buildServer } from '../harness/server.js';
import { SetupError } from '../harness/SetupError.js';
import { startInboxApi } from '../mail/inboxApi.js';
import { DEMO_USERS } from '../seed/demoUsers.js';
import {
  ensureMediaDirectory,
  isSeedRequired,
  loadJwtSecret,
  resetDevelopmentData,
} from './developmentData.js';
import { runScript } from './runScript.js';

const bindAddress = process.env.BIND_ADDRESS ?? '127.0.0.1:3000';
const serverPort = Number(bindAddress.split(':').at(-1));
const publicUrl = process.env.PUBLIC_URL ?? `http://127.0.0.1:${serverPort}`;
const inboxPort = Number(process.env.INBOX_PORT ?? 8025);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);
const previewUrl = `http://localhost:${previewPort}`;

function createLinePrinter(label) {
  return (line) => {
    if (line.trim()) console.log(`[${label}] ${line}`);
  };
}

async function startMetro(scope, { label, args, ...options }) {
  const metro = await startProcess(
    scope,
    buildExpoCommand({ args: ['start', ...args], onLine: createLinePrinter(label), ...options }),
  );
  await metro.waitForOutput('Waiting on');
  return metro;
}

function printSummary(backend) {
  const logins = Object.entries(DEMO_USERS).map(
    ([role, { email, displayName }]) => `  ${role.padEnd(9)}${email.padEnd(22)}${displayName}`,
  );
  console.log(`
Cagework is running. Ctrl-C stops it.

  Preview  ${previewUrl}
  API      ${backend.apiBaseUrl}
  Metro    http://localhost:${metroPort}
  SMTP     ${backend.inbox.smtpUrl}

Test logins (the codes arrive in the preview's inbox):

${logins.join('\n')}
`);
}

async function rejectOnExit(label, child) {
  const exitStatus = await child.exit;
  throw new SetupError(`The ${label} process exited with ${exitStatus}. See its output above.`);
}

await runScript(async (scope) => {
  const database = getDatabase();
  const shouldSeed = await isSeedRequired(database);
  await requireFreePort({ port: serverPort, settingName: 'BIND_ADDRESS' });
  await requireFreePort({ port: inboxPort, settingName: 'INBOX_PORT' });
  await requireFreePort({ port: metroPort, settingName: 'METRO_PORT' });
  await requireFreePort({ port: previewPort, settingName: 'PREVIEW_PORT' });

  await buildServer(scope);
  if (shouldSeed) await resetDevelopmentData(scope, database);

  const backend = await startBackend(scope, {
    database,
    mediaDirectory: await ensureMediaDirectory(database),
    port: serverPort,
    jwtSecret: await loadJwtSecret(),
    env: { BIND_ADDRESS: bindAddress, PUBLIC_URL: publicUrl, CORS_ORIGIN: previewUrl },
    onLine: createLinePrinter('server'),
  });
  const inboxUrl = await startInboxApi(scope, {
    inbox: backend.inbox,
    corsOrigin: previewUrl,
    port: inboxPort,
  });
  const [phoneMetro, previewMetro] = await Promise.all([
    startMetro(scope, {
      label: 'metro',
      cwd: MOBILE_DIRECTORY,
      args: ['--dev-client', '--port', String(metroPort)],
    }),
    startMetro(scope, {
      label: 'preview',
      cwd: DEV_DIRECTORY,
      args: ['--localhost', '--port', String(previewPort)],
      env: { EXPO_PUBLIC_API_URL: backend.apiBaseUrl, EXPO_PUBLIC_INBOX_URL: inboxUrl },
    }),
  ]);

  printSummary(backend);
  await Promise.race([
    rejectOnExit('server', backend.server),
    rejectOnExit('metro', phoneMetro),
    rejectOnExit('preview', previewMetro),
  ]);
});
