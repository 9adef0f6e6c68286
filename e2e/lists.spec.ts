import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { buildItem } from './support/records';

async function startTask(page, title) {
  await pressButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

test('acceptance 2: a monthly reminder on the 31st, completed on 31 January, is next due on 28 February', async ({
  app,
}) => {
  await app.setTime('2027-01-31T08:00:00+07:00');
  const page = await app.openPhone({ path: '/lists' });
  await startTask(page, 'Pay rent');
  await pressButton(page, 'Today');
  await pressButton(page, 'Time, Pick a time');
  await pressButton(page.getByRole('dialog', { name: 'Time' }), 'Done');
  await pressButton(page, 'Repeat, Doesn’t repeat');
  await page.getByRole('radio', { name: 'Every month' }).click();
  await pressButton(page, 'Save');

  await page.getByRole('checkbox', { name: 'Pay rent' }).click();

  await getVisibleText(page, 'Sun, 28 Feb, 09:00 · Monthly on day 31').click();
  await expect(page.getByRole('button', { name: 'Date, Sun, 28 Feb' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Reminder' })).toBeChecked();
});

test('acceptance 11: a task added offline shows at once, and reaches a second device when online', async ({
  app,
}) => {
  const first = await app.openPhone({ path: '/lists' });
  const second = await app.openPhone({ path: '/lists' });
  await expect(getVisibleText(first, 'No tasks yet')).toBeVisible();
  await first.context().setOffline(true);

  await startTask(first, 'Renew passport');
  await pressButton(first, 'Save');

  await expect(first.getByRole('checkbox', { name: 'Renew passport' })).toBeVisible();
  await expect(getVisibleText(second, 'No tasks yet')).toBeVisible();

  await first.context().setOffline(false);

  await expect(second.getByRole('checkbox', { name: 'Renew passport' })).toBeVisible();
});

test('the grocery field keeps the focus after Enter and after the Add button', async ({ app }) => {
  const page = await app.openPhone({ path: '/lists?type=grocery' });
  const field = page.getByRole('textbox', { name: 'Add an item' });

  await field.fill('Milk');
  await field.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Milk' })).toBeVisible();
  await page.keyboard.type('Eggs');
  await pressButton(page, 'Add');

  await expect(page.getByRole('checkbox', { name: 'Eggs' })).toBeVisible();
  await expect(field).toBeFocused();
});

test('closing the item form returns to the selected segment', async ({ app }) => {
  const records = { item: [buildItem('appointment', 'Dentist')] };
  const page = await app.openPhone({ path: '/lists', records });
  await page.getByRole('tab', { name: 'Appointments' }).click();

  await getVisibleText(page, 'Dentist').click();
  await pressButton(page, 'Tomorrow');
  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Tuesday, 12 January' })).toBeVisible();
});

test('a segment opens at its top after another one was scrolled', async ({ app }) => {
  const item = ['task', 'appointment'].flatMap((type) =>
    Array.from({ length: 40 }, () => buildItem(type, `An open ${type}`)),
  );
  const page = await app.openPhone({ path: '/lists', records: { item } });
  await getVisibleText(page, 'An open task').nth(14).scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'No date')).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Appointments' }).click();

  await expect(getVisibleText(page, 'No date')).toBeInViewport();
});

test('a calendar day is a full touch target on a 320-point screen', async ({ app }) => {
  const page = await app.openPhone({
    path: '/edit/item?date=2027-01-11',
    viewport: { width: 320, height: 640 },
  });

  await pressButton(page, 'Date, Today');

  const day = page.getByRole('radio', { name: 'Monday, 11 January' });
  expect(await day.boundingBox()).toMatchObject({ x: 6, width: 44 });
});
