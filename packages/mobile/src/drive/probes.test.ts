import { TestCar } from '../../test/drive/TestCar';
import { TestDrive } from '../../test/drive/TestDrive';
import { buildFreeway, buildPath } from '../../test/drive/testRoutes';

const freeway = buildFreeway();
const listProbes = (drive: TestDrive) =>
  drive.listEffects('probe').map(effect => effect.probe);

describe('probes', () => {
  it.each([
    [true, 10],
    [false, 0],
  ])(
    'with sharingEnabled %s, a 5-minute drive sends %d',
    (sharingEnabled, expected) => {
      const drive = new TestDrive(freeway, { sharingEnabled });
      drive.driveFor(301);
      expect(listProbes(drive)).toHaveLength(expected);
    }
  );

  it('names the segments driven since the previous probe', () => {
    const drive = new TestDrive(freeway);
    drive.driveFor(61);
    expect(listProbes(drive)[1]?.segmentIds).toEqual(
      freeway.route.segmentIds.slice(2, 5)
    );
  });

  it('holds a probe that falls due while stopped, and includes the stop in its mean', () => {
    const drive = new TestDrive(freeway);
    drive.driveFor(20);
    drive.driveFor(40, { mph: 0 });
    expect(listProbes(drive)).toEqual([]);
    drive.driveFor(1);
    expect(listProbes(drive).map(probe => probe.mph)).toEqual([20]);
  });

  it('leaves the wait before pulling away out of the first mean', () => {
    const drive = new TestDrive(freeway);
    drive.driveFor(120, { mph: 0 });
    drive.driveFor(31, { mph: 30 });
    expect(listProbes(drive).map(probe => probe.mph)).toEqual([30]);
  });

  it('carries a position and heading off the route', () => {
    const drive = new TestDrive(freeway);
    drive.car = new TestCar(buildPath([{ to: [0, 0.25] }, { to: [2, 0.25] }]));
    drive.driveFor(61);
    const { lat, lng, headingDeg } = drive.state.motion.fix ?? {};
    expect(listProbes(drive)[1]).toEqual({
      mph: 60,
      position: { lat, lng, headingDeg },
    });
  });

  it('stops at once when sharing is turned off', () => {
    const drive = new TestDrive(freeway);
    drive.driveFor(29);
    drive.dispatch({
      type: 'settings',
      settings: { alertDistanceMi: 2, sharingEnabled: false },
    });
    drive.driveFor(60);
    expect(listProbes(drive)).toEqual([]);
  });
});
