import { TestCar } from '../../test/drive/TestCar';
import { TestDrive } from '../../test/drive/TestDrive';
import {
  buildFreeway,
  buildIncident,
  buildPath,
  buildSpeeds,
  I_10_WEST,
} from '../../test/drive/testRoutes';
import { describeEffect } from '../audio/driveSpeech';

const freeway = buildFreeway(12);
const LOOP_202 = { ...I_10_WEST, name: 'Loop 202', direction: 'east' } as const;
/** Leaves the freeway from mile 6 to mile 10 and is 1 mile longer. */
const alternate = buildPath(
  [
    { to: [0, 6] },
    { to: [0.5, 6], road: LOOP_202 },
    { to: [0.5, 10] },
    { to: [0, 10] },
    { to: [0, 12] },
  ],
  { id: 'price', name: 'Price Freeway' }
);
/** Adds 10 minutes. */
const JAM = { fromMi: 7.5, toMi: 9.5, mph: 10 };

function createDrive(): TestDrive {
  const drive = new TestDrive(freeway);
  drive.dispatch({ type: 'alternate', path: alternate });
  drive.setSpeeds(buildSpeeds(alternate), 'price');
  drive.setIncidents([], 'price');
  return drive;
}

describe('faster-route advice', () => {
  it('names the saving and the turn once, before the divergence point', () => {
    const drive = createDrive();
    drive.setSpeeds(buildSpeeds(freeway, JAM));
    drive.driveTo(5.9);
    expect(drive.sentences).toEqual([
      'Price Freeway can save you 9 minutes. To switch, take Loop 202 East in 4 miles.',
    ]);
  });

  it('says nothing for a saving under 3 minutes', () => {
    const drive = createDrive();
    drive.setSpeeds(buildSpeeds(freeway, { ...JAM, mph: 21 }));
    drive.driveTo(5.9);
    expect(drive.listEffects('advice')).toEqual([]);
  });

  it.each([
    [5.2, 1],
    [5.3, 0],
  ])(
    'for a jam that appears at mile %d gives %d, to leave 45 s',
    (offsetMi, expected) => {
      const drive = createDrive();
      drive.driveTo(offsetMi);
      drive.setSpeeds(buildSpeeds(freeway, JAM));
      drive.driveTo(6.2);
      expect(drive.listEffects('advice')).toHaveLength(expected);
    }
  );

  it.each([
    [5.2, expect.stringMatching(/in 0\.8 miles\.$/)],
    [5.3, null],
  ])(
    'is spoken after a delay only with 45 s left (mile %d)',
    (offsetMi, expected) => {
      const drive = createDrive();
      drive.setSpeeds(buildSpeeds(freeway, JAM));
      drive.driveTo(offsetMi);
      expect(
        drive
          .listEffects('advice')
          .map(effect => describeEffect(effect, drive.state))
      ).toEqual([expected]);
    }
  );

  it('never recommends an alternate without live data', () => {
    const drive = createDrive();
    drive.setSpeeds([], 'price');
    drive.setSpeeds(buildSpeeds(freeway, JAM));
    drive.driveTo(5.9);
    expect(drive.listEffects('advice')).toEqual([]);
  });

  it('never recommends a closed alternate', () => {
    const drive = createDrive();
    drive.setIncidents(
      [buildIncident(alternate, 8, { isClosure: true })],
      'price'
    );
    drive.setSpeeds(buildSpeeds(freeway, JAM));
    drive.driveTo(5.9);
    expect(drive.listEffects('advice')).toEqual([]);
  });

  it('offers a slower alternate around a closure', () => {
    const drive = createDrive();
    drive.setIncidents([buildIncident(freeway, 9, { isClosure: true })]);
    drive.driveTo(3);
    expect(drive.sentences[0]).toMatch(
      /^Your route is closed ahead\. Price Freeway can get/
    );
  });

  it('withdraws the offer at the divergence point', () => {
    const drive = createDrive();
    drive.setSpeeds(buildSpeeds(freeway, JAM));
    drive.driveTo(6.1);
    expect(drive.state.advice).toBeNull();
  });
});

describe('switching routes', () => {
  it('keeps the position when the driver accepts', () => {
    const drive = createDrive();
    drive.setSpeeds(buildSpeeds(freeway, JAM));
    drive.driveTo(3);
    drive.dispatch({ type: 'acceptAdvice' });
    expect(drive.state.active.route.id).toBe('price');
    expect(drive.state.progress.offsetMi).toBeCloseTo(3, 1);
  });

  it('switches by itself when the driver takes the alternate', () => {
    const drive = createDrive();
    drive.car = new TestCar(alternate);
    drive.driveTo(Infinity);
    expect(drive.sentences).toEqual(['Switched to Price Freeway.']);
    expect(
      drive.state.progress.coveredMi / alternate.line.lengthMi
    ).toBeGreaterThan(0.95);
  });

  it('does not repeat an alert for an incident on both routes', () => {
    const drive = createDrive();
    const incident = buildIncident(freeway, 4.6);
    drive.setIncidents([incident]);
    drive.setIncidents([incident], 'price');
    drive.setSpeeds(buildSpeeds(freeway, JAM));
    drive.driveTo(3);
    drive.dispatch({ type: 'acceptAdvice' });
    drive.driveTo(5);
    expect(drive.listAlertedIds()).toEqual([incident.id]);
  });
});
