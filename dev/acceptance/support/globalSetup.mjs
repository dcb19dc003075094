import { runInScope } from '../../harness/scope.js';
import { buildServer } from '../../harness/server.js';

export default function setUpRun() {
  return runInScope(buildServer);
}
