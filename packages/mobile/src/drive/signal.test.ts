import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildFreeway,
  buildIncident,
  buildPath,
} from '../../test/drive/testRoutes';
import { getDriveConditions } from './conditions';

const freeway = buildFreeway();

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
  expect(drive.listNotices()).toEqual(['gpsLost']);
});

it('says once that GPS is lost although the signal comes and goes', () => {
  const drive = new TestDrive(freeway);
  for (let outage = 0; outage < 3; outage++) {
    drive.driveFor(10);
    drive.driveFor(40, { fix: null });
  }
  expect(drive.listNotices()).toEqual(['gpsLost']);
});

it('says once that the connection is lost, and still alerts for cached incidents', () => {
  const drive = new TestDrive(freeway);
  drive.setIncidents([buildIncident(freeway, 9)]);
  drive.dispatch({ type: 'connection', isConnected: false });
  drive.driveTo(8, { mph: 30 });
  expect(drive.listNotices()).toEqual(['connectionLost']);
  expect(drive.listAlertedIds()).toHaveLength(1);
});
