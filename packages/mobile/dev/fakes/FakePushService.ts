// A push service that records calls and fires messages on demand.

import type {
  PermissionStatus,
  PushMessage,
  PushService,
  ScheduledReminder,
} from '../../src/platform';
import { Emitter } from '../../src/platform/Emitter';

export class FakePushService implements PushService {
  token: string | null = null;
  permission: PermissionStatus = 'undetermined';
  /** What the user chooses when an undetermined permission is requested. */
  promptResult: PermissionStatus = 'granted';
  isExactAlarmAllowed = true;
  openSettingsCount = 0;
  private readonly remindersById = new Map<string, ScheduledReminder>();
  private readonly messages = new Emitter<PushMessage>();

  onMessage = this.messages.subscribe;

  /** Pending reminders, soonest first. */
  get scheduledReminders(): ScheduledReminder[] {
    return [...this.remindersById.values()].sort(
      (a, b) => a.fireAtMs - b.fireAtMs
    );
  }

  register(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  schedule(reminder: ScheduledReminder): Promise<void> {
    this.remindersById.set(reminder.id, reminder);
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    this.remindersById.clear();
    return Promise.resolve();
  }

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.getPermission();
  }

  openSettings(): Promise<void> {
    this.openSettingsCount++;
    return Promise.resolve();
  }

  canScheduleExactly(): Promise<boolean> {
    return Promise.resolve(this.isExactAlarmAllowed);
  }

  openExactAlarmSettings(): Promise<void> {
    return this.openSettings();
  }

  /** Acts as a tap on a reminder. */
  fireMessage(message: PushMessage): void {
    this.messages.emit(message);
  }
}
