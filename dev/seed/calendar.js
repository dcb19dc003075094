import { addDays, addWeeks, format, startOfISOWeek } from 'date-fns';

export const HISTORY_DAY_COUNT = 84;

export function formatDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Offsets count days from `now`. */
export function getDayRange(now, startOffset, endOffset) {
  return {
    startDate: formatDate(addDays(now, startOffset)),
    endDate: formatDate(addDays(now, endOffset)),
  };
}

/** Returns a range from a Monday to a Sunday. Offsets count weeks from the week of `now`. */
export function getWeekRange(now, startOffset, endOffset) {
  const monday = startOfISOWeek(now);
  return {
    startDate: formatDate(addWeeks(monday, startOffset)),
    endDate: formatDate(addDays(addWeeks(monday, endOffset), 6)),
  };
}
