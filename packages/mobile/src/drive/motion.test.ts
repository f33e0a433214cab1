import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildFreeway,
  buildIncident,
  toPoint,
} from '../../test/drive/testRoutes';
import { HOUR_MS } from '../helpers/time';
import { getDriveConditions } from './conditions';

const freeway = buildFreeway();

it('uses a first fix that is hours old and miles away for nothing', () => {
  const drive = new TestDrive(freeway);
  drive.setIncidents([buildIncident(freeway, 7)]);
  drive.driveFor(1, {
    fix: { ...toPoint([0, 6]), timestampMs: drive.nowMs - 3 * HOUR_MS },
  });
  expect(drive.state).toMatchObject({
    motion: { fix: null },
    progress: { status: 'joining' },
  });
  expect(drive.effects).toEqual([]);
});

it.each([
  ['an accuracy worse than 50 m', { ...toPoint([0, 1.03]), accuracyM: 51 }],
  ['an impossible jump', toPoint([0, 3])],
])('drops a fix with %s', (_name, fix) => {
  const drive = new TestDrive(freeway);
  drive.driveTo(1);
  const expected = drive.state.motion.fix;
  drive.driveFor(1, { fix });
  expect(drive.state.motion.fix).toBe(expected);
});

it.each([-1, 0, null])(
  'derives about 60 mph when the reported speed is %s',
  speedMps => {
    const drive = new TestDrive(freeway);
    drive.driveFor(10, { fix: { speedMps } });
    const { speedMph, stoppedSeconds } = getDriveConditions(drive.state);
    expect(speedMph).toBeCloseTo(60, 0);
    expect(stoppedSeconds).toBe(0);
  }
);

it('counts a standstill through 15 m of noise', () => {
  const drive = new TestDrive(freeway);
  drive.driveTo(1, { mph: 10 });
  drive.driveFor(21, { mph: 0, noiseM: 15 });
  expect(getDriveConditions(drive.state).stoppedSeconds).toBe(20);
});

it('restarts the count of a standstill after a missing fix', () => {
  const drive = new TestDrive(freeway);
  drive.driveFor(30, { mph: 0 });
  drive.driveFor(3, { mph: 0, fix: null });
  expect(getDriveConditions(drive.state).stoppedSeconds).toBe(0);
});

it('forgets the speed and repeats no probe when no fix follows for 40 s', () => {
  const drive = new TestDrive(freeway);
  drive.driveFor(25, { mph: 30 });
  drive.driveFor(40, { mph: 30, fix: null });
  expect(getDriveConditions(drive.state)).toMatchObject({
    speedMph: null,
    stoppedSeconds: 0,
  });
  expect(drive.listEffects('probe')).toEqual([]);
});
