import { buildIncident, buildRoute } from '../../test/fixtures';
import type { Schemas } from '../services/schemas';
import { describeRecommendation, recommendRoute } from './recommendation';
import { toEpochMs } from './time';

const TUESDAY_7_AM = toEpochMs('2027-01-12T07:00:00-07:00');
const TUESDAY_5_PM = toEpochMs('2027-01-12T17:00:00-07:00');
const hints = { reminders: [], home: undefined, nowMs: TUESDAY_7_AM };

const commute = buildRoute({ groupId: 'group-1', estimateMin: 41 });
const returnRoute = buildRoute({
  id: 'return',
  waypoints: [...commute.waypoints].reverse(),
});

function describeAlternate(
  overrides: Partial<Schemas['Route']>,
  incidents: Schemas['Incident'][] = []
) {
  const alternate = buildRoute({
    id: 'alternate',
    name: 'Price Freeway',
    groupId: 'group-1',
    ...overrides,
  });
  const recommendation = recommendRoute([commute, alternate], hints);
  return recommendation && describeRecommendation(recommendation, incidents);
}

test('the morning trip leaves home and the evening trip returns', () => {
  expect(recommendRoute([commute, returnRoute], hints)?.best).toBe(commute);
  expect(
    recommendRoute([commute, returnRoute], { ...hints, nowMs: TUESDAY_5_PM })
      ?.best
  ).toBe(returnRoute);
});

test('a reminder due about now outranks the time of day', () => {
  const reminders = [
    { id: 'night-shift', routeId: 'return', weekdays: [2], time: '06:30' },
  ];
  expect(
    recommendRoute([commute, returnRoute], { ...hints, reminders })?.best
  ).toBe(returnRoute);
});

test('a faster alternate is advertised with its saving and the cause', () => {
  expect(describeAlternate({ estimateMin: 32 }, [buildIncident()])).toEqual({
    headline: 'Price Freeway saves 9 min',
    detail: 'Crash on I-10 at Baseline Rd.',
  });
});

test('a route with under 60% live data is never said to save time', () => {
  expect(describeAlternate({ estimateMin: 32, liveShare: 0.59 })).toEqual({
    headline: 'Price Freeway looks quickest',
    detail: 'There’s little live data on it right now.',
  });
});

test('the usual route stays the advice while it is fastest', () => {
  expect(describeAlternate({ estimateMin: 50 })?.headline).toBe(
    'Commute is your best way'
  );
});
