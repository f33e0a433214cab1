import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildFreeway,
  buildIncident,
  buildPath,
  I_10_WEST,
  RAY_ROAD,
} from '../../test/drive/testRoutes';
import { MINUTE_MS } from '../helpers/time';
import { listAlertablePasses } from './alerts';
import { getRemainingMin } from './driveRoute';

const freeway = buildFreeway();
const oppositeFreeway = buildPath(
  [{ to: [-0.019, 0], road: { ...I_10_WEST, direction: 'east' } }],
  { from: [-0.019, 10] }
);

describe('alerts', () => {
  it('speaks a new incident once with its type, road and distance', () => {
    const drive = new TestDrive(freeway);
    drive.driveTo(1);
    drive.setIncidents([buildIncident(freeway, 2.8)]);
    drive.driveTo(4);
    expect(drive.sentences).toEqual([
      'Crash ahead on I-10 West at Baseline Road, in 1.8 miles.',
    ]);
  });

  it.each([0.5, 2, 5])(
    'waits until an incident is within %d miles',
    alertDistanceMi => {
      const drive = new TestDrive(freeway, { alertDistanceMi });
      drive.setIncidents([buildIncident(freeway, 6.1)]);
      drive.driveTo(6.05 - alertDistanceMi);
      expect(drive.listAlertedIds()).toEqual([]);
      drive.driveTo(6.12 - alertDistanceMi);
      expect(drive.listAlertedIds()).toHaveLength(1);
    }
  );

  it('neither alerts nor adds minutes for the opposite carriageway', () => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([buildIncident(oppositeFreeway, 9)]);
    expect(getRemainingMin(drive.state.active, 0, drive.nowMs)).toBeCloseTo(
      10,
      1
    );
    drive.driveTo(2);
    expect(drive.listAlertedIds()).toEqual([]);
  });

  it("names the driver's own side of an incident reported from both", () => {
    const incident = buildIncident(oppositeFreeway, 8.4);
    incident.segmentIds.push(buildIncident(freeway, 1.6).segmentId);
    const drive = new TestDrive(freeway);
    drive.setIncidents([incident]);
    drive.driveTo(2);
    expect(drive.sentences).toEqual([
      'Crash ahead on I-10 West at Baseline Road, in 1.6 miles.',
    ]);
  });

  it("ignores a crash 0.3 miles past the route's exit", () => {
    const drive = new TestDrive(
      buildPath([{ to: [0, 0.5] }, { to: [2, 0.5], road: RAY_ROAD }])
    );
    drive.setIncidents([buildIncident(freeway, 0.8)]);
    drive.driveTo(2);
    expect(drive.listAlertedIds()).toEqual([]);
  });

  it('ignores an incident on the last segment but past the destination', () => {
    const path = buildFreeway(1);
    const { lat } = buildIncident(freeway, 1.2);
    const drive = new TestDrive(path);
    drive.setIncidents([buildIncident(path, 0.9, { lat })]);
    drive.driveTo(1);
    expect(drive.listAlertedIds()).toEqual([]);
  });

  it('speaks once while stopped at the alert distance through noise and reconnects', () => {
    const incident = buildIncident(freeway, 3);
    const drive = new TestDrive(freeway);
    drive.setIncidents([incident]);
    drive.driveTo(1);
    for (let version = 2; version <= 3; version++) {
      drive.driveFor(145, { mph: 0, noiseM: 15 });
      drive.dispatch({ type: 'connection', isConnected: false });
      drive.setIncidents([]);
      drive.driveFor(5, { mph: 0, noiseM: 15 });
      drive.dispatch({ type: 'connection', isConnected: true });
      drive.setIncidents([{ ...incident, version, confirms: version }]);
    }
    expect(drive.sentences).toHaveLength(1);
  });

  it('moves on to the next incident within two fixes of passing one', () => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([
      buildIncident(freeway, 1.1),
      buildIncident(freeway, 2.1),
    ]);
    drive.driveTo(1.1, { noiseM: 10 });
    drive.driveFor(2, { noiseM: 10 });
    const passes = listAlertablePasses(drive.state, 5);
    expect(passes.map(pass => pass.incident.id)).toEqual(['incident-2.1']);
  });

  it.each([
    ['expired', { expiresAt: '2027-01-12T13:59:00Z' }],
    ['cleared', { status: 'cleared' }],
    ['a city permit point', { isSpoken: false }],
  ] as const)('stays silent for an incident that is %s', (_name, overrides) => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([buildIncident(freeway, 1.1, overrides)]);
    drive.driveTo(2);
    expect(drive.sentences).toEqual([]);
  });

  it("calls a closure by its name and never speaks a user's note", () => {
    const drive = new TestDrive(freeway);
    drive.setIncidents([
      buildIncident(freeway, 0.52, { isClosure: true, note: 'Call me' }),
    ]);
    drive.driveFor(1);
    expect(drive.sentences).toEqual([
      'Road closed ahead on I-10 West at Baseline Road, in half a mile.',
    ]);
  });

  it('does not alert drivers to their own report', () => {
    const drive = new TestDrive(freeway);
    drive.driveTo(1.1);
    const incident = buildIncident(freeway, 1.11);
    drive.dispatch({ type: 'reportCaptured', point: incident });
    drive.setIncidents([incident]);
    drive.driveFor(3);
    expect(drive.sentences).toEqual([]);
  });
});

describe('the prompt after passing an incident', () => {
  function passIncident(minutesToExpiry: number) {
    const drive = new TestDrive(freeway);
    const expiresAt = new Date(
      drive.nowMs + minutesToExpiry * MINUTE_MS
    ).toISOString();
    drive.setIncidents([buildIncident(freeway, 1.11, { expiresAt })]);
    drive.driveTo(1.11);
    return drive;
  }

  it('shows for 8 seconds', () => {
    const drive = passIncident(20);
    drive.driveFor(7);
    expect(drive.state.passPrompt?.incident.id).toBe('incident-1.11');
    drive.driveFor(1);
    expect(drive.state.passPrompt).toBeNull();
  });

  it.each([
    [30, true],
    [32, false],
  ])('with %d minutes to the expiry has canConfirm %s', (minutes, expected) => {
    expect(passIncident(minutes).state.passPrompt?.canConfirm).toBe(expected);
  });
});
