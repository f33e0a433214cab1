// The Android foreground service that keeps location, timers and audio running
// with the screen locked. iOS needs only its background modes.

import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundSessionNotification } from '..';
import { createSerialExecutor } from '../../helpers/serialExecutor';
import { ANDROID_NOTIFICATION_STYLE } from './notificationStyle';

export interface ForegroundService {
  start(notification: BackgroundSessionNotification): Promise<void>;
  stop(): Promise<void>;
}

export function createForegroundService(): ForegroundService {
  return Platform.OS === 'android'
    ? new AndroidForegroundService()
    : { start: () => Promise.resolve(), stop: () => Promise.resolve() };
}

export class AndroidForegroundService implements ForegroundService {
  /** Keeps a `start` call in progress from outliving a later `stop`. */
  private readonly runSerially = createSerialExecutor();
  private isStarted = false;
  private hasPrompted = false;
  private finishTask: (() => void) | undefined;

  constructor() {
    // JavaScript timers run in the background while this task is pending.
    // Notifee starts it up to 500 ms after the service, which can be after `stop`.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          if (this.isStarted) this.finishTask = resolve;
          else resolve();
        })
    );
  }

  async start(notification: BackgroundSessionNotification): Promise<void> {
    await this.runSerially(() => {
      this.isStarted = true;
      return displayServiceNotification(notification);
    });
    // Android hides the notification without this permission. The prompt
    // follows the start, which is allowed only while the app is in front.
    if (this.hasPrompted) return;
    this.hasPrompted = true;
    await notifee.requestPermission().catch(() => undefined);
  }

  stop(): Promise<void> {
    return this.runSerially(async () => {
      this.isStarted = false;
      await notifee.stopForegroundService();
      this.finishTask?.();
    });
  }
}

async function displayServiceNotification({
  title,
  body,
}: BackgroundSessionNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'drive',
    name: 'Drive in progress',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'background-session',
    title,
    body,
    android: {
      ...ANDROID_NOTIFICATION_STYLE,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      category: AndroidCategory.NAVIGATION,
      autoCancel: false,
      ongoing: true,
    },
  });
}
