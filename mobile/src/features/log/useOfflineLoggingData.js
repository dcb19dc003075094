import { useMembership } from '../account/AccountContext';
import { useArmStatuses } from '../armCare/queries';
import { useDrillsQuery } from '../drills/queries';
import { useEquipmentQuery } from '../equipment/queries';
import { useAssignedWorkQuery } from '../plans/queries';
import { useRecentDrills } from '../players/queries';
import { useRosterQuery } from '../roster/queries';

/** Keeps what Log needs in the cache, so that it works offline even if it was never opened. */
export function useOfflineLoggingData() {
  const { id, isCoach, isParent, isPlayer } = useMembership();
  const playerId = isPlayer ? id : undefined;

  useDrillsQuery({ enabled: !isParent });
  useRosterQuery({ enabled: isCoach });
  useArmStatuses();
  useAssignedWorkQuery(playerId);
  useEquipmentQuery(playerId);
  useRecentDrills(playerId);
}
