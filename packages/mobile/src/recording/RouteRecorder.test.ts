import {
  createFakePlatform,
  type FakeFix,
  flushPromises,
} from '../../dev/fakes';
import { METERS_PER_MILE, movePoint } from '../helpers/geometry';
import { HOUR_MS, SECOND_MS } from '../helpers/time';
import { UserStore } from '../services/UserStore';
import { FIXES_PER_CHUNK } from './recordingStorage';
import { IDLE_TIMEOUT_MS, RouteRecorder } from './RouteRecorder';
import { EMPTY_TRACE, isTooShort } from './trace';

const START = { lat: 33.35, lng: -111.93 };
/** One second at 60 mph. */
const STEP_MI = 1 / 60;

async function startRecorder() {
  const platform = createFakePlatform();
  const store = new UserStore(platform.keyValueStore);
  let recorder = new RouteRecorder(platform, store);
  let closeRecorder = recorder.open();
  let position = START;

  /** The store runs its calls in order. */
  const waitForWrites = () => store.getAllKeys();

  function emitFix(overrides: Partial<FakeFix> = {}) {
    platform.clock.advanceWithoutTimers(SECOND_MS);
    platform.location.emitFix({ ...position, ...overrides });
  }
  recorder.start({});
  emitFix();

  return {
    platform,
    emitFix,
    waitForWrites,
    getRecorder: () => recorder,
    getTrace: () => recorder.getRecording()?.trace ?? EMPTY_TRACE,
    drive(stepCount: number) {
      for (let step = 0; step < stepCount; step++) {
        position = movePoint(position, 0, STEP_MI);
        emitFix();
      }
    },
    async restart() {
      closeRecorder();
      await waitForWrites();
      recorder = new RouteRecorder(platform, store);
      closeRecorder = recorder.open();
      await flushPromises();
    },
  };
}

test('the distance follows the fixes without any timer running', async () => {
  const { drive, getTrace } = await startRecorder();
  drive(120);
  expect(getTrace().lengthMi).toBeCloseTo(2, 3);
});

test.each<[string, Partial<FakeFix>]>([
  [
    'an accuracy worse than 50 m',
    { ...movePoint(START, 0, 0.1), accuracyM: 51 },
  ],
  [
    'a timestamp from before the recording',
    { ...movePoint(START, 0, 0.1), timestampMs: 0 },
  ],
  ['an impossible jump', movePoint(START, 0, 5)],
  [
    'drift while parked',
    { ...movePoint(START, 0, 30 / METERS_PER_MILE), speedMps: 0 },
  ],
])('a fix with %s adds no distance', async (_, fix) => {
  const { platform, emitFix, getTrace } = await startRecorder();
  platform.clock.advance(10 * SECOND_MS);
  emitFix(fix);
  expect(getTrace().lengthMi).toBe(0);
});

test.each([
  [10, 0.3, false],
  [9, 5, true],
  [100, 0.29, true],
])(
  '%d fixes over %d miles give isTooShort = %s',
  (fixCount, lengthMi, expected) => {
    const fixes = Array(fixCount).fill({
      ...START,
      accuracyM: 5,
      recordedAt: '',
    });
    expect(isTooShort({ fixes, lengthMi })).toBe(expected);
  }
);

test('the background session lasts until Stop', async () => {
  const { platform, getRecorder } = await startRecorder();
  expect(platform.location.backgroundSession).not.toBeNull();
  getRecorder().stop();
  expect(platform.location).toMatchObject({
    backgroundSession: null,
    watcherCount: 0,
  });
});

test.each([FIXES_PER_CHUNK - 1, 2.5 * FIXES_PER_CHUNK])(
  'a recording of %d steps continues after a restart',
  async stepCount => {
    const { drive, restart, getTrace } = await startRecorder();
    drive(stepCount);
    await restart();
    drive(30);
    expect(getTrace().fixes).toHaveLength(1 + stepCount + 30);
  }
);

test('a recording restored hours later waits for review', async () => {
  const { platform, drive, restart, getRecorder } = await startRecorder();
  drive(60);
  platform.clock.advance(5 * HOUR_MS);
  await restart();
  expect(getRecorder().getRecording()).toMatchObject({
    isRunning: false,
    trace: { lengthMi: expect.closeTo(1) },
  });
});

test('a forgotten recording stops after the idle timeout', async () => {
  const { platform, emitFix, getRecorder } = await startRecorder();
  platform.clock.advance(IDLE_TIMEOUT_MS);
  emitFix();
  expect(getRecorder().getRecording()?.isRunning).toBe(false);
});

test('a discarded recording leaves no position on the device', async () => {
  const { platform, drive, getRecorder, waitForWrites } = await startRecorder();
  drive(250);
  getRecorder().discard();
  await waitForWrites();
  expect([...platform.keyValueStore.items.values()].join()).not.toContain(
    'lat'
  );
});

it('reports a background session that the system refused', async () => {
  const { platform, getRecorder } = await startRecorder();
  jest
    .spyOn(platform.location, 'startBackgroundSession')
    .mockRejectedValue(new Error('foreground service not allowed'));

  getRecorder().start({});
  await flushPromises();

  expect(getRecorder().getIsBackgroundRefused()).toBe(true);
});
