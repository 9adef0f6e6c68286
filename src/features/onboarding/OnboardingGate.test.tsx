import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { startPhone, TestPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const findChatTab = () => screen.findByRole('tab', { name: 'Chat' });

async function openNewPhone(server = undefined, permission = {}) {
  const phone = new TestPhone(server);
  phone.device.notifications.updatePermission({ status: 'requestable', ...permission });
  await renderApp(await phone.signIn());
  return phone;
}

async function relaunchApp(phone) {
  await screen.unmount();
  await renderApp(await phone.launch());
}

async function acceptDefaults() {
  await pressButton('Continue');
  await screen.findByText('When does your day start?');
  await pressButton('Continue');
}

test('a new user finishes onboarding even after refusing notifications', async () => {
  const phone = await openNewPhone();
  phone.device.notifications.dialogAnswer = 'blocked';

  await acceptDefaults();
  await pressButton('Turn on reminders');

  expect(await findChatTab()).toBeOnTheScreen();
  expect(phone.listRecords('profile')).toMatchObject([
    { summaryTime: '07:00', onboardedAt: expect.any(String) },
  ]);
});

test('interrupted onboarding resumes at its step, before the system dialog', async () => {
  const phone = await openNewPhone();
  await acceptDefaults();

  await relaunchApp(phone);

  expect(await screen.findByText('Get reminded on time')).toBeOnTheScreen();
  expect(phone.device.notifications.permission.status).toBe('requestable');
});

test('a second device asks only for the permission, and only once', async () => {
  const phone = await openNewPhone((await startPhone()).server);
  await pressButton('Not now');

  await relaunchApp(phone);

  expect(await findChatTab()).toBeOnTheScreen();
});

test('a device with inexact alarms is also asked for exact ones', async () => {
  const phone = await openNewPhone((await startPhone()).server, { areAlarmsExact: false });

  await pressButton('Turn on reminders');
  await pressButton('Allow exact timing');

  expect(await findChatTab()).toBeOnTheScreen();
  expect(phone.device.notifications.permission).toEqual({
    status: 'granted',
    areAlarmsExact: true,
  });
});

test('a permission lost later shows a banner and does not reopen onboarding', async () => {
  const phone = await startPhone();
  await renderApp(phone, '/today');
  await findChatTab();

  phone.device.notifications.updatePermission({ areAlarmsExact: false });
  await act(() => phone.device.enterForeground());

  expect(await screen.findByText('Reminders may be late')).toBeOnTheScreen();
});
