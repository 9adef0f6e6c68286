import { EMAIL, expect, getVisibleText, pressButton } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { buildRoutine } from '../support/routines';
import { test } from './fixtures';

test('routines', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const routine = buildRoutine(
    'Tambah belanja telur, beras, minyak goreng, bawang merah dan kecap manis',
    {
      enabled: false,
      createdAt: '2027-01-01T00:00:00Z',
    },
  );
  const page = await app.openPhone({ path: '/routines', records: { routine: [routine] } });
  await setNotificationPermission(page, { status: 'blocked' });
  const runButtons = page.getByRole('button', { name: t('routines:runNow') });
  await expect(runButtons).toHaveCount(2);
  await captureScreen(page, 'routines-never-run');

  await runButtons.last().click();
  await expect(getVisibleText(page, t('routines:reviewProposals', { count: 1 }))).toBeVisible();
  await runButtons.first().click();
  await expect(getVisibleText(page, t('routines:neverRun'))).toBeHidden();
  await captureScreen(page, 'routines');

  await page.context().setOffline(true);
  await runButtons.first().click();
  await expect(getVisibleText(page, t('routines:runFailed'))).toBeVisible();
  await captureScreen(page, 'routines-offline');
});

test('routine form', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/routines' });
  await expect(getVisibleText(page, t('routines:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'routines-empty');

  await pressButton(page, t('routines:add'));
  await captureScreen(page, 'routines-form');
  await page.getByRole('textbox').fill('email my boss');
  await pressButton(page, t('actions.save'));
  await expect(getVisibleText(page, t('routines:form.unsupported'))).toBeVisible();
  await captureScreen(page, 'routines-form-refused');

  await pressButton(page, t('routines:examples.spending'));
  await getVisibleText(page, t('repeat.weekly')).click();
  await page.getByRole('radio', { name: t('repeat.monthly') }).click();
  await captureScreen(page, 'routines-form-monthly');

  await page.getByRole('textbox').fill('tiap Sabtu tambah belanja telur dan beras');
  await pressButton(page, t('actions.save'));
  await expect(getVisibleText(page, t('routines:scheduleConflict.title'))).toBeVisible();
  await captureScreen(page, 'routines-form-schedule-conflict');
});
