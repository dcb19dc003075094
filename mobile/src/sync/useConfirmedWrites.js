import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../api/ApiContext';
import { useMembership } from '../features/account/AccountContext';
import { applyEvent } from '../features/events/applyEvent';
import { storeFeedItems, updateFeedSession } from '../features/feed/feedCache';
import { storeAssignedReps } from '../features/plans/queries';
import { storeRecentDrill } from '../features/players/queries';
import { updateCachedSession } from '../features/sessions/queries';
import { applyWrite, buildSessionItem } from './applyPendingWrites';
import { useSyncSender } from './SyncProvider';

/** Stores each confirmed write's result in the query cache, before the write leaves the queue. */
export function useConfirmedWrites(flushCache) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const sender = useSyncSender();
  const membershipId = useMembership().id;

  useEffect(
    () =>
      sender.subscribe(({ write, result }) => {
        if (write.membershipId !== membershipId) return;
        storeResult(queryClient, write, result);
        if (!isRestoring) flushCache();
        // The server sends this event too, but the socket may be closed.
        applyEvent(queryClient, api, {
          type: getEventType(write, result),
          sessionId: write.sessionId,
        });
      }),
    [api, flushCache, isRestoring, membershipId, queryClient, sender],
  );
}

function storeResult(queryClient, write, result) {
  const isObsolete = result === undefined;
  if (write.type === 'createSession' && !isObsolete) {
    storeFeedItems(queryClient, [buildSessionItem(result)]);
    updateCachedSession(queryClient, result.id, () => result);
    storeRecentDrill(queryClient, result);
    storeAssignedReps(queryClient, result);
  } else if (write.type === 'deleteSession') {
    updateFeedSession(queryClient, write.sessionId, () => null);
  } else if (!isObsolete) {
    const applyResult = (session) =>
      write.type === 'uploadMedia'
        ? applyWrite(session, { ...write, body: result })
        : { ...applyWrite(session, write), ...result };
    updateFeedSession(queryClient, write.sessionId, applyResult);
    updateCachedSession(queryClient, write.sessionId, (session) => session && applyResult(session));
  }
}

function getEventType(write, result) {
  const eventTypes = {
    createSession: 'sessionCreated',
    setHighFive: 'highFivesChanged',
    uploadMedia: 'mediaChanged',
    deleteMedia: 'mediaChanged',
  };
  return (result !== undefined && eventTypes[write.type]) || 'sessionChanged';
}
