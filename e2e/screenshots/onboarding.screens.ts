import { EMAIL, pressButton } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { test } from './fixtures';

test('onboarding', async ({ app, server, t, captureScreen }) => {
  const page = await app.openSignedOutPhone();
  const session = JSON.stringify(await server.startSession(EMAIL));
  await page.evaluate((json) => localStorage.setItem('session', json), session);
  await setNotificationPermission(page, { status: 'requestable', areAlarmsExact: false });
  await page.reload();
  await page.getByRole('heading', { name: t('ai:step.title') }).waitFor();
  await captureScreen(page, 'onboarding-ai');

  await pressButton(page, t('actions.continue'));
  await captureScreen(page, 'onboarding-summary-time');
  await pressButton(page, t('actions.continue'));
  await captureScreen(page, 'onboarding-notifications');
  await pressButton(page, t('onboarding:notifications.allow'));
  await captureScreen(page, 'onboarding-exact-alarms');
});
