import { formatRelativeDay, formatShortDate } from '../../utils/dates';
import { getFirstName, joinDetails } from '../../utils/format';
import { CATEGORIES } from '../drills/categories';

export function getGoalTitle({ title, type, category, scope }) {
  if (title) return title;
  if (type === 'headToHead')
    return category ? `Most ${CATEGORIES[category].label.toLowerCase()} reps` : 'Most reps';
  if (category) return `${CATEGORIES[category].label} focus`;
  return scope === 'team' ? 'Team reps' : 'Rep target';
}

export function describeGoalKind({ type, scope, category, participantIds, contributions }) {
  const teamLabel = participantIds.length > 0 ? `Group of ${participantIds.length}` : 'Team goal';
  const scopeLabel = scope === 'player' ? contributions[0]?.playerName : teamLabel;
  return joinDetails(
    type === 'headToHead' ? 'Head to head' : scopeLabel,
    category && CATEGORIES[category].label,
  );
}

export function describeGoalTiming({ isFinished, startDate, endDate, daysLeft }, today) {
  if (isFinished) return `Ended ${formatShortDate(endDate)}`;
  if (startDate > today) return `Starts ${formatRelativeDay(startDate, today)}`;
  return daysLeft === 1 ? 'Ends today' : `${daysLeft} days left`;
}

/** Returns the props of the goal's badge, if it has one. */
export function describeGoalStatus({ status, pace, isOpen, winnerIds, contributions }) {
  if (winnerIds.length > 1) return { title: 'Tie', icon: 'handshake', tone: 'accent' };
  if (winnerIds.length === 1)
    return {
      title: `${getFirstName(contributions[0].playerName)} won`,
      icon: 'trophy',
      tone: 'accent',
    };
  if (status === 'completed') return { title: 'Completed', icon: 'check-circle', tone: 'success' };
  if (status === 'expired') return { title: 'Expired' };
  if (pace)
    return pace.isOnPace
      ? { title: 'On pace', icon: 'trending-up', tone: 'accent' }
      : { title: 'Behind pace', tone: 'warning' };
  return isOpen ? { title: 'Open to join', tone: 'accent' } : null;
}
