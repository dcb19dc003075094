/**
 * The first element of every query key. Writes and events invalidate across features by root, so
 * the roots are listed here and not in each feature.
 */
export const QUERY_ROOTS = {
  analytics: 'analytics',
  armCare: 'armCare',
  assignedWork: 'assignedWork',
  drills: 'drills',
  equipment: 'equipment',
  feed: 'feed',
  feedback: 'feedback',
  goal: 'goal',
  goals: 'goals',
  invites: 'invites',
  leaderboard: 'leaderboard',
  metricHistory: 'metricHistory',
  notificationPreferences: 'notificationPreferences',
  notifications: 'notifications',
  pairedDevices: 'pairedDevices',
  planCompletion: 'planCompletion',
  plans: 'plans',
  playerSessions: 'playerSessions',
  recentDrills: 'recentDrills',
  reports: 'reports',
  roster: 'roster',
  session: 'session',
  stats: 'stats',
  throwLoad: 'throwLoad',
};

export function invalidateRoots(queryClient, roots) {
  return invalidateMatchingQueries(queryClient, (query) => roots.includes(query.queryKey[0]));
}

/**
 * react-query restarts a running refetch, but lets a first load finish, although its response may
 * predate the change. Those queries are therefore invalidated again.
 */
export async function invalidateMatchingQueries(queryClient, predicate) {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}
