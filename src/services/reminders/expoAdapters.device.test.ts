import { requireNativeModule } from 'expo';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { expoBackgroundWork } from './expoBackgroundWork';
import { expoNotifications } from './expoNotifications';
import { createLocalPushGateway } from './localPushGateway';

// The JavaScript of expo-notifications and expo-background-task runs; their native modules do not.
jest.mock('expo', () => {
  const modules = {};
  const createModule = () =>
    new Proxy(
      { addListener: jest.fn(() => ({ remove: jest.fn() })) },
      { get: (methods, name) => (methods[name] ??= jest.fn(async () => undefined)) },
    );
  return {
    ...jest.requireActual('expo'),
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => (modules[name] ??= createModule()),
  };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskDefined: () => true,
  isTaskRegisteredAsync: async () => false,
}));

const isAndroid = Platform.OS === 'android';
const scheduler = requireNativeModule('ExpoNotificationScheduler');
const presenter = requireNativeModule('ExpoNotificationPresenter');
const emitter = requireNativeModule('ExpoNotificationsEmitter');
const permissions = requireNativeModule('ExpoNotificationPermissionsModule');

const TARGET = { kind: 'task', recordId: 'task-1', date: '2027-01-11' };
const TAP = 'expo.modules.notifications.actions.DEFAULT';

/** A notification as the platform's native module serializes it. */
function buildNativeNotification(data = TARGET) {
  const content = isAndroid ? { dataString: JSON.stringify(data) } : { data };
  return { date: 0, request: { identifier: 'id-1', content } };
}

function setResponseHandler(launchResponse = null) {
  const handler = jest.fn(async () => undefined);
  emitter.getLastNotificationResponse.mockReturnValue(launchResponse);
  expoNotifications.setResponseHandler(handler);
  return handler;
}

beforeEach(() => jest.clearAllMocks());

test('a reminder is scheduled with a date trigger, a channel, a sound and its buttons', async () => {
  const fireAt = '2027-01-11T08:00:00.000Z';

  await expoNotifications.schedule({
    id: 'id-1',
    title: 'Call',
    body: '15:00',
    target: TARGET,
    fireAt,
  });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'id-1',
    { title: 'Call', body: '15:00', data: TARGET, sound: true, categoryIdentifier: 'task' },
    { type: 'date', timestamp: Date.parse(fireAt), channelId: 'reminders' },
  );
});

test('the push gateway presents at once, and only for the registered user', async () => {
  const gateway = createLocalPushGateway(expoNotifications, () => 'id-1');
  await gateway.register('user-1');

  await gateway.send('user-1', 'New proposal', 'Add a run');
  await gateway.send('user-2', 'New proposal', 'Add a swim');

  expect(scheduler.scheduleNotificationAsync.mock.calls).toEqual([
    [
      'id-1',
      { title: 'New proposal', body: 'Add a run', data: { kind: 'proposal' }, sound: true },
      isAndroid ? { type: 'channel', channelId: 'proposals' } : null,
    ],
  ]);
});

test('channels are created in the given language, on Android only', async () => {
  await expoNotifications.applyLanguage('id');

  const { calls } = requireNativeModule('ExpoNotificationChannelManager')
    .setNotificationChannelAsync.mock;
  const androidChannels = {
    reminders: 'Tugas dan janji',
    money: 'Tagihan dan piutang',
    summary: 'Ringkasan pagi',
    proposals: 'Usulan',
  };
  expect(Object.fromEntries(calls.map(([id, { name }]) => [id, name]))).toEqual(
    isAndroid ? androidChannels : {},
  );
});

test('Done and Snooze open the app on iOS only', async () => {
  await expoNotifications.applyLanguage('en');

  const { calls } = requireNativeModule('ExpoNotificationCategoriesModule')
    .setNotificationCategoryAsync.mock;
  const options = { opensAppToForeground: !isAndroid };
  expect(calls.find(([category]) => category === 'task')[1]).toEqual([
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: 'Snooze 1 hour', options },
  ]);
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s when the system answers %j', async (status, response) => {
  permissions.getPermissionsAsync.mockResolvedValue(response);
  permissions.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoNotifications.getPermission()).toEqual({ status, areAlarmsExact: !isAndroid });
});

test('the tap that launched the app reaches the handler and is cleared', () => {
  const handler = setResponseHandler({
    actionIdentifier: TAP,
    notification: buildNativeNotification(),
  });

  expect(handler.mock.calls).toEqual([[{ id: 'id-1', target: TARGET, action: 'open' }]]);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a button pressed while the app runs reaches the handler', () => {
  const handler = setResponseHandler();
  const [, listener] = emitter.addListener.mock.calls.find(
    ([name]) => name === 'onDidReceiveNotificationResponse',
  );

  listener({ actionIdentifier: 'snooze', notification: buildNativeNotification() });

  expect(handler.mock.calls).toEqual([[{ id: 'id-1', target: TARGET, action: 'snooze' }]]);
});

test('a button pressed while the app is terminated reaches the handler by a task on Android', async () => {
  const handler = setResponseHandler();
  const { registerTaskAsync } = requireNativeModule('ExpoBackgroundNotificationTasksModule');
  const tasks = new Map(defineTask.mock.calls);

  for (const [taskName] of registerTaskAsync.mock.calls) {
    await tasks.get(taskName)({
      data: { actionIdentifier: 'done', notification: buildNativeNotification() },
    });
  }

  expect(handler.mock.calls).toEqual(
    isAndroid ? [[{ id: 'id-1', target: TARGET, action: 'done' }]] : [],
  );
});

test('a notification that fires while the app is open is shown', async () => {
  setResponseHandler();
  const handlerModule = requireNativeModule('ExpoNotificationsHandlerModule');
  const [, listener] = handlerModule.addListener.mock.calls.find(
    ([name]) => name === 'onHandleNotification',
  );

  await listener({ id: 'id-1', notification: buildNativeNotification() });

  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    'id-1',
    expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
  );
});

test('a presented notification with unknown data is not listed', async () => {
  presenter.getPresentedNotificationsAsync.mockResolvedValue([
    buildNativeNotification(),
    buildNativeNotification({ kind: 'other' }),
  ]);

  expect(await expoNotifications.listPresented()).toEqual([{ id: 'id-1', target: TARGET }]);
});

test('clearAll cancels and dismisses everything', async () => {
  await expoNotifications.clearAll();

  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the periodic task is registered under its defined name, every 15 minutes', async () => {
  expoBackgroundWork.definePeriodicTask(async () => undefined);

  await expoBackgroundWork.setPeriodicTaskEnabled(true);

  expect(requireNativeModule('ExpoBackgroundTask').registerTaskAsync).toHaveBeenCalledWith(
    defineTask.mock.calls[0][0],
    { minimumInterval: 15 },
  );
});
