import { AxiosError, isCancel } from 'axios';

function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Wraps an axios `adapter` so that new and in-flight requests fail while `network` is offline. */
export function createFakeHttpAdapter({ network, adapter }) {
  return async function sendRequest(config) {
    if (!network.isOnline()) throw createNetworkError(config);

    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    config.signal?.addEventListener('abort', abortRequest);
    const unsubscribe = network.subscribe((isOnline) => {
      if (!isOnline) abortRequest();
    });

    try {
      return await adapter({ ...config, signal: controller.signal });
    } catch (error) {
      const isDisconnected = isCancel(error) && !config.signal?.aborted;
      throw isDisconnected ? createNetworkError(config) : error;
    } finally {
      config.signal?.removeEventListener('abort', abortRequest);
      unsubscribe();
    }
  };
}
