import { EMAIL, expect, getVisibleText, NOW, pressButton } from '../support/fixtures';
import { test } from './fixtures';

const LONG_TITLE = 'Kumpulkan Rp1.250.000.000 untuk membangun rumah orang tua di Yogyakarta';

test('goals', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const page = await app.openPhone({ path: '/goals' });
  await expect(getVisibleText(page, 'IELTS 7.5')).toBeVisible();
  await captureScreen(page, 'goals-list');

  await getVisibleText(page, 'IELTS 7.5').click();
  await captureScreen(page, 'goals-detail');
  await pressButton(page, t('goals:form.edit'));
  await captureScreen(page, 'goals-form');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('actions.back'));

  await getVisibleText(page, 'Buka toko kue online').click();
  await captureScreen(page, 'goals-detail-empty');
  await pressButton(page, t('goals:link.title'));
  await page.getByRole('checkbox', { name: 'Book flights to Jogja' }).click();
  await captureScreen(page, 'goals-link');
  await pressButton(page, t('goals:link.confirm', { count: 1 }));
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Book flights to Jogja' }).click();
  await captureScreen(page, 'goals-detail-finished');
  await pressButton(page, t('goals:tasks.confirmAchieved'));
  await captureScreen(page, 'goals-detail-achieved');
});

test('no goals', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/goals' });
  await expect(getVisibleText(page, t('goals:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'goals-empty');

  await pressButton(page, t('goals:add'));
  await pressButton(page, t('actions.save'));
  await captureScreen(page, 'goals-form-error');
  await pressButton(page, `${t('goals:form.deadline')}, ${t('dates.pickDate')}`);
  await captureScreen(page, 'goals-form-calendar');
});

test('goals with long text, offline', async ({ app, t, captureScreen }) => {
  const fields = {
    title: LONG_TITLE,
    notes: LONG_TITLE,
    deadline: '2026-12-20',
    createdAt: NOW,
    deletedAt: null,
  };
  const goal = ['active', 'achieved', 'dropped'].map((status) => ({
    ...fields,
    id: crypto.randomUUID(),
    status,
  }));
  const page = await app.openPhone({ path: '/goals', records: { goal } });
  await page.getByRole('button', { name: t('goals:statuses.achieved') }).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'goals-offline');

  await getVisibleText(page, LONG_TITLE).first().click();
  await captureScreen(page, 'goals-offline-detail');
});
