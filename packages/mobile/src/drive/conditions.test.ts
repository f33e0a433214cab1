import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildFreeway,
  buildIncident,
  buildSpeeds,
} from '../../test/drive/testRoutes';
import { getDriveConditions } from './conditions';

const freeway = buildFreeway();

describe('the time to the next hazard, at 60 mph', () => {
  function driveToMile(offsetMi: number, drive: TestDrive) {
    drive.driveTo(offsetMi);
    return getDriveConditions(drive.state).secondsToNextHazard;
  }

  it('counts an incident whose alert was spoken', () => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([buildIncident(freeway, 3.1)]);
    expect(driveToMile(2.6, drive)).toBeCloseTo(30, 0);
  });

  it('counts the tail of a queue', () => {
    const drive = new TestDrive(freeway);
    drive.setSpeeds(buildSpeeds(freeway, { fromMi: 3, toMi: 5, mph: 14 }));
    expect(driveToMile(2.5, drive)).toBeCloseTo(30, 0);
  });

  it('is infinite once the incident is passed', () => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([buildIncident(freeway, 3.1)]);
    expect(driveToMile(3.2, drive)).toBe(Infinity);
  });
});
