import { formatList, joinDetails } from '../../utils/format';

export const ROLE_LABELS = { player: 'Player', parent: 'Parent', coach: 'Coach', admin: 'Admin' };

export const THROWING_HAND_LABELS = { R: 'Right', L: 'Left' };

export function isCoachRole(role) {
  return role === 'coach' || role === 'admin';
}

export function describePlayer({ position, throws }) {
  return joinDetails(position, throws && `Throws ${THROWING_HAND_LABELS[throws].toLowerCase()}`);
}

export function formatMemberNames(members = [], ids) {
  return formatList(
    members.filter(({ id }) => ids.includes(id)).map(({ displayName }) => displayName),
  );
}
