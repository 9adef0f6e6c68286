import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@/components/testing/interactions';
import { pressBackButton } from '@/testing/backButton';
import { buildTransaction } from '@/testing/moneyRecords';
import { startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const COFFEE = buildTransaction('Kopi Kenangan', -28_000_00, 'food');
const RIDE = buildTransaction('Gojek', -19_000_00, 'transport');
const OLD_COFFEE = buildTransaction('Kopi Kenangan', -25_000_00, 'food', '2026-05-03');

/** Restarts the app, so that old months are cached but not loaded. */
async function openTransactions(transactions, url = '/money?segment=transactions') {
  const phone = await startPhone({ transaction: transactions });
  await renderApp(await phone.launch(), url);
  return phone;
}

async function correctCoffeeCategory(scope) {
  await pressButton(/Kopi Kenangan/);
  await pressButton(/^Category/);
  await pressControl('radio', 'Entertainment');
  await pressControl('radio', scope);
  await pressButton('Save');
}

function getCategory(phone, { id }) {
  return phone.account.database.getRecord('transaction', id).category;
}

test('I6: a card payment is not counted as spending', async () => {
  await openTransactions([
    buildTransaction('Tokopedia', -3_000_000_00, 'shopping'),
    buildTransaction('Bayar kartu kredit', -3_000_000_00, 'transfer'),
  ]);

  expect(await screen.findByRole('checkbox', { name: /Rp3\.000\.000.*100%/ })).toBeOnTheScreen();
  expect(screen.queryByText(/6\.000\.000/)).toBeNull();
});

test('the current month is compared with the same days of the previous month', async () => {
  await openTransactions([
    COFFEE,
    buildTransaction('Bakso', -40_000_00, 'food', '2026-12-11'),
    buildTransaction('Sate', -60_000_00, 'food', '2026-12-12'),
  ]);

  expect(await screen.findByText('Spent 1–11 Dec')).toBeOnTheScreen();
  expect(screen.getByText('Rp40.000')).toBeOnTheScreen();
});

test('an imported row with reference numbers is titled by its merchant', async () => {
  const description = 'TRANSAKSI DEBIT TGL: 08/01 QR 360 00000.00KOPI KENANGAN';
  await openTransactions([{ ...COFFEE, description, statementId: randomUUID() }]);

  expect(await screen.findByText('Kopi Kenangan')).toBeOnTheScreen();
});

test('a legend entry filters the rows', async () => {
  await openTransactions([COFFEE, RIDE]);

  await pressControl('checkbox', /Transport/);

  expect(screen.getByText('Gojek')).toBeOnTheScreen();
  expect(screen.queryByText('Kopi Kenangan')).toBeNull();
});

test('an empty month links to the latest month with transactions', async () => {
  await openTransactions([OLD_COFFEE]);

  await pressButton('Go to May 2026');

  expect(await screen.findByText('Kopi Kenangan')).toBeOnTheScreen();
});

test.each([
  ['kenangan KOPI', '2 transactions · Rp53.000 spent'],
  ['transport', '1 transaction · Rp19.000 spent'],
  ['25.000', '1 transaction · Rp25.000 spent'],
])('a search for "%s" covers every month', async (query, expectedSummary) => {
  await openTransactions([COFFEE, RIDE, OLD_COFFEE]);
  await pressButton('Search transactions');

  await fillField('Search transactions', query);

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
});

test('Android’s back button returns from the search to the month', async () => {
  await openTransactions([COFFEE]);
  await pressButton('Search transactions');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeOnTheScreen();
});

test.each([
  ['Spending', -35_000_00],
  ['Income', 35_000_00],
])('%s typed by hand is saved with its sign and no category', async (type, amountMinor) => {
  const phone = await openTransactions([]);
  await pressButton('Add transaction');
  await pressControl('radio', type);
  await fillField('Amount', '35000');
  await fillField('Description', 'Bakso');

  await pressButton('Save');

  expect(phone.listRecords('transaction')).toMatchObject([
    { amountMinor, category: null, date: '2027-01-11' },
  ]);
});

test('a link opens a transaction whose month is not loaded', async () => {
  await openTransactions([OLD_COFFEE], `/edit/transaction?id=${OLD_COFFEE.id}&date=2026-05-03`);

  expect(await screen.findByDisplayValue('25.000')).toBeOnTheScreen();
});

test('a correction for one transaction creates no rule', async () => {
  const phone = await openTransactions([COFFEE]);

  await correctCoffeeCategory('Just once');

  expect(getCategory(phone, COFFEE)).toBe('entertainment');
  expect(phone.listRecords('categoryRule')).toEqual([]);
});

test('a correction from now on creates a rule for the merchant', async () => {
  const phone = await openTransactions([COFFEE]);

  await correctCoffeeCategory('From now on');

  expect(phone.listRecords('categoryRule')).toMatchObject([
    { merchant: 'kopi kenangan', category: 'entertainment' },
  ]);
});

test('a correction that includes the past changes only that merchant', async () => {
  const phone = await openTransactions([COFFEE, RIDE, OLD_COFFEE]);

  await correctCoffeeCategory('Past ones too');
  await screen.findByText('This merchant now goes under Entertainment');
  expect(getCategory(phone, OLD_COFFEE)).toBe('entertainment');
  expect(getCategory(phone, RIDE)).toBe('transport');
});

test('Undo reverts a correction that includes the past', async () => {
  const phone = await openTransactions([COFFEE, OLD_COFFEE]);
  await correctCoffeeCategory('Past ones too');

  await pressButton('Undo');

  expect(getCategory(phone, OLD_COFFEE)).toBe('food');
  expect(phone.listRecords('categoryRule')).toEqual([]);
});
