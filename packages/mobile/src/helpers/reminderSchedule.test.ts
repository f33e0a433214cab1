import {
  buildNotifications,
  MAX_SCHEDULED_NOTIFICATIONS,
} from './reminderSchedule';
import { toEpochMs, WORKWEEK } from './time';

const reminder = {
  id: 'reminder-1',
  routeId: 'route-1',
  weekdays: WORKWEEK,
  time: '06:45',
};
const routeNames = { 'route-1': 'Commute' };

function listTimes(now: string, weekdays = WORKWEEK): string[] {
  return buildNotifications(
    [{ ...reminder, weekdays }],
    routeNames,
    toEpochMs(now)
  ).map(({ fireAtMs }) => new Date(fireAtMs).toISOString());
}

test('a reminder fires at Phoenix time while Denver is on daylight time', () => {
  expect(listTimes('2027-07-13T06:50:00-06:00')[0]).toBe(
    '2027-07-13T13:45:00.000Z'
  );
});

test('a reminder missed on Friday next fires once on Monday', () => {
  expect(listTimes('2027-07-16T07:30:00-07:00').slice(0, 2)).toEqual([
    '2027-07-19T13:45:00.000Z',
    '2027-07-20T13:45:00.000Z',
  ]);
});

test('weekday 0 is Sunday in Phoenix', () => {
  expect(listTimes('2027-07-17T23:30:00-07:00', [0])[0]).toBe(
    '2027-07-18T13:45:00.000Z'
  );
});

test('many reminders stay within the system limit', () => {
  const reminders = ['a', 'b', 'c'].map(id => ({ ...reminder, id }));
  expect(buildNotifications(reminders, routeNames, 0)).toHaveLength(
    MAX_SCHEDULED_NOTIFICATIONS
  );
});

test('a reminder of a deleted route is not scheduled', () => {
  expect(buildNotifications([reminder], {}, 0)).toEqual([]);
});
