import { expect, pressButton, test } from './support/fixtures';
import {
  getNotification,
  setNotificationPermission,
  waitUntilScheduled,
} from './support/notifications';
import { completeOnboarding, signIn } from './support/onboarding';

test('the summary arrives at the time that a new user chose', async ({ app, server }) => {
  const page = await app.openSignedOutPhone();
  await setNotificationPermission(page, { status: 'requestable' });
  await signIn(page, server);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Summary time 07:00');
  await page.getByRole('radio', { name: 'Hour 06' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Turn on reminders');
  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
  await waitUntilScheduled(page);

  await app.setTime('2027-01-12T06:00:01+07:00');

  await expect(getNotification(page, 'Morning summary')).toBeVisible();
});

test('a second device skips the onboarding that the first one finished', async ({
  app,
  server,
}) => {
  const first = await app.openSignedOutPhone();
  await signIn(first, server);
  await completeOnboarding(first);

  const second = await app.openSignedOutPhone();
  await signIn(second, server);

  await expect(second.getByRole('tab', { name: 'Chat' })).toBeVisible();
});
