import { TestCar } from '../../test/drive/TestCar';
import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildFreeway,
  buildIncident,
  buildPath,
  RAY_ROAD,
} from '../../test/drive/testRoutes';

const freeway = buildFreeway();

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
  expect(drive.listNotices()).toEqual(['offRoute']);
});
