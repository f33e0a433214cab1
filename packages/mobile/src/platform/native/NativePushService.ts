// Departure reminders as local notifications through Notifee.

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  Clock,
  PermissionStatus,
  PushMessage,
  PushService,
  ScheduledReminder,
  Unsubscribe,
} from '..';
import { createSerialExecutor } from '../../helpers/serialExecutor';
import { MINUTE_MS } from '../../helpers/time';
import { Emitter } from '../Emitter';
import { ANDROID_NOTIFICATION_STYLE } from './notificationStyle';

/** Android delivers an alarm that it missed while off; a later one is removed. */
export const MAX_REMINDER_DELAY_MS = 30 * MINUTE_MS;

export class NativePushService implements PushService {
  private readonly messages = new Emitter<PushMessage>();
  /** Keeps a `schedule` call in progress from outliving a later `cancelAll`. */
  private readonly runSerially = createSerialExecutor();
  private token: string | null = null;
  /** A tap can launch the app, and then waits for a token and a listener. */
  private pendingTap: Notification | null = null;
  private lastTapKey: string | null = null;
  private hasPrompted = false;

  constructor(private readonly clock: Clock) {
    notifee.onForegroundEvent(event => void this.handleEvent(event));
    notifee.onBackgroundEvent(event => this.handleEvent(event));
    void notifee
      .getInitialNotification()
      .then(initial => initial && this.handleTap(initial.notification));
  }

  register(token: string): Promise<void> {
    this.token = token;
    this.deliverPendingTap();
    return Promise.resolve();
  }

  schedule(reminder: ScheduledReminder): Promise<void> {
    return this.runSerially(() => this.createTrigger(reminder));
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    const unsubscribe = this.messages.subscribe(listener);
    this.deliverPendingTap();
    return unsubscribe;
  }

  /** Notifee keeps the notification of the foreground service. */
  cancelAll(): Promise<void> {
    return this.runSerially(() => notifee.cancelAllNotifications());
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.toPermission(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<PermissionStatus> {
    const settings = await notifee.requestPermission({ badge: false });
    this.hasPrompted = true;
    return this.toPermission(settings);
  }

  openSettings(): Promise<void> {
    return Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings();
  }

  async canScheduleExactly(): Promise<boolean> {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  }

  openExactAlarmSettings(): Promise<void> {
    return notifee.openAlarmPermissionSettings();
  }

  private async createTrigger(reminder: ScheduledReminder): Promise<void> {
    const { id, title, body, routeId, fireAtMs } = reminder;
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: 'Departure reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // Without the user's consent to exact alarms, Android drops such an alarm.
    const type = (await this.canScheduleExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: { routeId, token: this.token ?? '', fireAtMs: String(fireAtMs) },
        android: { ...ANDROID_NOTIFICATION_STYLE, channelId },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAtMs,
        alarmManager: { type },
      }
    );
  }

  private toPermission(settings: NotificationSettings): PermissionStatus {
    switch (settings.authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android reports a permission that it never asked for as denied.
        return Platform.OS === 'android' && !this.hasPrompted
          ? 'undetermined'
          : 'denied';
      default:
        return 'granted';
    }
  }

  private async handleEvent({ type, detail: { notification } }: Event) {
    if (!notification?.id) {
      return;
    }
    const delayMs = this.clock.now() - Number(notification.data?.fireAtMs);
    if (type === EventType.PRESS) {
      this.handleTap(notification);
    } else if (
      type === EventType.DELIVERED &&
      delayMs > MAX_REMINDER_DELAY_MS
    ) {
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }

  /** A tap that launches the app is also its initial notification. */
  private handleTap(notification: Notification): void {
    const key = JSON.stringify([notification.id, notification.data?.fireAtMs]);
    if (key !== this.lastTapKey) {
      this.lastTapKey = key;
      this.pendingTap = notification;
      this.deliverPendingTap();
    }
  }

  private deliverPendingTap(): void {
    if (this.token === null || this.messages.listenerCount === 0) {
      return;
    }
    const { routeId, token } = this.pendingTap?.data ?? {};
    this.pendingTap = null;
    if (typeof routeId === 'string' && token === this.token) {
      this.messages.emit({ routeId });
    }
  }
}
