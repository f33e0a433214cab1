import notifee, { EventType } from '@notifee/react-native';
import { FakeClock, flushPromises } from '../../../dev/fakes';
import { MAX_REMINDER_DELAY_MS, NativePushService } from './NativePushService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  default: {
    cancelDisplayedNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const library = jest.mocked(notifee);

function setUp({ isLaunchedByTap = false } = {}) {
  jest.clearAllMocks();
  const clock = new FakeClock();
  const notification = {
    id: 'reminder-1',
    data: { routeId: 'route-1', token: 'user-1', fireAtMs: `${clock.now()}` },
  };
  library.getInitialNotification.mockResolvedValue(
    isLaunchedByTap ? { notification, pressAction: { id: 'default' } } : null
  );
  const push = new NativePushService(clock);
  const listener = jest.fn();
  push.onMessage(listener);
  const emitEvent = (type: EventType) =>
    library.onBackgroundEvent.mock.lastCall?.[0]({
      type,
      detail: { notification },
    });
  return { clock, emitEvent, listener, push };
}

it('delivers the tap that launched the app once, after sign-in', async () => {
  const { emitEvent, listener, push } = setUp({ isLaunchedByTap: true });
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();

  await push.register('user-1');
  await emitEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[{ routeId: 'route-1' }]]);
});

it("ignores a tap on another account's reminder", async () => {
  const { emitEvent, listener, push } = setUp();
  await push.register('user-2');

  await emitEvent(EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});

it('removes a reminder that is delivered long after its time', async () => {
  const { clock, emitEvent } = setUp();
  clock.advance(MAX_REMINDER_DELAY_MS + 1);

  await emitEvent(EventType.DELIVERED);

  expect(library.cancelDisplayedNotification).toHaveBeenCalledWith(
    'reminder-1'
  );
});

it('keeps a reminder that is delivered on time', async () => {
  const { emitEvent } = setUp();

  await emitEvent(EventType.DELIVERED);

  expect(library.cancelDisplayedNotification).not.toHaveBeenCalled();
});
