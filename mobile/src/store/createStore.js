import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { accountSlice } from '../features/account/accountSlice';
import { authSlice } from '../features/auth/authSlice';
import { syncQueueSlice } from '../sync/syncQueueSlice';
import { connectivitySlice } from './connectivitySlice';
import { preferencesSlice } from './preferencesSlice';

/** The format of the persisted slices. A change needs a redux-persist migration and its test. */
const STORAGE_FORMAT_VERSION = 1;

/** Thunks receive `{ services, flushStorage }` as their third argument. */
export function createStore(services) {
  let writeFailureCount = 0;

  function persistSlice(slice) {
    const config = {
      key: slice.name,
      version: STORAGE_FORMAT_VERSION,
      storage: services.keyValueStorage,
      // After a timeout, redux-persist would overwrite the stored state with the initial one.
      timeout: 0,
      writeFailHandler: () => {
        writeFailureCount += 1;
      },
    };
    return persistReducer(config, slice.reducer);
  }

  /** Writes pending changes now, and resolves with whether that succeeded. */
  async function flushStorage() {
    const previousFailureCount = writeFailureCount;
    await persistor.flush();
    return writeFailureCount === previousFailureCount;
  }

  const store = configureStore({
    reducer: {
      account: persistSlice(accountSlice),
      preferences: persistSlice(preferencesSlice),
      syncQueue: persistSlice(syncQueueSlice),
      auth: authSlice.reducer,
      connectivity: connectivitySlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, flushStorage } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);

  return { store, persistor };
}
