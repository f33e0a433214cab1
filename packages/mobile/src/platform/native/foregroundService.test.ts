import notifee from '@notifee/react-native';
import { AndroidForegroundService } from './foregroundService';

const mockCalls: string[] = [];

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: () => Promise.resolve('drive'),
    displayNotification: () => Promise.resolve(mockCalls.push('start')),
    registerForegroundService: jest.fn(),
    requestPermission: jest.fn(() => Promise.resolve()),
    stopForegroundService: () => Promise.resolve(mockCalls.push('stop')),
  },
}));

const library = jest.mocked(notifee);
const NOTIFICATION = { title: 'Drive in progress', body: '' };

function setUp() {
  jest.clearAllMocks();
  mockCalls.length = 0;
  const service = new AndroidForegroundService();
  const runTask = () =>
    library.registerForegroundService.mock.lastCall?.[0](NOTIFICATION);
  return { runTask, service };
}

it('stops a service that was still starting', async () => {
  const { service } = setUp();

  await Promise.all([service.start(NOTIFICATION), service.stop()]);

  expect(mockCalls).toEqual(['start', 'stop']);
});

it('finishes the headless task when the service stops', async () => {
  const { runTask, service } = setUp();
  await service.start(NOTIFICATION);
  const task = runTask();

  await service.stop();

  await expect(task).resolves.toBeUndefined();
});

it('finishes a headless task that starts after the service stopped', async () => {
  const { runTask, service } = setUp();
  await service.start(NOTIFICATION);
  await service.stop();

  await expect(runTask()).resolves.toBeUndefined();
});

it('asks for the notification permission once', async () => {
  const { service } = setUp();

  await service.start(NOTIFICATION);
  await service.start(NOTIFICATION);

  expect(library.requestPermission).toHaveBeenCalledTimes(1);
});
