import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { createCurrentClient } from '../features/auth/authActions';
import { useServices } from '../services/ServicesContext';
import { createSyncSender } from './createSyncSender';

const SyncSenderContext = createContext(null);

/** Sends the sync queue while it is mounted. */
export function SyncProvider({ children }) {
  const store = useStore();
  const { fileStore } = useServices();
  const [sender] = useState(() =>
    createSyncSender({
      store,
      fileStore,
      createClient: (membershipId) => store.dispatch(createCurrentClient(membershipId)),
    }),
  );

  useEffect(() => sender.start(), [sender]);

  return <SyncSenderContext value={sender}>{children}</SyncSenderContext>;
}

export function useSyncSender() {
  return useContext(SyncSenderContext);
}
