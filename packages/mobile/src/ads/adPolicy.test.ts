import { buildAdConditions } from '../../test/adFixtures';
import { MINUTE_MS } from '../helpers/time';
import {
  type AdConditions,
  canShowBanner,
  canStartAudioAd,
  getDrivePlacement,
} from './adPolicy';

describe('canStartAudioAd', () => {
  it.each([
    [2 * MINUTE_MS - 1, false],
    [2 * MINUTE_MS, true],
  ])('at %i ms into a drive is %s', (nowMs, expected) => {
    expect(canStartAudioAd(buildAdConditions({ nowMs }), null)).toBe(expected);
  });

  it.each([
    [10 * MINUTE_MS - 1, false],
    [10 * MINUTE_MS, true],
  ])('at %i ms after the previous start is %s', (elapsedMs, expected) => {
    const conditions = buildAdConditions();
    expect(canStartAudioAd(conditions, conditions.nowMs - elapsedMs)).toBe(
      expected
    );
  });

  it.each([
    [30, false],
    [31, true],
  ])('with an alert due in %i s is %s', (secondsToNextAlert, expected) => {
    expect(
      canStartAudioAd(buildAdConditions({ secondsToNextAlert }), null)
    ).toBe(expected);
  });

  it.each<[string, Partial<AdConditions>]>([
    ['when muted', { isMuted: true }],
    ['with audio off', { audioEnabled: false }],
    ['without a fix, as in a tunnel', { speedMph: null }],
    ['off the route', { isOffRoute: true }],
    ['30 s before a hazard', { secondsToNextHazard: 30 }],
  ])('is false %s', (_name, overrides) => {
    expect(canStartAudioAd(buildAdConditions(overrides), null)).toBe(false);
  });
});

describe('canShowBanner', () => {
  it.each([
    { isOnFreeway: false, stoppedSeconds: 4.9, expected: false },
    { isOnFreeway: false, stoppedSeconds: 5, expected: true },
    { isOnFreeway: true, stoppedSeconds: 19.9, expected: false },
    { isOnFreeway: true, stoppedSeconds: 20, expected: true },
  ])(
    'is $expected after $stoppedSeconds s stopped (freeway: $isOnFreeway)',
    ({ expected, ...overrides }) => {
      expect(
        canShowBanner(buildAdConditions({ speedMph: 0, ...overrides }))
      ).toBe(expected);
    }
  );

  it.each<[string, Partial<AdConditions>]>([
    ['while an alert is showing', { isAlertShown: true }],
    ['when the speed is unknown', { speedMph: null }],
  ])('is false %s', (_name, overrides) => {
    expect(
      canShowBanner(
        buildAdConditions({ speedMph: 0, stoppedSeconds: 60, ...overrides })
      )
    ).toBe(false);
  });
});

describe('getDrivePlacement', () => {
  it('names the trip with sharing on', () => {
    expect(getDrivePlacement(buildAdConditions())).toEqual({
      tripId: 'trip-1',
    });
  });

  it('names only the route with sharing off', () => {
    expect(
      getDrivePlacement(buildAdConditions({ sharingEnabled: false }))
    ).toEqual({ routeId: 'route-1' });
  });
});
