import { createContext, useContext } from 'react';

import { isCoachRole } from '../roster/members';

// Screens read these by context, and so never see them empty while signing out.
export const AccountContext = createContext(null);
export const MembershipContext = createContext(null);

/** @returns {import('../../api/schema').Account} */
export function useAccount() {
  return useContext(AccountContext);
}

/** The membership that the app acts as. The flags choose what to show; the server enforces access. */
export function useMembership() {
  /** @type {import('../../api/schema').OwnMembership} */
  const membership = useContext(MembershipContext);
  const { id, role, linkedPlayerIds } = membership;
  const isCoach = isCoachRole(role);

  return {
    ...membership,
    isCoach,
    isAdmin: role === 'admin',
    isPlayer: role === 'player',
    isParent: role === 'parent',
    canActFor: (playerId) => isCoach || playerId === id,
    canManageRole: (otherRole) => (isCoachRole(otherRole) ? role === 'admin' : isCoach),
    canViewPlayer: (playerId) => role !== 'parent' || linkedPlayerIds.includes(playerId),
    canViewPrivateData: (playerId) =>
      isCoach || playerId === id || linkedPlayerIds.includes(playerId),
  };
}
