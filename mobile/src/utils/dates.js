import {
  addDays,
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameDay,
  isSameMonth,
  parseISO,
  startOfISOWeek,
} from 'date-fns';

import { formatCount } from './format';

// An `isoDate` is a calendar date, YYYY-MM-DD. An `instant` is an RFC 3339 timestamp.

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function toIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function shiftIsoDate(isoDate, dayCount) {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

export function countDaysBetween(earlierIsoDate, laterIsoDate) {
  return differenceInCalendarDays(parseISO(laterIsoDate), parseISO(earlierIsoDate));
}

/** Monday to Sunday. */
export function listWeekDates(isoDate) {
  const weekStart = toIsoDate(startOfISOWeek(parseISO(isoDate)));
  return WEEKDAY_NAMES.map((_, index) => shiftIsoDate(weekStart, index));
}

export function formatShortDate(isoDateOrInstant) {
  return format(parseISO(isoDateOrInstant), 'MMM d');
}

export function formatFullDate(isoDateOrInstant) {
  return format(parseISO(isoDateOrInstant), 'MMM d, yyyy');
}

export function formatDateRange(startIsoDate, endIsoDate) {
  if (startIsoDate === endIsoDate) return formatShortDate(startIsoDate);
  if (isSameMonth(parseISO(startIsoDate), parseISO(endIsoDate))) {
    return `${formatShortDate(startIsoDate)} – ${format(parseISO(endIsoDate), 'd')}`;
  }
  const formatDate =
    countDaysBetween(startIsoDate, endIsoDate) > 300 ? formatFullDate : formatShortDate;
  return `${formatDate(startIsoDate)} – ${formatDate(endIsoDate)}`;
}

/** "today", "yesterday", "tomorrow", a weekday within the week around today, or a date. */
export function formatRelativeDay(isoDate, today) {
  const offset = countDaysBetween(today, isoDate);
  if (Math.abs(offset) <= 1) return ['yesterday', 'today', 'tomorrow'][offset + 1];
  return Math.abs(offset) < 7 ? format(parseISO(isoDate), 'EEEE') : formatShortDate(isoDate);
}

export function formatDayAndTime(date, now) {
  return `${formatDayLabel(date, now)}, ${format(date, 'h:mm a')}`;
}

export function formatTimeAgo(instant, now) {
  const date = parseISO(instant);
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (isSameDay(date, now)) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return formatDayLabel(date, now);
}

function formatDayLabel(date, now) {
  if (differenceInCalendarDays(now, date) > 300) return formatFullDate(toIsoDate(date));
  const day = formatRelativeDay(toIsoDate(date), toIsoDate(now));
  return day[0].toUpperCase() + day.slice(1);
}
