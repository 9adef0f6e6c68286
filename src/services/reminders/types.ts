import { z } from 'zod';

import type { Locale } from '@/generated/api';

import type { Unsubscribe } from '../device/types';

/** What a notification is about. The system stores it, so it is validated when it comes back. */
export const notificationTargetSchema = z.union([
  z.object({
    kind: z.enum(['task', 'appointment', 'bill', 'receivable']),
    recordId: z.string(),
    /** Identifies the occurrence of a repeating item, or the month of a bill. */
    date: z.iso.date(),
  }),
  z.object({ kind: z.literal('summary'), date: z.iso.date() }),
  z.object({ kind: z.literal('proposal') }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: string;
}

export type PresentedNotification = Pick<LocalNotification, 'id' | 'target'>;

export interface NotificationResponse extends PresentedNotification {
  action: 'open' | 'done' | 'snooze';
}

export type ResponseHandler = (response: NotificationResponse) => Promise<void>;

export interface NotificationPermission {
  /** `requestable` can show the system dialog; `blocked` changes only in the system settings. */
  status: 'granted' | 'requestable' | 'blocked';
  /** False while Android may deliver a notification late. */
  areAlarmsExact: boolean;
}

/** The system's notification centre. */
export interface Notifications {
  /** Called once, while the bundle loads. A response may reach `handler` more than once. */
  setResponseHandler(handler: ResponseHandler): void;
  /** Creates or renames the channels and the action buttons. */
  applyLanguage(language: Locale): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  requestExactAlarms(): Promise<void>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listPresented(): Promise<PresentedNotification[]>;
  present(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every presented one. */
  clearAll(): Promise<void>;
}

export interface BackgroundWork {
  /** Called once, while the bundle loads. The system chooses when `task` runs. */
  definePeriodicTask(task: () => Promise<void>): void;
  setPeriodicTaskEnabled(isEnabled: boolean): Promise<void>;
  /** Calls `listener` when the app leaves the foreground, after which its timers stop. */
  subscribeToBackground(listener: () => void): Unsubscribe;
}

/** Delivers a notification of a server event to a user's device. */
export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
}
