import fc from 'fast-check';

import { TestCar } from '../../test/drive/TestCar';
import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildIncident,
  buildPath,
  type Corner,
} from '../../test/drive/testRoutes';
import { METERS_PER_MILE } from '../helpers/geometry';
import type { RoutePath } from './types';

/** The rounding of an encoded polyline, added to a fix's noise. */
const ROUNDING_ERROR_M = 2;
const STEPS: Corner[] = [
  [0, 1],
  [1, 0],
  [0, -1],
  [-1, 0],
];

const scenarioArbitrary = fc.record({
  // A turn of 2 is a U-turn, so routes cross, retrace and repeat segments.
  legs: fc.array(
    fc.record({
      turn: fc.constantFrom(0, 0, 1, 1, 3, 3, 2),
      quarterMileCount: fc.integer({ min: 1, max: 6 }),
    }),
    { minLength: 2, maxLength: 10 }
  ),
  phases: fc.array(
    fc.record({
      seconds: fc.integer({ min: 5, max: 60 }),
      mph: fc.constantFrom(0, 10, 30, 55, 75),
      gapSeconds: fc.constantFrom(0, 0, 3, 12, 25),
    }),
    { minLength: 1, maxLength: 6 }
  ),
  incidents: fc.array(
    fc.record({
      permille: fc.integer({ min: 0, max: 999 }),
      appearsAtSecond: fc.integer({ min: 0, max: 300 }),
      isOnRoute: fc.boolean(),
    }),
    { minLength: 1, maxLength: 12 }
  ),
  noiseM: fc.integer({ min: 0, max: 25 }),
  alertDistanceMi: fc.constantFrom(0.5, 1, 2, 5),
  noiseSeed: fc.integer({ min: 1, max: 1_000_000 }),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `shiftMi` moves the whole route, which gives it other segments. */
function buildRandomPath({ legs }: Scenario, shiftMi: number): RoutePath {
  let corner: Corner = [shiftMi, shiftMi];
  let direction = 0;
  const from = corner;
  const corners = legs.map(({ turn, quarterMileCount }) => {
    direction = (direction + turn) % STEPS.length;
    const [east, north] = STEPS[direction] ?? [0, 0];
    const lengthMi = quarterMileCount / 4;
    corner = [corner[0] + east * lengthMi, corner[1] + north * lengthMi];
    return { to: corner };
  });
  return buildPath(corners, { from });
}

/** Returns the true offset of every pass through the position at `offsetMi`. */
function listPassOffsets(path: RoutePath, segmentId: string, offsetMi: number) {
  const passes = path.segments.filter(
    segment => segment.segmentId === segmentId
  );
  const startsMi = passes.map(segment => segment.offsetMi);
  const withinSegmentMi =
    offsetMi - Math.max(...startsMi.filter(startMi => startMi <= offsetMi));
  return startsMi.map(startMi => startMi + withinSegmentMi);
}

function runScenario(scenario: Scenario) {
  const { alertDistanceMi, noiseM, phases } = scenario;
  const path = buildRandomPath(scenario, 0);
  const parallelPath = buildRandomPath(scenario, 0.015);
  const plans = scenario.incidents.map((plan, index) => {
    const offsetMi = (path.line.lengthMi * plan.permille) / 1000;
    const id = `${plan.isOnRoute ? 'on' : 'off'}-${index}`;
    const incident = buildIncident(
      plan.isOnRoute ? path : parallelPath,
      offsetMi,
      { id }
    );
    return {
      ...plan,
      incident,
      offsetsMi: listPassOffsets(path, incident.segmentId, offsetMi),
    };
  });
  const drive = new TestDrive(path, { alertDistanceMi });
  drive.car = new TestCar(path, 0, scenario.noiseSeed);
  const positionErrorMi = (noiseM + ROUNDING_ERROR_M) / METERS_PER_MILE;
  const lateIds = new Set<string>();
  const outOfRangeIds = new Set<string>();
  let second = 0;

  /** A positive `insetMi` narrows the alert range at both ends. */
  function isInRange(offsetsMi: number[], insetMi: number) {
    return offsetsMi
      .map(offsetMi => offsetMi - drive.car.offsetMi)
      .some(
        aheadMi => aheadMi > insetMi && aheadMi < alertDistanceMi - insetMi
      );
  }

  function driveOneSecond(mph: number, hasFix: boolean) {
    const earlierIds = drive.listAlertedIds();
    drive.driveFor(1, { mph, noiseM, fix: hasFix ? {} : null });
    const known = plans.filter(plan => plan.appearsAtSecond <= second);
    if (known.some(plan => plan.appearsAtSecond === second)) {
      drive.setIncidents(known.map(plan => plan.incident));
    }
    second++;
    if (!hasFix) return;
    const alertedIds = drive.listAlertedIds();
    for (const { incident, offsetsMi } of known) {
      const { id } = incident;
      if (earlierIds.includes(id)) continue;
      if (!alertedIds.includes(id)) {
        if (isInRange(offsetsMi, positionErrorMi)) lateIds.add(id);
      } else if (!isInRange(offsetsMi, -positionErrorMi)) {
        outOfRangeIds.add(id);
      }
    }
  }

  for (const { seconds, mph, gapSeconds } of phases) {
    for (let index = 0; index < seconds + gapSeconds; index++) {
      driveOneSecond(mph, index < seconds);
    }
  }
  while (drive.car.offsetMi < path.line.lengthMi) driveOneSecond(60, true);
  return { alertedIds: drive.listAlertedIds(), lateIds, outOfRangeIds };
}

it('alerts once, at the first fix in range, and never out of range or off the route', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const { alertedIds, lateIds, outOfRangeIds } = runScenario(scenario);
      expect([...lateIds]).toEqual([]);
      expect([...outOfRangeIds]).toEqual([]);
      expect(alertedIds).toEqual([...new Set(alertedIds)]);
      expect(alertedIds.filter(id => id.startsWith('off'))).toEqual([]);
    }),
    { seed: 20270112, numRuns: 150 }
  );
});
