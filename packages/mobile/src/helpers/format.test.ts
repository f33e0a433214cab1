import {
  formatDrivers,
  formatElapsedTime,
  formatMinutes,
  formatRoadLocation,
} from './format';
import { buildReturnName, nameSchema } from './nameSchema';
import {
  formatAge,
  formatDay,
  formatTime,
  formatTimeOfDay,
  formatWeekdays,
  HOUR_MS,
  MINUTE_MS,
  toEpochMs,
} from './time';

const NOW_MS = toEpochMs('2027-07-13T14:12:00Z');

test.each([
  [formatTime(NOW_MS), '7:12 AM'],
  [formatTime('2027-01-12T14:12:00Z'), '7:12 AM'],
  [formatDay('2027-07-13T06:59:00Z', NOW_MS), 'Yesterday'],
  [formatDay('2027-07-13T07:00:00Z', NOW_MS), 'Today'],
  [formatAge(NOW_MS + MINUTE_MS, NOW_MS), 'just now'],
  [formatAge(NOW_MS - 4.9 * MINUTE_MS, NOW_MS), '4 min ago'],
  [formatAge(NOW_MS - 3 * HOUR_MS, NOW_MS), '3 hr ago'],
  [formatTimeOfDay('00:05'), '12:05 AM'],
  [formatTimeOfDay('12:30'), '12:30 PM'],
  [formatWeekdays([5, 4, 3, 2, 1]), 'Weekdays'],
  [formatWeekdays([3, 1]), 'Mon, Wed'],
  [formatMinutes(0.2), '1 min'],
  [formatMinutes(undefined), '—'],
  [formatElapsedTime(5000), '0:05'],
  [formatElapsedTime(10 * MINUTE_MS), '10:00'],
  [formatElapsedTime(HOUR_MS + 5000), '1:00:05'],
  [formatDrivers(undefined), 'Fewer than 3 drivers'],
  [
    formatRoadLocation({
      name: 'I-10',
      direction: 'west',
      roadClass: 'freeway',
      crossStreet: 'Ray Rd',
    }),
    'I-10 West at Ray Rd',
  ],
  [formatRoadLocation({ name: 'US 60', roadClass: 'ramp' }), 'US 60 ramp'],
])('"%s" is the expected display text "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});

test.each([
  ['   ', false],
  ['x'.repeat(41), false],
  [` ${'x'.repeat(40)} `, true],
  ['🚗'.repeat(40), true],
])('the validity of the name "%s" is %s', (name, expected) => {
  expect(nameSchema.safeParse(name).success).toBe(expected);
});

test('the return name of a 40-character name is valid', () => {
  expect(nameSchema.safeParse(buildReturnName('x'.repeat(40))).success).toBe(
    true
  );
});
