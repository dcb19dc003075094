import { parseISO } from 'date-fns';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { sumValues } from '../utils/collections';
import { toIsoDate } from '../utils/dates';
import { applyPendingWrites } from './applyPendingWrites';
import { selectMembershipWrites } from './syncQueueSlice';

/** Returns the sessions that the server has not confirmed, the newest first. */
export function useUnsentSessions() {
  const writes = useSelector(selectMembershipWrites);

  return useMemo(() => {
    const items = applyPendingWrites(
      [],
      writes.filter((write) => write.status === 'pending'),
    );
    return items.map((item) => item.session);
  }, [writes]);
}

export function sumRepsOnDate(sessions, isoDate) {
  return sumValues(
    sessions
      .filter((session) => toIsoDate(parseISO(session.performedAt)) === isoDate)
      .map((session) => session.reps),
  );
}
