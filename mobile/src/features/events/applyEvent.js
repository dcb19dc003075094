import { invalidateMatchingQueries, QUERY_ROOTS } from '../../api/queryRoots';
import { cancelFeedSessionRefresh, refreshFeedSession } from '../feed/feedCache';

/** Everything that is derived from sessions. */
const PROGRESS_ROOTS = [
  QUERY_ROOTS.analytics,
  QUERY_ROOTS.armCare,
  QUERY_ROOTS.assignedWork,
  QUERY_ROOTS.goal,
  QUERY_ROOTS.goals,
  QUERY_ROOTS.leaderboard,
  QUERY_ROOTS.metricHistory,
  QUERY_ROOTS.planCompletion,
  QUERY_ROOTS.playerSessions,
  QUERY_ROOTS.recentDrills,
  QUERY_ROOTS.stats,
];

const ROOTS_BY_EVENT_TYPE = {
  armCareChanged: [QUERY_ROOTS.analytics, QUERY_ROOTS.armCare],
  feedbackChanged: [QUERY_ROOTS.feedback],
  goalsChanged: [QUERY_ROOTS.analytics, QUERY_ROOTS.goal, QUERY_ROOTS.goals],
  highFivesChanged: [QUERY_ROOTS.session],
  invitesChanged: [QUERY_ROOTS.invites],
  mediaChanged: [QUERY_ROOTS.feedback, QUERY_ROOTS.reports, QUERY_ROOTS.session],
  nudgesChanged: [QUERY_ROOTS.analytics, QUERY_ROOTS.leaderboard],
  plansChanged: [QUERY_ROOTS.assignedWork, QUERY_ROOTS.planCompletion, QUERY_ROOTS.plans],
  reportsChanged: [QUERY_ROOTS.reports],
  sessionChanged: [
    ...PROGRESS_ROOTS,
    QUERY_ROOTS.feed,
    QUERY_ROOTS.notifications,
    QUERY_ROOTS.reports,
    QUERY_ROOTS.session,
  ],
  sessionCreated: PROGRESS_ROOTS,
};

const FULL_REFETCH_TYPES = ['ready', 'resync', 'rosterChanged', 'drillsChanged'];

/** These change one session's cards, so the rest of a long feed is not fetched again. */
const SINGLE_SESSION_TYPES = ['sessionCreated', 'highFivesChanged', 'mediaChanged'];

/** @param {import('../../api/schema').Event} event */
export function applyEvent(queryClient, api, event) {
  if (FULL_REFETCH_TYPES.includes(event.type)) invalidateMatchingQueries(queryClient, () => true);
  if (event.type === 'sessionChanged') cancelFeedSessionRefresh(queryClient, event.sessionId);
  if (SINGLE_SESSION_TYPES.includes(event.type))
    refreshFeedSession(queryClient, api, event.sessionId);

  const roots = ROOTS_BY_EVENT_TYPE[event.type] ?? [];
  invalidateMatchingQueries(
    queryClient,
    ({ queryKey: [root, path] }) =>
      roots.includes(root) && !isOtherPlayerPath(path, event.playerId),
  );
}

function isOtherPlayerPath(path, playerId) {
  return playerId !== undefined && path.startsWith('/players/') && !path.includes(playerId);
}
