import { useDispatch } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { enqueueSessionDeletion, enqueueSessions } from '../../sync/queueActions';
import { formatCount, pluralizeNoun } from '../../utils/format';
import { useAccount, useMembership } from '../account/AccountContext';
import { storeMediaFiles } from '../media/mediaFiles';
import { toSessionFields } from '../sessions/sessionForm';
import { showSaveToast } from '../sessions/showSaveToast';

/** Returns `logSessions(drill, entries)`, which queues a session for each `{ player, values }`. */
export function useLogSessions() {
  const dispatch = useDispatch();
  const services = useServices();
  const { user } = useAccount();
  const membership = useMembership();

  async function buildSession(drill, { player, values }) {
    const { body, labels } = toSessionFields(drill, values);
    return {
      body: {
        id: services.generateId(),
        playerId: player.id,
        performedAt: new Date().toISOString(),
        timeZone: services.getTimeZone(),
        ...body,
      },
      labels: {
        ...labels,
        playerName: player.displayName,
        jerseyNumber: player.jerseyNumber,
        loggedByName: player.id === membership.id ? null : membership.displayName,
      },
      files: await storeMediaFiles(services, values.files ?? []),
    };
  }

  async function undoSessions(sessions) {
    // The toast outlives a profile switch and a sign-out.
    const author = { userId: user.id, membershipId: membership.id };
    const results = await Promise.all(
      sessions.map(({ body }) => dispatch(enqueueSessionDeletion(body.id, author))),
    );
    showSaveToast(results.every(Boolean), `${pluralizeNoun(sessions.length, 'Session')} removed.`);
  }

  return async (drill, entries) => {
    const sessions = await Promise.all(entries.map((entry) => buildSession(drill, entry)));
    const isStored = await dispatch(enqueueSessions(sessions));
    const message =
      sessions.length === 1
        ? `Saved ${formatCount(sessions[0].body.reps, 'rep')} of ${drill.name}.`
        : `Saved ${drill.name} for ${sessions.length} players.`;
    services.haptics.playSuccess();
    showSaveToast(isStored, message, { title: 'Undo', onPress: () => undoSessions(sessions) });
  };
}
