import { formatDateRange, formatTimeWindow } from './adLabels';

it.each([
  ['05:30', '10:00', '5:30 – 10:00 AM'],
  ['11:00', '14:00', '11:00 AM – 2:00 PM'],
  ['10:00', '02:00', '10:00 AM – 2:00 AM'],
])('formats %s to %s as %s', (start, end, expected) => {
  expect(formatTimeWindow({ start, end })).toBe(expected);
});

it('names the years of a range longer than a year', () => {
  expect(formatDateRange('2025-12-20T12:00:00Z', '2027-01-05T12:00:00Z')).toBe(
    'Dec 20, 2025 – Jan 5, 2027'
  );
});
