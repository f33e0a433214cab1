import { TestCar } from '../../test/drive/TestCar';
import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildFreeway,
  buildIncident,
  buildPath,
  RAY_ROAD,
  toPoint,
} from '../../test/drive/testRoutes';
import { HOUR_MS } from '../helpers/time';
import { getDriveConditions } from './conditions';

const freeway = buildFreeway();
const listNotices = (drive: TestDrive) =>
  drive.listEffects('notice').map(effect => effect.notice);

describe('progress along the route', () => {
  it('stays on the first pass of a loop, and alerts once for an incident on it', () => {
    const loop = buildPath([
      { to: [0, 0.5] },
      { to: [0.25, 0.5] },
      { to: [0.25, 0.25] },
      { to: [0, 0.25] },
      { to: [0, 2] },
    ]);
    const drive = new TestDrive(loop);
    drive.setIncidents([buildIncident(loop, 0.4)]);
    while (drive.car.offsetMi < 2) {
      drive.driveFor(1, { mph: 20, noiseM: 15 });
      expect(
        Math.abs(drive.state.progress.offsetMi - drive.car.offsetMi)
      ).toBeLessThan(0.03);
    }
    expect(drive.listAlertedIds()).toHaveLength(1);
  });

  it('stays on the freeway while fixes drift 20 m toward the frontage road', () => {
    const drive = new TestDrive(freeway);
    drive.driveTo(1);
    drive.driveFor(8, { driftM: 20 });
    expect(drive.state.progress).toMatchObject({
      status: 'onRoute',
      missCount: 0,
    });
  });

  it('joins silently in the middle of the route and counts only what is driven', () => {
    const drive = new TestDrive(freeway);
    drive.car.offsetMi = 6;
    drive.driveTo(8);
    expect(drive.state.progress.coveredMi).toBeCloseTo(2, 1);
    expect(drive.sentences).toEqual([]);
  });

  it('says "Off route" once, ignores crossing the route, and alerts after rejoining', () => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([buildIncident(freeway, 4.5)]);
    drive.car = new TestCar(
      buildPath([
        { to: [0, 1] },
        { to: [0.5, 1], road: RAY_ROAD },
        { to: [0.5, 2] },
        { to: [-0.5, 2] },
        { to: [-0.5, 3] },
        { to: [0, 3] },
        { to: [0, 4] },
      ])
    );
    drive.driveTo(Infinity, { mph: 40 });
    expect(drive.effects.filter(effect => effect.type !== 'probe')).toEqual([
      { type: 'notice', notice: 'offRoute' },
      { type: 'notice', notice: 'backOnRoute' },
      { type: 'alert', incidentId: 'incident-4.5' },
    ]);
  });

  it('treats a U-turn onto the opposite side as a departure', () => {
    const drive = new TestDrive(freeway);
    drive.car = new TestCar(buildPath([{ to: [0, 1] }, { to: [0, 0] }]));
    drive.driveTo(1.1, { mph: 30 });
    expect(listNotices(drive)).toEqual(['offRoute']);
  });
});

describe('fixes', () => {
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
});

describe('lost signals', () => {
  const tunnelRoute = buildPath([
    { to: [0, 1] },
    { to: [0, 1.6], isTunnel: true },
    { to: [0, 6] },
  ]);

  it('alerts once in a tunnel, with no probe, standstill or notice', () => {
    const drive = new TestDrive(tunnelRoute);
    drive.setIncidents([buildIncident(tunnelRoute, 3.3)]);
    drive.driveTo(0.99);
    drive.effects.length = 0;
    drive.driveFor(35, { fix: null });
    expect(drive.effects).toEqual([
      { type: 'alert', incidentId: 'incident-3.3' },
    ]);
    expect(getDriveConditions(drive.state)).toMatchObject({
      speedMph: null,
      stoppedSeconds: 0,
    });
    drive.driveTo(3);
    expect(drive.sentences).toHaveLength(1);
  });

  it('stops extrapolating after 60 s and says that GPS is lost', () => {
    const drive = new TestDrive(tunnelRoute);
    drive.driveTo(1);
    drive.driveFor(90, { fix: null });
    expect(drive.state.progress.offsetMi).toBeCloseTo(2, 1);
    expect(listNotices(drive)).toEqual(['gpsLost']);
  });

  it('says once that GPS is lost although the signal comes and goes', () => {
    const drive = new TestDrive(freeway);
    for (let outage = 0; outage < 3; outage++) {
      drive.driveFor(10);
      drive.driveFor(40, { fix: null });
    }
    expect(listNotices(drive)).toEqual(['gpsLost']);
  });

  it('says once that the connection is lost, and still alerts for cached incidents', () => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([buildIncident(freeway, 9)]);
    drive.dispatch({ type: 'connection', isConnected: false });
    drive.driveTo(8, { mph: 30 });
    expect(listNotices(drive)).toEqual(['connectionLost']);
    expect(drive.listAlertedIds()).toHaveLength(1);
  });
});

describe('ending by itself', () => {
  function countIdleSecondsUntilEnd(drive: TestDrive): number {
    let seconds = 0;
    while (drive.listEffects('end').length === 0 && seconds < 1800) {
      drive.driveFor(1, { mph: 0, noiseM: 10 });
      seconds++;
    }
    return seconds;
  }

  it('ends after 2 minutes stopped at the destination', () => {
    const drive = new TestDrive(buildFreeway(1));
    drive.driveTo(1);
    expect(countIdleSecondsUntilEnd(drive)).toBe(120);
  });

  it('ends after 15 minutes stopped off the route', () => {
    const drive = new TestDrive(freeway);
    drive.car = new TestCar(buildPath([{ to: [0, 1] }, { to: [1, 1] }]));
    drive.driveTo(2);
    expect(countIdleSecondsUntilEnd(drive)).toBe(900);
  });

  it('outlasts half an hour stopped in traffic on the route', () => {
    const drive = new TestDrive(freeway);
    drive.driveTo(1);
    expect(countIdleSecondsUntilEnd(drive)).toBe(1800);
  });

  it('does not take the start of a round trip for its destination', () => {
    const drive = new TestDrive(buildPath([{ to: [0, 2] }, { to: [0, 0] }]));
    drive.driveFor(300, { mph: 0, noiseM: 10 });
    expect(drive.listEffects('end')).toEqual([]);
  });
});
