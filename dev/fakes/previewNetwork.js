import { createFakeNetwork } from '../../mobile/tests/fakes/fakeNetwork';

const IS_ONLINE_KEY = 'device:isOnline';

/** Airplane mode survives a reload of the tab, so the app can be started offline. */
export function createPreviewNetwork() {
  const network = createFakeNetwork();
  network.setOnline(sessionStorage.getItem(IS_ONLINE_KEY) !== 'false');
  network.subscribe((isOnline) => sessionStorage.setItem(IS_ONLINE_KEY, String(isOnline)));
  return network;
}
