import { configure, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../../mobile/App';
import { configureRealTimers } from '../../../mobile/tests/configureRealTimers';
import { createFakeServices } from '../../../mobile/tests/fakes/createFakeServices';
import { createFakeHttpAdapter } from '../../../mobile/tests/fakes/fakeHttpAdapter';
import { createFakeNetwork } from '../../../mobile/tests/fakes/fakeNetwork';
import { signInDevice } from '../../harness/signIn';
import { createApiRoutes } from './apiRoutes';

// `waitFor` waits for a real server.
configure({ asyncUtilTimeout: 15_000 });
configureRealTimers();

// A real server answers and sends events at any time, so no `act` scope can contain the updates.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

let mountedApp = null;

function unmountApp() {
  mountedApp?.unmount();
  mountedApp = null;
}

afterEach(unmountApp);

/** Creates a device that reaches this test file's server through `services.apiRoutes`. */
export function createTestServices() {
  const { apiBaseUrl } = globalThis.harness.backend;
  const network = createFakeNetwork();
  const apiRoutes = createApiRoutes();
  const httpAdapter = createFakeHttpAdapter({ network, adapter: apiRoutes.sendRequest });
  return { ...createFakeServices({ apiBaseUrl, network, httpAdapter }), apiRoutes };
}

/** Renders the whole app, signed in as `member` when there is one. Unmounts any earlier app. */
export async function renderApp({ member, services = createTestServices() } = {}) {
  unmountApp();
  if (member) await signInDevice(services, member);

  mountedApp = render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );

  return { services, restartApp: () => renderApp({ services }) };
}
