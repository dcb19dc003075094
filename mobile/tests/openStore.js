import { createStore } from '../src/store/createStore';

/** Resolves with the app's store, once it has read its state from `services.keyValueStorage`. */
export function openStore(services) {
  const { store, persistor } = createStore(services);
  return new Promise((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve(store);
    });
  });
}
