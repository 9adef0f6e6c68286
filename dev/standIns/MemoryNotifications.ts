import type { Locale } from '@/generated/api';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifications,
  ResponseHandler,
  ScheduledNotification,
} from '@/services/reminders/types';

const IOS_PENDING_LIMIT = 64;

/** A notification centre in memory, with the pending limit of iOS. */
export class MemoryNotifications implements Notifications {
  permission: NotificationPermission = { status: 'granted', areAlarmsExact: true };
  /** What the user answers in the system's permission dialog. */
  dialogAnswer: NotificationPermission['status'] = 'granted';
  language: Locale = 'en';
  settingsOpenCount = 0;
  readonly scheduled = new Map<string, ScheduledNotification>();
  readonly presented = new Map<string, LocalNotification>();
  /** Every notification that was presented, in order. */
  readonly history: LocalNotification[] = [];

  private responseHandler: ResponseHandler | undefined;

  /** Presents the scheduled notifications whose time has come. */
  async fireDueNotifications(): Promise<void> {
    for (const notification of [...this.scheduled.values()]) {
      if (Date.parse(notification.fireAt) > Date.now()) continue;
      this.scheduled.delete(notification.id);
      await this.present(notification);
    }
  }

  /** Taps `notification` or one of its buttons. */
  async sendResponse(
    { id, target }: LocalNotification,
    action: NotificationResponse['action'],
  ): Promise<void> {
    if (action === 'open') await this.dismiss(id);
    await this.responseHandler?.({ id, target, action });
  }

  setResponseHandler(handler: ResponseHandler): void {
    this.responseHandler = handler;
  }

  async applyLanguage(language: Locale): Promise<void> {
    this.language = language;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  updatePermission(changes: Partial<NotificationPermission>): void {
    this.permission = { ...this.permission, ...changes };
  }

  async requestPermission(): Promise<void> {
    this.updatePermission({ status: this.dialogAnswer });
  }

  async requestExactAlarms(): Promise<void> {
    this.updatePermission({ areAlarmsExact: true });
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    if (this.scheduled.size >= IOS_PENDING_LIMIT && !this.scheduled.has(notification.id)) return;
    this.scheduled.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async listPresented(): Promise<LocalNotification[]> {
    return [...this.presented.values()];
  }

  async present(notification: LocalNotification): Promise<void> {
    if (this.permission.status !== 'granted') return;
    this.presented.set(notification.id, notification);
    this.history.push(notification);
  }

  async dismiss(id: string): Promise<void> {
    this.presented.delete(id);
  }

  async clearAll(): Promise<void> {
    this.scheduled.clear();
    await Promise.all([...this.presented.keys()].map((id) => this.dismiss(id)));
  }
}
