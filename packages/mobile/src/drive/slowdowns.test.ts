import { TestDrive } from '../../test/drive/TestDrive';
import { buildFreeway, buildSpeeds } from '../../test/drive/testRoutes';

const freeway = buildFreeway(12);
const queue = { fromMi: 3, toMi: 5, mph: 14 };

it('warns once per queue, although its tail grows', () => {
  const drive = new TestDrive(freeway);
  drive.setSpeeds(buildSpeeds(freeway, queue));
  drive.driveTo(2.1);
  drive.setSpeeds(buildSpeeds(freeway, { ...queue, fromMi: 2.5 }));
  drive.driveTo(6);
  expect(drive.sentences).toEqual([
    'Traffic slows to 14 miles an hour in 1 mile.',
  ]);
});

it('says nothing about speeds that are over 15 minutes old', () => {
  const drive = new TestDrive(freeway);
  drive.setSpeeds(buildSpeeds(freeway, queue));
  drive.driveFor(15 * 60, { mph: 0 });
  drive.driveTo(4);
  expect(drive.sentences).toEqual([]);
});

it('warns again for a separate queue', () => {
  const drive = new TestDrive(freeway);
  drive.setSpeeds(
    buildSpeeds(freeway, queue, { fromMi: 7.5, toMi: 9.5, mph: 10 })
  );
  drive.driveTo(10);
  expect(drive.listEffects('slowdown')).toHaveLength(2);
});

it("stays silent when the queue is less than 25 mph under the driver's speed", () => {
  const drive = new TestDrive(freeway);
  drive.setSpeeds(buildSpeeds(freeway, queue));
  drive.driveTo(4, { mph: 38 });
  expect(drive.sentences).toEqual([]);
});
