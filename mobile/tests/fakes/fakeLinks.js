import { createEmitter } from '../../src/services/emitter';

export function createFakeLinks({ openSettings }) {
  const openedUrls = createEmitter();
  let initialUrl = null;

  return {
    getInitialUrl: async () => initialUrl,
    subscribe: openedUrls.subscribe,
    openSettings,
    openUrl: openedUrls.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}
