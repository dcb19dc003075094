/** A session card, whose id is `session-${receiptSequence}`. */
export function buildFeedItem(receiptSequence, sessionFields) {
  const id = `session-${receiptSequence}`;
  const session = {
    id,
    receiptSequence,
    playerId: 'player-1',
    playerName: 'Pat Player',
    drillName: 'Tee work',
    category: 'hitting',
    reps: 25,
    performedAt: '2026-05-04T17:00:00Z',
    media: [],
    highFiveCount: 0,
    hasHighFived: false,
    highFiveNames: [],
    ...sessionFields,
  };
  return { id, kind: 'session', session };
}

export function buildPersonalBestItem({ session }) {
  const personalBest = { metric: 'exitVeloMph', value: 85, previousValue: 80 };
  return { id: `pb-${session.id}`, kind: 'pb', session, personalBest };
}

export function buildWrite(type, sessionId, fields) {
  return {
    id: `${type}-${sessionId}`,
    type,
    userId: 'user-1',
    membershipId: 'player-1',
    sessionId,
    body: {},
    status: 'pending',
    attemptCount: 0,
    ...fields,
  };
}
