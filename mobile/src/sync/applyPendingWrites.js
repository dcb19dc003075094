import { removeDuplicates } from '../utils/collections';

// Pending writes never enter the query cache. These pure functions overlay them on read.

/**
 * Returns the feed as it will be once `writes` are confirmed. An item whose session has no write
 * keeps its identity, so its card does not render again.
 *
 * @param {import('../api/schema').FeedItem[]} items
 * @param {import('./syncQueueSlice').Write[]} writes
 */
export function applyPendingWrites(items, writes) {
  const unlistedCreations = writes.filter(
    (write) => write.type === 'createSession' && !items.some((item) => item.id === write.sessionId),
  );
  const newItems = unlistedCreations
    .reverse()
    .map((write) => buildSessionItem({ id: write.sessionId }));

  return [...newItems, ...items].flatMap((item) => {
    const session = applySessionWrites(item.session, writes);
    if (session === null) return [];
    return session === item.session ? item : { ...item, session };
  });
}

export function buildSessionItem(session) {
  return { id: session.id, kind: 'session', session };
}

/**
 * Returns `session` with its writes applied and listed in `pendingWrites`, or null if one deletes
 * it. For a session that the server does not have yet, pass `{ id }`.
 */
export function applySessionWrites(session, writes) {
  const pendingWrites = writes.filter((write) => write.sessionId === session.id);
  if (pendingWrites.length === 0) return session;
  if (pendingWrites.some((write) => write.type === 'deleteSession' && write.status === 'pending'))
    return null;
  return { ...pendingWrites.reduce(applyWrite, session), pendingWrites };
}

/** Applying a write that the session already reflects changes nothing. */
export function applyWrite(session, { type, body, labels }) {
  switch (type) {
    case 'createSession':
      return {
        media: [],
        highFiveCount: 0,
        hasHighFived: false,
        highFiveNames: [],
        highFives: [],
        personalBests: [],
        milestones: [],
        ...body,
        ...labels,
        ...session,
      };
    case 'updateSession':
      return { ...session, ...body, ...labels };
    case 'setHighFive': {
      const countChange = Number(body.hasHighFived) - Number(session.hasHighFived);
      return {
        ...session,
        hasHighFived: body.hasHighFived,
        highFiveCount: session.highFiveCount + countChange,
      };
    }
    case 'uploadMedia':
      return { ...session, media: removeDuplicates([...session.media, body], (item) => item.id) };
    case 'deleteMedia':
      return { ...session, media: session.media.filter((item) => item.id !== body.id) };
    default:
      return session;
  }
}
