import { Notice } from '../../../components/Notice';
import { useUnsentSessions } from '../../../sync/useUnsentSessions';
import { useToday } from '../../../utils/clock';
import { abbreviateName, formatCount } from '../../../utils/format';
import { assessThrows, describeWeeklyThrows, isThrowCategory } from '../armStatus';
import { useArmStatuses } from '../queries';

/** Warns before a throwing or pitching drill is saved. It never blocks saving. */
export function ThrowingNotice({ category, playerIds, getReps, isWarningOnly, style }) {
  const today = useToday();
  const unsentSessions = useUnsentSessions();
  const statuses = useArmStatuses().filter(({ playerId }) => playerIds.includes(playerId));
  if (!isThrowCategory(category) || statuses.length === 0) return null;

  const assessments = statuses.map((status) => ({
    name: abbreviateName(status.playerName),
    ...assessThrows({ status, unsentSessions, category, reps: getReps(status.playerId), today }),
  }));
  const warned = assessments.filter(({ warnings }) => warnings.length > 0);
  if (warned.length === 0 && (isWarningOnly || playerIds.length > 1)) return null;

  if (playerIds.length > 1) {
    return (
      <Notice
        style={style}
        tone="warning"
        icon="arm-flex"
        title={`${formatCount(warned.length, 'arm')} may need rest`}
        message={`Throws in 7 days: ${warned.map(({ name, throwReps }) => `${name} ${throwReps}`).join(', ')}`}
      />
    );
  }
  const [{ throwReps, warnings }] = assessments;
  return (
    <Notice
      style={style}
      tone={warnings.length > 0 ? 'warning' : 'neutral'}
      icon="arm-flex"
      title={describeWeeklyThrows(throwReps)}
      message={warnings.length > 0 && warnings.join(' ')}
    />
  );
}
