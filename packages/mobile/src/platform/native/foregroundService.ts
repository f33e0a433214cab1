// The Android foreground service that keeps location, timers and audio running
// with the screen locked. iOS needs only its background modes.

import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundSessionNotification } from '..';
import { ANDROID_NOTIFICATION_STYLE } from './notificationStyle';

export interface ForegroundService {
  start(notification: BackgroundSessionNotification): Promise<void>;
  stop(): Promise<void>;
}

export function createForegroundService(): ForegroundService {
  if (Platform.OS !== 'android') {
    return { start: () => Promise.resolve(), stop: () => Promise.resolve() };
  }

  // JavaScript timers run in the background while this task is pending.
  let finishTask: (() => void) | undefined;
  notifee.registerForegroundService(
    () => new Promise(resolve => (finishTask = resolve))
  );

  return {
    async start({ title, body }) {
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
    },
    async stop() {
      await notifee.stopForegroundService();
      finishTask?.();
    },
  };
}
