import { runInScope } from '../../harness/scope.js';
import { buildServer } from '../../harness/server.js';

/** The sign in the name of an `Etc/GMT` zone is the opposite of its UTC offset's. */
function findMiddayTimeZone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

export default function setUpRun() {
  // Devices and teams take this zone, so no calendar date changes during a run.
  process.env.TZ = findMiddayTimeZone();
  // renderApp.js unmounts the app and turns React's `act` environment off.
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  return runInScope(buildServer);
}
