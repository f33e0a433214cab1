import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { FakeAppLifecycle, FakeClock } from '../../../dev/fakes';
import {
  CURRENT_FIX_TIMEOUT_MS,
  MAX_CURRENT_FIX_AGE_MS,
  NativeLocationProvider,
  WATCH_RETRY_DELAY_MS,
} from './NativeLocationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const { clearWatch, requestAuthorization, watchPosition } =
  jest.mocked(Geolocation);
const NOTIFICATION = { title: 'Driving', body: 'Commute' };

function setUp(permission = 'granted') {
  jest.clearAllMocks();
  const appLifecycle = new FakeAppLifecycle();
  const clock = new FakeClock();
  const device = { getLocationPermission: jest.fn(() => permission) };
  const foregroundService = {
    start: jest.fn(() => Promise.resolve()),
    stop: jest.fn(() => Promise.resolve()),
  };
  const dependencies = { appLifecycle, clock, device, foregroundService };
  const emitPosition = (
    coords: Partial<GeolocationResponse['coords']>,
    timestamp = clock.now()
  ) =>
    watchPosition.mock.lastCall?.[0]({
      timestamp,
      coords: {
        latitude: 33.3,
        longitude: -111.9,
        accuracy: 5,
        altitude: null,
        altitudeAccuracy: null,
        heading: 90,
        speed: 20,
        ...coords,
      },
    });
  const location = new NativeLocationProvider(dependencies);
  return { ...dependencies, emitPosition, location };
}

it('reports a negative speed and heading as unknown', () => {
  const { emitPosition, location } = setUp();
  const listener = jest.fn();
  location.watchFixes(listener);

  emitPosition({ speed: -1, heading: -1 });

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ speedMps: null, headingDeg: null })
  );
});

it('leaves a running watch alone when the current fix is read', async () => {
  const { emitPosition, location } = setUp();
  location.watchFixes(jest.fn());

  const fix = location.getCurrentFix();
  emitPosition({});
  await fix;

  expect(watchPosition).toHaveBeenCalledTimes(1);
  expect(clearWatch).not.toHaveBeenCalled();
});

it('does not return a stale fix as the current one', async () => {
  const { clock, emitPosition, location } = setUp();

  const fix = location.getCurrentFix();
  emitPosition({ latitude: 32 }, clock.now() - MAX_CURRENT_FIX_AGE_MS - 1);
  emitPosition({ latitude: 33 });

  await expect(fix).resolves.toMatchObject({ lat: 33 });
});

it('turns the GPS off when the current fix times out', async () => {
  const { clock, location } = setUp();

  const fix = location.getCurrentFix();
  clock.advance(CURRENT_FIX_TIMEOUT_MS);

  await expect(fix).rejects.toThrow('No fix');
  expect(clearWatch).toHaveBeenCalledTimes(1);
});

it('turns the GPS off in the background outside a session', () => {
  const { appLifecycle, location } = setUp();
  location.watchFixes(jest.fn());

  appLifecycle.setForeground(false);

  expect(clearWatch).toHaveBeenCalledTimes(1);
});

it('keeps the GPS on in the background during a session', async () => {
  const { appLifecycle, location } = setUp();
  location.watchFixes(jest.fn());
  await location.startBackgroundSession(NOTIFICATION);

  appLifecycle.setForeground(false);

  expect(clearWatch).not.toHaveBeenCalled();
});

it('starts watching once the permission is granted in the settings', () => {
  const { appLifecycle, device, location } = setUp('denied');
  location.watchFixes(jest.fn());
  expect(watchPosition).not.toHaveBeenCalled();

  device.getLocationPermission.mockReturnValue('granted');
  appLifecycle.setForeground(true);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it('answers a request without a prompt when the user has decided', async () => {
  const { location } = setUp('denied');

  await expect(location.requestPermission()).resolves.toBe('denied');
  expect(requestAuthorization).not.toHaveBeenCalled();
});

it('starts no foreground service without permission', async () => {
  const { foregroundService, location } = setUp('denied');

  await expect(location.startBackgroundSession(NOTIFICATION)).rejects.toThrow();
  expect(foregroundService.start).not.toHaveBeenCalled();
});

describe('after a watch error', () => {
  const originalOs = Platform.OS;
  afterEach(() => (Platform.OS = originalOs));

  function failWatch(os: 'android' | 'ios') {
    Platform.OS = os;
    const context = setUp();
    context.location.watchFixes(jest.fn());
    watchPosition.mock.lastCall?.[1]?.({ code: 2 } as GeolocationError);
    return context;
  }

  it.each([
    ['android', 2],
    ['ios', 1],
  ] as const)('on %s has started %d watches', (os, expected) => {
    failWatch(os).clock.advance(WATCH_RETRY_DELAY_MS);

    expect(watchPosition).toHaveBeenCalledTimes(expected);
  });

  it('keeps a watch that delivers again', () => {
    const { clock, emitPosition } = failWatch('android');

    emitPosition({});
    clock.advance(WATCH_RETRY_DELAY_MS);

    expect(clearWatch).not.toHaveBeenCalled();
  });
});
