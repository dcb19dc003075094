import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { AxiosError, CanceledError } from 'axios';

import { createCurrentClient, restoreSignIn } from '../../../mobile/src/features/auth/authActions';
import { setOnline } from '../../../mobile/src/store/connectivitySlice';
import { createSyncSender } from '../../../mobile/src/sync/createSyncSender';
import { createFakeServices } from '../../../mobile/tests/fakes/createFakeServices';
import { sendNodeRequest } from '../../../mobile/tests/fakes/nodeTransports';
import { openStore } from '../../../mobile/tests/openStore';
import { signInDevice } from '../../harness/signIn';

/**
 * Runs the app's store and sync sender with no screens. Each request waits in transit until
 * `completeRequest`, so a test decides the order and the outcome of all of them.
 */
export async function startSyncDevice(member) {
  const requestsInTransit = [];
  const services = createFakeServices({
    apiBaseUrl: globalThis.harness.backend.apiBaseUrl,
    httpAdapter: (config) =>
      new Promise((resolve, reject) => {
        requestsInTransit.push({ config, resolve, reject });
        config.signal?.addEventListener('abort', () => reject(new CanceledError()));
      }),
  });
  let store;
  let sender;
  let stopSender;

  async function start() {
    store = await openStore(services);
    await store.dispatch(restoreSignIn());
    store.dispatch(setOnline(true));
    sender = createSyncSender({
      store,
      fileStore: services.fileStore,
      createClient: (membershipId) => store.dispatch(createCurrentClient(membershipId)),
    });
    stopSender = sender.start();
    await skipBackoff();
  }

  async function skipBackoff() {
    await flushMicrotasks();
    sender.retryNow();
    await flushMicrotasks();
  }

  /** An upload outlives the process and can still reach the server. Other requests are dropped. */
  async function restart() {
    stopSender();
    const uploads = requestsInTransit.splice(0).filter(({ config }) => config.signal);
    requestsInTransit.push(...uploads);
    await flushMicrotasks();
    await start();
  }

  /** `outcome` is `answered`, `responseLost`, `requestLost` or the status of an error response. */
  async function completeRequest(index, outcome) {
    const [{ config, resolve, reject }] = requestsInTransit.splice(index, 1);
    const sendToServer = () => sendNodeRequest({ ...config, signal: undefined });

    if (outcome === 'answered') {
      resolve(await sendToServer());
    } else if (typeof outcome === 'number') {
      resolve({ status: outcome, data: '', config });
    } else {
      if (outcome === 'responseLost') await sendToServer();
      reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    }
    await skipBackoff();
  }

  async function dispatch(action) {
    await store.dispatch(action);
    await skipBackoff();
  }

  await signInDevice(services, member);
  await start();

  return {
    services,
    dispatch,
    restart,
    completeRequest,
    countRequests: () => requestsInTransit.length,
    listWrites: () => store.getState().syncQueue.writes,
    stop: () => stopSender(),
  };
}
