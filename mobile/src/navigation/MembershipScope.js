import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { ApiContext } from '../api/ApiContext';
import { createPersistedCache, getCacheKey } from '../api/queryCache';
import { MembershipContext } from '../features/account/AccountContext';
import { selectMemberships } from '../features/account/accountSlice';
import { useApiClient } from '../features/auth/useApiClient';
import { useLiveUpdates } from '../features/events/useLiveUpdates';
import { useOfflineLoggingData } from '../features/log/useOfflineLoggingData';
import { CelebrationHost } from '../features/progress/components/CelebrationHost';
import { useServices } from '../services/ServicesContext';
import { useConfirmedWrites } from '../sync/useConfirmedWrites';

/** Provides one membership's API client, query cache and live connection. */
export function MembershipScope({ membership, children }) {
  const store = useStore();
  const { keyValueStorage } = useServices();
  const api = useApiClient(membership.id);
  const [{ queryClient, persistOptions, flushCache }] = useState(() =>
    createPersistedCache({
      storage: keyValueStorage,
      membership,
      isActive: () =>
        selectMemberships(store.getState()).map(getCacheKey).includes(getCacheKey(membership)),
    }),
  );

  return (
    <MembershipContext value={membership}>
      <ApiContext value={api}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
          <BackgroundTasks flushCache={flushCache} />
          <CelebrationHost />
        </PersistQueryClientProvider>
      </ApiContext>
    </MembershipContext>
  );
}

function BackgroundTasks({ flushCache }) {
  useConfirmedWrites(flushCache);
  useLiveUpdates();
  useOfflineLoggingData();
  return null;
}
