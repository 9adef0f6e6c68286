import { expect, getVisibleText, pressButton, test } from './support/fixtures';

test('acceptance 7: a goal with 4 tasks, 1 done, shows 25%', async ({ app }) => {
  const page = await app.openPhone({ path: '/goals' });
  await pressButton(page, 'Add goal');
  await page.getByRole('textbox', { name: 'Title' }).fill('Run 10K');
  await pressButton(page, 'Deadline, Pick a date');
  await page.getByRole('radio', { name: 'Saturday, 30 January' }).click();
  await pressButton(page, 'Save');
  const taskField = page.getByRole('textbox', { name: 'Add a task' });
  for (const title of ['Buy shoes', 'Register', 'Run 5K', 'Run 8K']) {
    await taskField.fill(title);
    await taskField.press('Enter');
  }

  await page.getByRole('checkbox', { name: 'Buy shoes' }).click();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, '1 of 4 · 25%')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress of Run 10K' })).toHaveAttribute(
    'aria-valuenow',
    '25',
  );
});
