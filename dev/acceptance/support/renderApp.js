import { configure, renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../../mobile/App';
import { createFakeServices } from '../../../mobile/tests/fakes/createFakeServices';
import { signInDevice } from '../../harness/signIn';

// `findBy` and `waitFor` wait for a real server.
configure({ asyncUtilTimeout: 15_000 });

/** Creates a device that reaches this test file's server. */
export function createTestServices(overrides) {
  return createFakeServices({ apiBaseUrl: globalThis.harness.backend.apiBaseUrl, ...overrides });
}

/** Renders the whole app, signed in as `member` when there is one. */
export async function renderApp({ member, services = createTestServices() } = {}) {
  if (member) await signInDevice(services, member);

  const view = await renderAsync(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );

  async function restartApp() {
    await view.unmountAsync();
    return renderApp({ services });
  }

  return { services, view, restartApp };
}
