import notifee, { EventType } from '@notifee/react-native';
import { FakeClock, flushPromises } from '../../../dev/fakes';
import { MAX_REMINDER_DELAY_MS, NativePushService } from './NativePushService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelAllNotifications: jest.fn(),
    cancelDisplayedNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: () => Promise.resolve({ android: {} }),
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

it('cancels a reminder that was still being scheduled', async () => {
  const { clock, push } = setUp();
  const calls: string[] = [];
  library.createTriggerNotification.mockImplementation(() => {
    calls.push('create');
    return Promise.resolve('reminder-1');
  });
  library.cancelAllNotifications.mockImplementation(() => {
    calls.push('cancelAll');
    return Promise.resolve();
  });

  void push.schedule({
    id: 'reminder-1',
    routeId: 'route-1',
    title: 'Time to leave',
    body: '',
    fireAtMs: clock.now() + 1,
  });
  await push.cancelAll();

  expect(calls).toEqual(['create', 'cancelAll']);
});
