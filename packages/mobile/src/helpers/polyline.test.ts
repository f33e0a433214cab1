import fc from 'fast-check';

import { getBearingDeg, getDistanceMi, movePoint } from './geometry';
import { getPointAtOffset, measureLine, sliceLine } from './polyline';
import { getRunFractions } from './trafficRuns';

const START = { lat: 33.4, lng: -112 };
const CORNER = movePoint(START, 0, 3);
const END = movePoint(CORNER, 90, 4);
const line = measureLine([START, CORNER, CORNER, END]);

test('a degree of latitude is 69.09 miles', () => {
  expect(getDistanceMi(START, { ...START, lat: 34.4 })).toBeCloseTo(69.09, 2);
});

test('movePoint is the inverse of getBearingDeg', () => {
  expect(getBearingDeg(START, movePoint(START, 235, 2))).toBeCloseTo(235, 5);
});

test('an offset beyond the line is clamped to its end', () => {
  expect(getDistanceMi(getPointAtOffset(line, 99), END)).toBeCloseTo(0);
});

test('a slice is as long as the difference of its offsets', () => {
  const offset = fc.double({ min: 0, max: 7, noNaN: true });
  fc.assert(
    fc.property(offset, offset, (first, second) => {
      const slice = sliceLine(
        line,
        Math.min(first, second),
        Math.max(first, second)
      );
      expect(measureLine(slice).lengthMi).toBeCloseTo(
        Math.abs(first - second),
        3
      );
    })
  );
});

test('neighboring traffic runs of one color are joined', () => {
  const actual = getRunFractions([
    { color: 'green', lengthMi: 1 },
    { color: 'red', lengthMi: 0 },
    { color: 'green', lengthMi: 2 },
    { color: 'red', lengthMi: 1 },
  ]);
  expect(actual).toEqual([
    { color: 'green', start: 0, end: 0.75 },
    { color: 'red', start: 0.75, end: 1 },
  ]);
});
