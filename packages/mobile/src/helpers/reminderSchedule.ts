// Expands weekly departure reminders into the notifications to schedule.
import { fromZonedTime } from 'date-fns-tz';

import type { ScheduledReminder } from '../platform';
import type { Schemas } from '../services/schemas';
import {
  DAY_MS,
  formatInPhoenix,
  formatTimeOfDay,
  PHOENIX_UTC_OFFSET,
} from './time';

/** iOS keeps 64 pending notifications. The app refills them whenever it opens. */
export const MAX_SCHEDULED_NOTIFICATIONS = 60;
const SCHEDULE_HORIZON_DAYS = 56;

type Reminder = Schemas['DepartureReminder'];

/** Returns the times of `reminder` on `dayCount` Phoenix dates from that of `fromMs`. */
export function listOccurrenceTimes(
  reminder: Reminder,
  fromMs: number,
  dayCount: number
): number[] {
  const time = `${formatInPhoenix(fromMs, 'yyyy-MM-dd')}T${reminder.time}`;
  const firstMs = fromZonedTime(time, PHOENIX_UTC_OFFSET).getTime();
  const firstWeekday = Number(formatInPhoenix(fromMs, 'i'));
  // Phoenix has no daylight saving time, so every day has 24 hours.
  return Array.from({ length: dayCount }, (_, dayIndex) => dayIndex)
    .filter(dayIndex =>
      reminder.weekdays.includes((firstWeekday + dayIndex) % 7)
    )
    .map(dayIndex => firstMs + dayIndex * DAY_MS);
}

/** Returns the next notifications, soonest first. */
export function buildNotifications(
  reminders: readonly Reminder[],
  routeNames: Record<string, string>,
  nowMs: number
): ScheduledReminder[] {
  return reminders
    .filter(reminder => reminder.routeId in routeNames)
    .flatMap(reminder =>
      listOccurrenceTimes(reminder, nowMs, SCHEDULE_HORIZON_DAYS).map(
        fireAtMs => ({
          id: `${reminder.id}-${fireAtMs}`,
          routeId: reminder.routeId,
          title: `Time to leave: ${routeNames[reminder.routeId]}`,
          body: `It’s ${formatTimeOfDay(reminder.time)}. Tap to see traffic and your best way right now.`,
          fireAtMs,
        })
      )
    )
    .filter(notification => notification.fireAtMs > nowMs)
    .sort((a, b) => a.fireAtMs - b.fireAtMs)
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
