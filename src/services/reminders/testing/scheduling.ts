import { buildTask, startPhone } from '@/testing/phone';

/** `localTime` is `MM-DDTHH:mm` of 2027, in Jakarta. */
export const toIso = (localTime) => new Date(`2027-${localTime}+07:00`).toISOString();
export const waitForReconciliation = () => jest.advanceTimersByTimeAsync(1000);

export const buildCall = (time = '15:00') =>
  buildTask('Call Budi', { schedule: { date: '2027-01-11', time } });
export const buildDailyTask = () =>
  buildTask('Vitamin', { schedule: { date: '2027-01-12', time: '08:00', repeat: 'daily' } });

export async function startReconciledPhone(records = {}) {
  const phone = await startPhone(records);
  await waitForReconciliation();
  return phone;
}

export function listScheduled(phone, kind) {
  return [...phone.device.notifications.scheduled.values()]
    .filter(({ target }) => target.kind === kind)
    .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}

/** Moves the clock without running the app, and returns the last notification of `kind`. */
export async function fireNotificationsAt(phone, localTime, kind = 'task') {
  jest.setSystemTime(new Date(toIso(localTime)));
  await phone.device.notifications.fireDueNotifications();
  return phone.device.notifications.history.findLast(({ target }) => target.kind === kind);
}
