// Formats instants in Phoenix time, whatever the phone's time zone.
import { formatInTimeZone } from 'date-fns-tz';

/**
 * Phoenix has no daylight saving time. Unlike a zone name, an offset does not
 * depend on Hermes's Intl, whose time zone support varies by phone.
 */
export const PHOENIX_UTC_OFFSET = '-07:00';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = number | string;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const WORKWEEK = [1, 2, 3, 4, 5];

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Formats `instant` with a date-fns `pattern`. */
export function formatInPhoenix(instant: Instant, pattern: string): string {
  return formatInTimeZone(toEpochMs(instant), PHOENIX_UTC_OFFSET, pattern);
}

/** "7:12 AM" */
export function formatTime(instant: Instant): string {
  return formatInPhoenix(instant, 'h:mm a');
}

/** "Jan 11" */
export function formatDate(instant: Instant): string {
  return formatInPhoenix(instant, 'MMM d');
}

/** "Today", "Yesterday" or "Mon, Jan 11" */
export function formatDay(instant: Instant, nowMs: number): string {
  const getDate = (value: Instant) => formatInPhoenix(value, 'yyyy-MM-dd');
  if (getDate(instant) === getDate(nowMs)) return 'Today';
  if (getDate(instant) === getDate(nowMs - DAY_MS)) return 'Yesterday';
  return formatInPhoenix(instant, 'EEE, MMM d');
}

export function getPartOfDay(
  instant: Instant
): 'morning' | 'afternoon' | 'evening' {
  const hour = Number(formatInPhoenix(instant, 'H'));
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** "just now", "4 min ago", "2 hr ago" or "3 days ago" */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = nowMs - toEpochMs(instant);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} hr ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

/** Converts "18:05" to "6:05 PM". */
export function formatTimeOfDay(timeOfDay: string): string {
  const hour = Number(timeOfDay.slice(0, 2));
  return `${hour % 12 || 12}${timeOfDay.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Every day", "Weekdays", "Weekends" or "Mon, Wed". Sunday is 0. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const sortedDays = [...weekdays].sort();
  if (sortedDays.length === WEEKDAY_NAMES.length) return 'Every day';
  if (sortedDays.join() === WORKWEEK.join()) return 'Weekdays';
  if (sortedDays.join() === '0,6') return 'Weekends';
  return sortedDays.map(day => WEEKDAY_NAMES[day]?.slice(0, 3)).join(', ');
}
