// Local notifications for departure reminders.

import type { PermissionStatus, Unsubscribe } from './types';

/**
 * One occurrence of a reminder. It has an absolute time because the systems'
 * weekly repeats follow the phone's time zone rather than Phoenix time.
 */
export interface ScheduledReminder {
  /** Scheduling the same id again replaces the occurrence. */
  id: string;
  routeId: string;
  title: string;
  body: string;
  /** Must be in the future. */
  fireAtMs: number;
}

/** Sent when the user taps a reminder, including one that launched the app. */
export interface PushMessage {
  routeId: string;
}

/** iOS keeps at most 64 pending notifications. */
export interface PushService {
  /**
   * Names the account that reminders belong to; pass the user id. A reminder
   * scheduled under another token produces no message.
   */
  register(token: string): Promise<void>;
  schedule(reminder: ScheduledReminder): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Cancels every pending reminder and removes the displayed ones. */
  cancelAll(): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the app's notification settings. */
  openSettings(): Promise<void>;
  /** False when Android can deliver a reminder up to an hour late. */
  canScheduleExactly(): Promise<boolean>;
  /** Opens the "Alarms & reminders" setting, which Android 14 denies by default. */
  openExactAlarmSettings(): Promise<void>;
}
