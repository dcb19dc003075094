import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

import { startBackend } from '../../harness/backend.js';
import { createScope } from '../../harness/scope.js';
import { createTeam } from '../../harness/team.js';

/**
 * Gives each test file its own server, database and inbox. The harness runs outside Jest's sandbox,
 * where React Native's preset has not replaced `fetch`, `FormData` and the timers.
 */
export default class BackendEnvironment extends ReactNativeEnvironment {
  #scope = createScope();

  async setup() {
    await super.setup();
    const backend = await startBackend(this.#scope);
    this.global.harness = { backend, createTestTeam: (options) => createTeam(backend, options) };
  }

  async teardown() {
    await super.teardown();
    await this.#scope.close();
  }
}
