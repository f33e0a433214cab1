import { getDistanceMi, movePoint } from '../src/helpers/geometry';
import { encodePolyline } from '../src/helpers/polyline';
import { MINUTE_MS } from '../src/helpers/time';
import type { LocationFix } from '../src/platform';
import { DriveSimulator, HOME } from './DriveSimulator';
import { FakeClock, FakeLocationProvider } from './fakes';

/** Starts a car at 60 mph on a road that runs 5 miles north. */
function startCar() {
  const clock = new FakeClock();
  const location = new FakeLocationProvider(clock);
  const car = new DriveSimulator(clock, location);
  car.parkOn(encodePolyline([HOME, movePoint(HOME, 0, 5)]));
  car.update({ mph: 60 });
  const fixes: LocationFix[] = [];
  location.watchFixes(fix => fixes.push(fix));
  return { car, clock, fixes };
}

it('covers a mile a minute with one fix per second', () => {
  const { clock, fixes } = startCar();

  clock.advance(MINUTE_MS);

  expect(fixes).toHaveLength(60);
  expect(getDistanceMi(HOME, fixes.at(-1)!)).toBeCloseTo(1);
});

it('stands still at the stop offset', () => {
  const { car, clock, fixes } = startCar();
  car.update({ stopOffsetMi: 0.5 });

  clock.advance(MINUTE_MS);

  expect(car.offsetMi).toBeCloseTo(0.5);
  expect(fixes.at(-1)?.speedMps).toBe(0);
});

it('keeps moving without fixes while GPS is lost', () => {
  const { car, clock, fixes } = startCar();
  car.update({ hasGps: false });

  clock.advance(MINUTE_MS);

  expect(fixes).toEqual([]);
  expect(car.offsetMi).toBeCloseTo(1);
});

it('returns to where it left the route', () => {
  const { car, clock, fixes } = startCar();
  car.update({ isLeavingRoute: true });
  clock.advance(MINUTE_MS);
  expect(getDistanceMi(HOME, fixes.at(-1)!)).toBeCloseTo(1);

  car.update({ isLeavingRoute: false });
  clock.advance(MINUTE_MS);

  expect(getDistanceMi(HOME, fixes.at(-1)!)).toBeCloseTo(0);
});
