import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { useServices } from '../../services/ServicesContext';
import { selectIsDisconnected, selectIsOnline } from '../../store/connectivitySlice';
import { useSyncSender } from '../../sync/SyncProvider';
import { useForegroundEffect } from '../../utils/useForegroundEffect';
import { useMembership } from '../account/AccountContext';
import { refreshAccount } from '../auth/authActions';
import { selectToken } from '../auth/authSlice';
import { applyEvent } from './applyEvent';
import { createEventConnection } from './createEventConnection';

const ACCOUNT_EVENT_TYPES = ['ready', 'resync', 'rosterChanged', 'refused'];

/** Holds the connection while the device is online, and applies its events. */
export function useLiveUpdates() {
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const services = useServices();
  const syncSender = useSyncSender();
  const token = useSelector(selectToken);
  const isOnline = useSelector(selectIsOnline);
  const isDisconnected = useSelector(selectIsDisconnected);
  const membershipId = useMembership().id;
  const [connection] = useState(() =>
    createEventConnection({ services, credentials: { token, membershipId } }),
  );

  const onEvent = useEffectEvent((receivedEvent) => {
    // On a weak signal, requests time out while the socket stays open, so no reconnection follows.
    const hasRecovered = receivedEvent.type === 'heartbeat' && isDisconnected;
    const event = hasRecovered ? { type: 'ready' } : receivedEvent;
    applyEvent(queryClient, api, event);
    if (event.type === 'ready') syncSender.retryNow();
    // After a failure, the next connection reads the account again.
    if (ACCOUNT_EVENT_TYPES.includes(event.type)) dispatch(refreshAccount()).catch(() => {});
  });

  useEffect(() => connection.subscribe((event) => onEvent(event)), [connection]);
  useEffect(() => services.push.register(connection), [services, connection]);
  useEffect(() => {
    if (!isOnline) return undefined;
    connection.open();
    syncSender.retryNow();
    return connection.close;
  }, [connection, isOnline, syncSender]);

  // The system can suspend a socket without closing it.
  useForegroundEffect(() => {
    if (isOnline) connection.open();
    queryClient.refetchQueries({ type: 'active', stale: true });
  });
}
