import * as Expo from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { Locale } from '@/generated/api';
import { i18n } from '@/i18n';

import {
  notificationTargetSchema,
  type LocalNotification,
  type NotificationPermission,
  type Notifications,
  type NotificationTarget,
  type PresentedNotification,
  type ResponseHandler,
} from './types';

const RESPONSE_TASK = 'notification-response';

const CHANNEL_IMPORTANCE = [
  ['reminders', Expo.AndroidImportance.HIGH],
  ['money', Expo.AndroidImportance.DEFAULT],
  ['summary', Expo.AndroidImportance.DEFAULT],
  ['proposals', Expo.AndroidImportance.DEFAULT],
] as const;

const CHANNEL_BY_KIND: Record<NotificationTarget['kind'], (typeof CHANNEL_IMPORTANCE)[number][0]> =
  {
    task: 'reminders',
    appointment: 'reminders',
    bill: 'money',
    receivable: 'money',
    summary: 'summary',
    proposal: 'proposals',
  };

function parseNotification({ request }: Expo.Notification): PresentedNotification | undefined {
  const { identifier, content } = request;
  // Android passes a background task the data as JSON text.
  const data = content.data ?? ('dataString' in content && JSON.parse(String(content.dataString)));
  const target = notificationTargetSchema.safeParse(data).data;
  return target && { id: identifier, target };
}

function setResponseHandler(handler: ResponseHandler): void {
  async function forwardResponse(response: Expo.NotificationResponse): Promise<void> {
    Expo.clearLastNotificationResponse();
    const notification = parseNotification(response.notification);
    const { actionIdentifier } = response;
    const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
    if (notification)
      await handler({ ...notification, action: isButton ? actionIdentifier : 'open' });
  }

  // Without a handler, a notification that fires while the app is open is dropped.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  if (Platform.OS === 'android') {
    defineTask<Expo.NotificationTaskPayload>(RESPONSE_TASK, async ({ data }) => {
      if ('actionIdentifier' in data) await forwardResponse(data);
    });
    void Expo.registerTaskAsync(RESPONSE_TASK);
  }
  Expo.addNotificationResponseReceivedListener((response) => void forwardResponse(response));
  const launchResponse = Expo.getLastNotificationResponse();
  if (launchResponse) void forwardResponse(launchResponse);
}

async function applyLanguage(language: Locale): Promise<void> {
  const t = i18n.getFixedT(language, 'reminders');
  // On iOS, a button of a terminated app reaches JavaScript only if it opens the app.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  const channels = Platform.OS === 'android' ? CHANNEL_IMPORTANCE : [];
  await Promise.all([
    ...channels.map(([id, importance]) =>
      Expo.setNotificationChannelAsync(id, { name: t(`channels.${id}`), importance }),
    ),
    Expo.setNotificationCategoryAsync('task', [
      { identifier: 'done', buttonTitle: t('actions.done'), options },
      { identifier: 'snooze', buttonTitle: t('actions.snooze'), options },
    ]),
    Expo.setNotificationCategoryAsync('bill', [
      { identifier: 'done', buttonTitle: t('actions.paid'), options },
    ]),
  ]);
}

async function getPermission(): Promise<NotificationPermission> {
  const [{ status, granted, canAskAgain }, { granted: areAlarmsExact }] = await Promise.all([
    Expo.getPermissionsAsync(),
    Expo.getExactAlarmPermissionsAsync(),
  ]);
  if (status === 'granted') return { status: 'granted', areAlarmsExact };
  // Android reports the status `denied` before the first request, and also with `granted` set
  // when the app holds the permission but its notifications are switched off.
  return { status: canAskAgain && !granted ? 'requestable' : 'blocked', areAlarmsExact };
}

/** Presents `notification` at `fireAt`, or at once if that is omitted. */
async function submitNotification(notification: LocalNotification, fireAt?: string): Promise<void> {
  const { id, title, body, target } = notification;
  const channelId = CHANNEL_BY_KIND[target.kind];
  const hasButtons = target.kind === 'task' || target.kind === 'bill';
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: target,
      sound: true,
      ...(hasButtons && { categoryIdentifier: target.kind }),
    },
    trigger: fireAt
      ? { type: Expo.SchedulableTriggerInputTypes.DATE, date: new Date(fireAt), channelId }
      : { channelId },
  });
}

export const expoNotifications: Notifications = {
  setResponseHandler,
  applyLanguage,
  getPermission,
  async requestPermission() {
    await Expo.requestPermissionsAsync();
  },
  async requestExactAlarms() {
    await Expo.requestExactAlarmPermissionsAsync();
  },
  openSystemSettings: () => Linking.openSettings(),
  async listScheduledIds() {
    return (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  schedule: (notification) => submitNotification(notification, notification.fireAt),
  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),
  async listPresented() {
    const notifications = await Expo.getPresentedNotificationsAsync();
    return notifications.flatMap((notification) => parseNotification(notification) ?? []);
  },
  present: (notification) => submitNotification(notification),
  dismiss: (id) => Expo.dismissNotificationAsync(id),
  async clearAll() {
    await Expo.cancelAllScheduledNotificationsAsync();
    await Expo.dismissAllNotificationsAsync();
  },
};
