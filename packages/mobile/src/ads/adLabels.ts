// How the operator's screens word an ad's schedule, status and driver counts.
import { formatNumber, joinDetails } from '../helpers/format';
import {
  DAY_MS,
  formatDate,
  formatInPhoenix,
  formatTimeOfDay,
  formatWeekdays,
  PHOENIX_UTC_OFFSET,
  toEpochMs,
  type Instant,
} from '../helpers/time';
import type { Schemas } from '../services/schemas';
import type { Tone } from '../theme';

const MAX_YEARLESS_RANGE_MS = 335 * DAY_MS;

export const AD_STATUSES = ['live', 'scheduled', 'paused', 'ended'] as const;

export const statusBadges = {
  live: { label: 'Live', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'action' },
  paused: { label: 'Paused', tone: 'warning' },
  ended: { label: 'Ended', tone: 'neutral' },
} as const satisfies Record<Schemas['AdStatus'], { label: string; tone: Tone }>;

/** "5:30 – 10:00 AM", "11:00 AM – 2:00 PM" or "All day" */
export function formatTimeWindow(
  timeWindow: Schemas['AdTimeWindow'] | null | undefined
): string {
  if (!timeWindow) return 'All day';
  const start = formatTimeOfDay(timeWindow.start);
  const end = formatTimeOfDay(timeWindow.end);
  const isOnePeriod =
    start.slice(-2) === end.slice(-2) && timeWindow.start < timeWindow.end;
  return `${isOnePeriod ? start.slice(0, -3) : start} – ${end}`;
}

/** "Weekdays · 5:30 – 10:00 AM" */
export function formatWeeklySchedule({
  weekdays,
  timeWindow,
}: Schemas['AdSchedule']): string {
  return joinDetails(formatWeekdays(weekdays), formatTimeWindow(timeWindow));
}

/** "Jan 11 – Feb 12", with the years when the range is reversed or over 11 months. */
export function formatDateRange(first: Instant, last: Instant): string {
  const lengthMs = toEpochMs(last) - toEpochMs(first);
  const isUnambiguous = lengthMs >= 0 && lengthMs <= MAX_YEARLESS_RANGE_MS;
  const format = (instant: Instant) =>
    isUnambiguous ? formatDate(instant) : formatInPhoenix(instant, 'MMM d, y');
  return `${format(first)} – ${format(last)}`;
}

/** An ad's `endsAt` is exclusive. */
export function getLastInstantMs(endsAt: string): number {
  return toEpochMs(endsAt) - 1;
}

/** Converts `yyyy-MM-dd` to its midnight in Phoenix. */
export function getPhoenixMidnightMs(date: string): number {
  return toEpochMs(`${date}T00:00:00${PHOENIX_UTC_OFFSET}`);
}

/** The server withholds counts under 5. */
export function formatAudienceCount(driverCount: number | undefined): string {
  return driverCount === undefined ? 'Under 5' : formatNumber(driverCount);
}
