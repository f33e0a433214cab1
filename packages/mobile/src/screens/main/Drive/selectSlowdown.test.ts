import { TestDrive } from '../../../../test/drive/TestDrive';
import { buildFreeway, buildSpeeds } from '../../../../test/drive/testRoutes';
import { selectSlowdown } from './selectSlowdown';

const freeway = buildFreeway(12);

/** The queue is slowest in its first mile. */
function driveTowardQueue(offsetMi: number): TestDrive {
  const drive = new TestDrive(freeway);
  drive.driveTo(offsetMi);
  drive.setSpeeds(
    buildSpeeds(
      freeway,
      { fromMi: 7, toMi: 8, mph: 10 },
      { fromMi: 8, toMi: 10, mph: 20 }
    )
  );
  return drive;
}

describe('selectSlowdown', () => {
  it('ignores a queue beyond the next 5 miles', () => {
    expect(selectSlowdown(driveTowardQueue(1).state)).toBeNull();
  });

  it('gives the distance to a queue ahead and its lowest speed', () => {
    expect(selectSlowdown(driveTowardQueue(5).state)).toEqual({
      isEntered: false,
      distance: { value: 2, unit: 'mi' },
      mph: 10,
    });
  });

  it('gives the remaining length and speed inside a queue', () => {
    expect(selectSlowdown(driveTowardQueue(8.5).state)).toEqual({
      isEntered: true,
      distance: { value: 1.5, unit: 'mi' },
      mph: 20,
    });
  });

  it('ignores stale speeds', () => {
    const drive = driveTowardQueue(5);
    drive.driveFor(20 * 60, { mph: 0 });

    expect(selectSlowdown(drive.state)).toBeNull();
  });
});
