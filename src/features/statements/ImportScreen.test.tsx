import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressButton } from '@/components/testing/interactions';
import { buildRecord, ServerFailure, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

import { MAX_FILE_BYTES } from './limits';

const STATEMENT = buildRecord({
  bankAccountId: null,
  fileName: 'mutasi.csv',
  format: 'csv',
  status: 'preview',
  rowCount: 2,
  startDate: '2026-12-01',
  endDate: '2026-12-30',
  error: null,
});
const STATEMENT_PATH = `/statements/${STATEMENT.id}`;
const PREVIEW = {
  statement: STATEMENT,
  question: null,
  bankAccountName: 'BCA',
  columns: [],
  mapping: {
    date: 0,
    description: [1],
    amount: 2,
    debit: null,
    credit: null,
    direction: null,
    balance: null,
  },
  newCount: 2,
  duplicateCount: 0,
  unreadableCount: 0,
  pendingCount: 0,
  excludedCount: 0,
  moneyInMinor: 0,
  moneyOutMinor: 50_000_00,
  reconciliation: 'unavailable',
  differenceMinor: 0,
  sampleRows: [],
  skippedRows: [],
  mergeOffers: [],
};

function buildMergeOffer(description) {
  const fields = { date: '2026-12-05', description, amountMinor: -25_000_00, category: 'food' };
  return {
    row: { ...fields, isDuplicate: false },
    transaction: buildRecord({ ...fields, statementId: null, merchant: null }),
  };
}

/** Presses Import statement. The upload fails with `errorCode`, or else returns `preview`. */
async function startImport({
  preview = {},
  errorCode = null,
  sizeBytes = 100,
  isOnline = true,
} = {}) {
  const phone = await startPhone();
  const file = { name: 'mutasi.csv', sizeBytes, appendTo: jest.fn(), release: jest.fn() };
  const handlers = {
    upload: jest.fn(() => {
      if (errorCode) throw new ServerFailure(errorCode);
      return { ...PREVIEW, ...preview };
    }),
    preview: jest.fn(() => PREVIEW),
    confirm: jest.fn(() => ({ ...STATEMENT, status: 'imported' })),
    delete: jest.fn(),
  };
  phone.device.files.pickFile = async () => file;
  phone.server.handlers
    .set('POST /statements', handlers.upload)
    .set(`POST ${STATEMENT_PATH}/preview`, handlers.preview)
    .set(`POST ${STATEMENT_PATH}/confirm`, handlers.confirm)
    .set(`DELETE ${STATEMENT_PATH}`, handlers.delete);
  phone.network.setOnline(isOnline);
  await renderApp(phone, '/money?segment=transactions');
  await pressButton('Import statement');
  return { file, handlers };
}

async function confirmImport(handlers) {
  await pressButton('Import 2 transactions');
  await screen.findByText('Statement imported');
  return handlers.confirm.mock.lastCall[0].body;
}

test('a file over 10 MB is refused without an upload', async () => {
  const { handlers } = await startImport({ sizeBytes: MAX_FILE_BYTES + 1 });

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  expect(handlers.upload).not.toHaveBeenCalled();
});

test('offline, no file can be chosen', async () => {
  await startImport({ isOnline: false });

  expect(await screen.findByText(/Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});

test.each([
  ['no_readable_text', 'No readable text found'],
  ['no_transactions', 'No transactions found'],
  ['unsupported_format', 'Can’t read this kind of file'],
  ['missing_column', 'A column is missing'],
  ['password_required', 'This file is locked'],
  ['internal', 'Couldn’t import this file'],
])('the error %s reads "%s"', async (errorCode, expectedText) => {
  await startImport({ errorCode });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a reconciliation mismatch shows the difference', async () => {
  await startImport({ preview: { reconciliation: 'mismatched', differenceMinor: -17_000_00 } });

  expect(await screen.findByText(/balances by Rp17\.000/)).toBeOnTheScreen();
});

test('confirming opens the month of the latest row', async () => {
  const { handlers } = await startImport();

  await confirmImport(handlers);

  expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  expect(handlers.delete).not.toHaveBeenCalled();
});

test('the confirmation has every option that the preview used', async () => {
  const { handlers } = await startImport({ preview: { question: 'year' } });
  await fireEvent.press(await screen.findByRole('radio', { name: '2026' }));
  await pressButton('Continue');
  await fireEvent.press(await screen.findByRole('switch', { name: 'Swap money in and out' }));

  const { options } = await confirmImport(handlers);

  expect(options).toEqual({ year: 2026, invertSigns: true });
});

test('an option whose preview failed is not confirmed', async () => {
  const { handlers } = await startImport();
  handlers.preview.mockRejectedValue(new ServerFailure('internal'));
  await fireEvent.press(await screen.findByRole('switch', { name: 'Swap money in and out' }));
  await screen.findByText('Couldn’t import this file');

  const { options } = await confirmImport(handlers);

  expect(options).toEqual({});
});

test('a declined merge offer is left out of the confirmation', async () => {
  const mergeOffers = [buildMergeOffer('Kopi'), buildMergeOffer('Bakso')];
  const { handlers } = await startImport({ preview: { mergeOffers } });
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Merge with Bakso' }));

  const { mergeTransactionIds } = await confirmImport(handlers);

  expect(mergeTransactionIds).toEqual([mergeOffers[0].transaction.id]);
});

test('leaving discards the preview and releases the file', async () => {
  const { file, handlers } = await startImport();
  await screen.findByText('2 new rows');

  await pressButton('Back');

  expect(handlers.delete).toHaveBeenCalledTimes(1);
  expect(file.release).toHaveBeenCalledTimes(1);
});

test('leaving after a confirmation timed out does not undo the import', async () => {
  const { handlers } = await startImport();
  handlers.confirm.mockRejectedValue(new AxiosError('timeout', AxiosError.ETIMEDOUT));
  await pressButton('Import 2 transactions');
  await screen.findByText('Couldn’t import this file');

  await pressButton('Back');

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  expect(handlers.delete).not.toHaveBeenCalled();
});
