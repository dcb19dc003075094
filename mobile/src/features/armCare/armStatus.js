import { sumRepsOnDate } from '../../sync/useUnsentSessions';
import { sumValues } from '../../utils/collections';
import { formatRelativeDay, shiftIsoDate } from '../../utils/dates';
import { formatCount } from '../../utils/format';

// Reads the server's last answer. The thresholds themselves exist only on the server.

const WINDOW_DAY_COUNT = 7;

export function isThrowCategory(category) {
  return category === 'throwing' || category === 'pitching';
}

/** The next pitching date, if it is after today. */
export function findRestEndDate({ pitchingRest }, today) {
  return pitchingRest?.nextPitchDate > today ? pitchingRest.nextPitchDate : undefined;
}

export function describeWeeklyThrows(throwReps) {
  return `${formatCount(throwReps, 'throw')} in 7 days`;
}

/** Returns the player's 7-day total, and the warnings for logging `reps` more of `category`. */
export function assessThrows({ status, unsentSessions, category, reps, today }) {
  const ownSessions = unsentSessions.filter(
    (session) => session.playerId === status.playerId && isThrowCategory(session.category),
  );
  const windowDates = Array.from({ length: WINDOW_DAY_COUNT }, (_, index) =>
    shiftIsoDate(today, -index),
  );
  const unsentThrows = sumValues(windowDates.map((date) => sumRepsOnDate(ownSessions, date)));
  const unsentPitches = sumRepsOnDate(
    ownSessions.filter((session) => session.category === 'pitching'),
    today,
  );
  const remainingThrows = Math.max(status.remainingThrowReps - unsentThrows, 0);
  const { pitchingRest } = status;
  const isFromToday = status.today === today;
  const restEndDate = findRestEndDate(status, today);
  const remainingPitches = isFromToday
    ? pitchingRest?.remainingPitches
    : pitchingRest?.dailyMaximum;

  const warnings = [
    restEndDate &&
      (pitchingRest.isRestDay || !isFromToday) &&
      `Rest day: no pitching until ${formatRelativeDay(restEndDate, today)}.`,
    category === 'pitching' &&
      pitchingRest &&
      reps + unsentPitches > remainingPitches &&
      `That’s over the daily maximum of ${pitchingRest.dailyMaximum} pitches.`,
    reps > remainingThrows &&
      (remainingThrows > 0
        ? `That’s more than the ${remainingThrows} left in this week’s guide.`
        : 'This week’s throwing guide is already used up.'),
  ];
  return { throwReps: status.sevenDayThrowReps + unsentThrows, warnings: warnings.filter(Boolean) };
}
