import { TestCar } from '../../test/drive/TestCar';
import { TestDrive } from '../../test/drive/TestDrive';
import { buildFreeway, buildPath } from '../../test/drive/testRoutes';

const freeway = buildFreeway();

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
