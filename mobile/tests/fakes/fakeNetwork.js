import { createEmitter } from '../../src/services/emitter';

export function createFakeNetwork() {
  const changes = createEmitter();
  let isOnline = true;

  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}
