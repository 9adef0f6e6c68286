import { EMAIL, expect, getVisibleText, pressButton } from '../support/fixtures';
import {
  buildCsvFile,
  getSamplePath,
  PDF_TIMEOUT,
  pickStatement,
  TRANSACTIONS_PATH,
} from '../support/statements';
import { test } from './fixtures';

test('import questions and failures', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  const yearlessFile = buildCsvFile('mutasi.csv', [
    'Tanggal,Keterangan,Jumlah',
    '14 Mei,Kopi,-28000',
  ]);
  const steps = [
    ['mapping', getSamplePath('missing-amount-column.csv'), 'mapping.title'],
    ['date-order', getSamplePath('ambiguous-date-order.csv'), 'dateOrder.question'],
    ['year', yearlessFile, 'year.question'],
    ['password', getSamplePath('mandiri-livin-password.xlsx'), 'password.title'],
    [
      'too-large',
      buildCsvFile('mutasi-2026.csv', ['x'.repeat(11_000_000)]),
      'failures.too_large.title',
    ],
    ['failed', getSamplePath('image-only.pdf'), 'failures.no_readable_text.title'],
  ];
  for (const [name, file, titleKey] of steps) {
    await pickStatement(page, file, t('statements:title'));
    await expect(getVisibleText(page, t(`statements:${titleKey}`))).toBeVisible(PDF_TIMEOUT);
    await captureScreen(page, `import-${name}`);
    await pressButton(page, t('actions.back'));
  }

  // The request is never answered, so the progress stays on screen.
  await page.route('**/statements', () => undefined);
  await pickStatement(page, yearlessFile, t('statements:title'));
  await captureScreen(page, 'import-uploading');
  await pressButton(page, t('actions.back'));

  await page.context().setOffline(true);
  await pressButton(page, t('statements:title'));
  await expect(page.getByText(t('statements:failures.offline.message'))).toBeVisible();
  await captureScreen(page, 'import-offline');
  await page.context().setOffline(false);
  await expect(page.getByText(t('statements:choose.title'))).toBeVisible();
  await captureScreen(page, 'import-choose');
});

test('a wrong PDF password', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pickStatement(page, getSamplePath('mandiri-livin-password.pdf'), t('statements:title'));
  await page.getByLabel(t('statements:password.label'), { exact: true }).fill('wrong', PDF_TIMEOUT);
  await pressButton(page, t('statements:password.submit'));
  await expect(page.getByText(t('statements:password.wrong'))).toBeVisible(PDF_TIMEOUT);
  await captureScreen(page, 'import-password-wrong');
});

test('import preview and history', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  await pressButton(page, t('statements:history.title'));
  await captureScreen(page, 'import-history-empty');
  await pickStatement(page, getSamplePath('bca-klikbca-no-activity.csv'), t('statements:title'));
  await pickStatement(page, getSamplePath('bca-klikbca.csv'), t('statements:choose.another'));
  await expect(page.getByText(t('statements:reconciliation.matched'))).toBeVisible();
  await captureScreen(page, 'import-preview');

  const sheets = {
    skipped: t('statements:skipped.pending', { count: 2 }),
    account: t('statements:settings.account'),
  };
  for (const [name, rowTitle] of Object.entries(sheets)) {
    await getVisibleText(page, rowTitle).click();
    await captureScreen(page, `import-${name}`);
    await pressButton(page.getByRole('dialog'), t('actions.close'));
  }
  await captureScreen(page, 'import-samples', () =>
    page.getByText('TARIKAN ATM').scrollIntoViewIfNeeded(),
  );

  await pressButton(page, t('statements:preview.confirm', { count: 14 }));
  await expect(page.getByText(t('statements:preview.imported'))).toBeVisible();
  await captureScreen(page, 'import-done');
  await pressButton(page, t('statements:history.title'));
  await captureScreen(page, 'import-history');
});

test('import with a merge offer and a mismatch', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const page = await app.openPhone({ path: TRANSACTIONS_PATH });
  const file = buildCsvFile('Mutasi_Rekening_Tabungan_Utama_Januari_2027.csv', [
    'Tanggal,Keterangan,Jumlah,Saldo',
    '2027-01-09,PENJUALAN RUMAH,1250000000,1250500000',
    '2027-01-10,INDOMARET TEBET,-50000,1250450000',
    '2027-01-10,PARKIR,-5000,1250445000',
    '2027-01-11,QRIS KOPI KENANGAN,-28000,1250400000',
  ]);
  await pickStatement(page, file, t('statements:title'));
  await expect(page.getByText(t('statements:merge.title'))).toBeVisible();
  await captureScreen(page, 'import-merge');
});
