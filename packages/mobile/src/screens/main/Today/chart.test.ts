import { MINUTE_MS } from '../../../helpers/time';
import { buildChart } from './chart';

function buildQuarterHours(...counts: (number | undefined)[]) {
  const startMs = Date.parse('2027-01-12T06:00:00-07:00');
  return counts.map((drivers, index) => ({
    startsAt: new Date(startMs + index * 15 * MINUTE_MS).toISOString(),
    drivers,
  }));
}

test('the first quarter hour of the day is padded to five bars', () => {
  expect(buildChart(buildQuarterHours(4))).toMatchObject({
    values: [undefined, undefined, undefined, undefined, 4],
    axisLabels: ['5:00 AM', '5:30 AM', 'Now'],
  });
});

test('the middle label names the middle bar', () => {
  const chart = buildChart(buildQuarterHours(3, 4, 5, 6, 7, 8));

  expect(chart.values[3]).toBe(5);
  expect(chart.axisLabels).toEqual(['5:45 AM', '6:30 AM', 'Now']);
});

test('a screen reader hears the peak and no number for a small count', () => {
  expect(
    buildChart(buildQuarterHours(3, 9, undefined)).accessibilityLabel
  ).toBe(
    'Drivers by quarter hour. Busiest at 6:15 AM with 9 drivers. Fewer than 3 drivers in this quarter hour.'
  );
});
