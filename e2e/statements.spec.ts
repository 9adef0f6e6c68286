import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import {
  buildCsvFile,
  buildUnmappedFile,
  getSamplePath,
  PDF_TIMEOUT,
  pickStatement,
  TRANSACTIONS_PATH,
} from './support/statements';

const PLAIN_FILE = getSamplePath('plain-20-rows.csv');

async function importPlainFile(app) {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pickStatement(page, PLAIN_FILE);
  await pressButton(page, 'Import 20 transactions');
  await expect(getVisibleText(page, 'May 2026')).toBeVisible();
  await expect(getVisibleText(page, 'Biaya administrasi')).toBeVisible();
  return page;
}

async function assignRole(page, sampleText, role) {
  await page.getByRole('button', { name: sampleText }).click();
  await page.getByRole('radio', { name: role, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 5: a second import of the same CSV has 0 new rows and 20 duplicates', async ({
  app,
}) => {
  const page = await importPlainFile(app);

  await pickStatement(page, PLAIN_FILE);

  await expect(getVisibleText(page, '0 new rows')).toBeVisible();
  await expect(getVisibleText(page, '20 duplicates skipped')).toBeVisible();
});

test('acceptance 6: an image-only PDF fails with "No readable text found"', async ({ app }) => {
  test.slow();
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });

  await pickStatement(page, getSamplePath('image-only.pdf'));

  await expect(getVisibleText(page, 'No readable text found')).toBeVisible(PDF_TIMEOUT);
  await pressButton(page, 'Back');
  await pressButton(page, 'Past imports');
  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
  await expect(getVisibleText(page, 'Failed')).toBeVisible();
  await expect(getVisibleText(page, 'No readable text found')).toBeVisible();
});

test('a protected file opens only with its password', async ({ app }) => {
  test.slow();
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pickStatement(page, getSamplePath('mandiri-livin-password.pdf'));

  await page.getByLabel('File password').fill('01012000', PDF_TIMEOUT);
  await pressButton(page, 'Open file');
  await expect(page.getByText('Wrong password')).toBeVisible();

  await page.getByLabel('File password').fill('17081990');
  await pressButton(page, 'Open file');
  await expect(getVisibleText(page, '18 new rows')).toBeVisible();
});

test('a column mapping is applied and remembered for that layout', async ({ app }) => {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pickStatement(page, buildUnmappedFile('2026-11'));
  await assignRole(page, '2026-11-14', 'Date');
  await assignRole(page, 'Toko Sembako', 'Description');
  await assignRole(page, '-150000', 'Amount');
  await pressButton(page, 'Use these columns');
  await pressButton(page, 'Import 2 transactions');
  await expect(getVisibleText(page, 'November 2026')).toBeVisible();
  await expect(getVisibleText(page, 'Rp195.000')).toBeVisible();

  await pickStatement(page, buildUnmappedFile('2026-12'));

  await expect(getVisibleText(page, '2 new rows')).toBeVisible();
  await expect(getVisibleText(page, 'Rp195.000')).toBeVisible();
});

test('ambiguous dates are read in the order that the user chooses', async ({ app }) => {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pickStatement(page, getSamplePath('ambiguous-date-order.csv'));

  await page.getByRole('radio', { name: 'Month first' }).click();
  await pressButton(page, 'Continue');

  await expect(getVisibleText(page, '2 Jan 2026 – 10 Sep 2026')).toBeVisible();
});

test('spending typed by hand is categorized, then merged with its statement row', async ({
  app,
}) => {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pressButton(page, 'Add transaction');
  await page.getByRole('textbox', { name: 'Amount' }).fill('28000');
  await page.getByRole('textbox', { name: 'Description' }).fill('Kopi');
  await pressButton(page, 'Save');
  await expect(page.getByRole('checkbox', { name: 'Food Rp28.000' })).toBeVisible();

  const lines = [
    'date,description,amount',
    '2027-01-10,QRIS KOPI KENANGAN,-28000',
    '2027-01-10,GOJEK,-12000',
  ];
  await pickStatement(page, buildCsvFile('mutasi.csv', lines));
  await expect(page.getByRole('checkbox', { name: 'Merge with Kopi' })).toBeChecked();
  await pressButton(page, 'Import 2 transactions');

  await expect(page.getByRole('checkbox', { name: 'Food Rp28.000 70%' })).toBeVisible();
});

test('undoing an import removes its transactions', async ({ app }) => {
  const page = await importPlainFile(app);
  await pressButton(page, 'Past imports');

  await pressButton(page, 'Undo import');
  await pressButton(page.getByRole('alertdialog'), 'Undo import');

  await expect(getVisibleText(page, 'No imports yet')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Nothing in May')).toBeVisible();
});

test('Back in the reopened column mapping returns to the preview', async ({ app }) => {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pickStatement(page, getSamplePath('plain-20-rows.csv'));
  await page.getByRole('button', { name: /^Columns/ }).click();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Import 20 transactions' })).toBeVisible();
});
