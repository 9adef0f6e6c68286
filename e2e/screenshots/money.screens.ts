import { EMAIL, expect, getVisibleText, NOW, openTab, pressButton } from '../support/fixtures';
import { breakStorageReads } from '../support/storage';
import { test } from './fixtures';

const SEGMENTS = ['savings', 'bills', 'receivables', 'transactions'];
const LONG_NAME = 'Renovasi rumah orang tua di Yogyakarta dan biaya kuliah adik sampai lulus';
const LARGE_AMOUNT_MINOR = 1_250_000_000_00;

function buildRecord(fields) {
  return { id: crypto.randomUUID(), createdAt: NOW, deletedAt: null, ...fields };
}

async function openRow(page, text) {
  await getVisibleText(page, text).first().click();
}

test('savings, bills and receivables', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const page = await app.openPhone({ path: '/money' });

  async function captureForm(buttonName, name) {
    await pressButton(page, buttonName);
    await captureScreen(page, name);
    await pressButton(page, t('actions.close'));
  }

  await expect(page.getByText('Umroh')).toBeVisible();
  await captureScreen(page, 'money-savings');
  await openRow(page, 'Umroh');
  await captureScreen(page, 'money-savings-detail');
  await captureForm(t('actions.edit'), 'money-form-savings');
  await captureForm(t('money:deposits.withdraw'), 'money-form-withdrawal');
  await pressButton(page, t('actions.back'));

  await openTab(page, t('money:segments.bills'));
  await captureScreen(page, 'money-bills');
  await openRow(page, 'Listrik');
  await captureScreen(page, 'money-bills-detail');
  await pressButton(page, t('actions.edit'));
  await captureScreen(page, 'money-form-bill');
  await page.getByRole('button', { name: `${t('money:bills.dueDay')},` }).click();
  await captureScreen(page, 'money-form-bill-day');
  await pressButton(page.getByRole('dialog'), t('actions.close'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('actions.back'));

  await openTab(page, t('money:segments.receivables'));
  await captureScreen(page, 'money-receivables');
  await captureForm(t('money:receivables.add'), 'money-form-receivable');
  await openRow(page, 'Tiket konser');
  await captureScreen(page, 'money-receivables-detail');
  await pressButton(page, t('money:repayments.add'));
  await page.getByRole('textbox', { name: t('money:fields.amount') }).fill('900000');
  await pressButton(page, t('actions.save'));
  await captureScreen(page, 'money-form-repayment-refused');
});

test('transactions', async ({ app, server, t, captureScreen }) => {
  await server.seedDemoAccount(EMAIL);
  const page = await app.openPhone({ path: '/money?segment=transactions' });
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'money-transactions');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'money-transactions-filtered');

  await page.context().setOffline(true);
  await pressButton(page, t('amounts.hide'));
  await captureScreen(page, 'money-transactions-masked-offline');
  await pressButton(page, t('amounts.show'));
  await page.context().setOffline(false);

  await pressButton(page, t('money:transactions.search'));
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'money-transactions-no-matches');
  await page.getByRole('searchbox').fill('kopi');
  await captureScreen(page, 'money-transactions-search');

  await openRow(page, 'Kopi Kenangan');
  await page.getByRole('button', { name: `${t('money:transactions.category')},` }).click();
  await captureScreen(page, 'money-transactions-categories');
  await page.getByRole('radio', { name: t('money:categories.transport') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'money-form-transaction');
});

test('a month that fails to load', async ({ app, t, captureScreen }) => {
  const fields = { description: 'Parkir', amountMinor: -5_000_00, category: 'transport' };
  const transaction = [
    buildRecord({ ...fields, date: '2026-12-05', statementId: null, merchant: null }),
  ];
  const page = await app.openPhone({
    path: '/money?segment=transactions',
    records: { transaction },
  });
  await expect(page.getByRole('button', { name: t('statements:title') })).toBeVisible();
  await breakStorageReads(page, 'transaction/2026-12', 'error');
  await page.goto('/money?segment=transactions&month=2026-12');
  await expect(page.getByText(t('money:transactions.loadFailed'))).toBeVisible();
  await captureScreen(page, 'money-transactions-failed');
});

test('empty segments', async ({ app, t, captureScreen }) => {
  const page = await app.openPhone({ path: '/money' });
  for (const segment of SEGMENTS) {
    await openTab(page, t(`money:segments.${segment}`));
    await captureScreen(page, `money-empty-${segment}`);
  }
});

test('long text and large amounts', async ({ app, t, captureScreen }) => {
  const amountMinor = LARGE_AMOUNT_MINOR;
  const goal = buildRecord({
    name: LONG_NAME,
    targetMinor: amountMinor * 2,
    currency: 'IDR',
    deadline: '2029-12-31',
  });
  const records = {
    savingsGoal: [goal],
    savingsDeposit: [buildRecord({ savingsGoalId: goal.id, date: '2027-01-02', amountMinor })],
    bill: [
      buildRecord({
        name: LONG_NAME,
        amountMinor,
        currency: 'IDR',
        dueDay: 31,
        startMonth: '2026-12',
      }),
    ],
    receivable: [
      buildRecord({
        personId: null,
        personName: 'Raden Mas Bambang Hadikusumo Notonegoro',
        purpose: LONG_NAME,
        amountMinor,
        dueDate: '2026-12-20',
        settled: false,
      }),
    ],
    transaction: [
      buildRecord({
        statementId: null,
        date: '2027-01-09',
        description: LONG_NAME,
        amountMinor: -amountMinor,
        category: 'housing',
        merchant: null,
      }),
    ],
  };
  const page = await app.openPhone({ path: '/money', records });
  await openRow(page, LONG_NAME);
  await captureScreen(page, 'money-long-savings-detail');
  await pressButton(page, t('actions.back'));
  for (const segment of SEGMENTS) {
    await openTab(page, t(`money:segments.${segment}`));
    await captureScreen(page, `money-long-${segment}`);
  }
  await captureScreen(page, 'money-long-chart', () =>
    page.getByRole('checkbox').evaluate((legendRow) => legendRow.scrollIntoView()),
  );
});

test('category rules', async ({ app, t, captureScreen }) => {
  const categoryRule = [
    buildRecord({ merchant: 'kopi kenangan', category: 'food' }),
    buildRecord({ merchant: 'koperasi karyawan sejahtera bersama', category: 'personalCare' }),
  ];
  const page = await app.openPhone({ path: '/category-rules', records: { categoryRule } });
  await expect(page.getByText('Kopi Kenangan')).toBeVisible();
  await captureScreen(page, 'money-rules');

  for (const merchant of ['Kopi Kenangan', 'Koperasi Karyawan Sejahtera Bersama']) {
    await pressButton(page, t('money:categoryRules.delete', { merchant }));
  }
  await captureScreen(page, 'money-rules-empty');
});
