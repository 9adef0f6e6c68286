import path from 'node:path';

import { ROOT_DIRECTORY } from './build';
import { pressButton } from './fixtures';

export const TRANSACTIONS_PATH = '/money?segment=transactions';
/** The server compiles its PDF reader on first use. */
export const PDF_TIMEOUT = { timeout: 60_000 };

export function getSamplePath(fileName) {
  return path.join(ROOT_DIRECTORY, 'server/internal/statement/testdata/samples', fileName);
}

export function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** No header is in the vocabulary, and two columns could hold the amount. */
export function buildUnmappedFile(month) {
  return buildCsvFile(`koperasi-${month}.csv`, [
    'K1,K2,K3,K4',
    `${month}-14,Toko Sembako Makmur,-4100,-150000`,
    `${month}-20,Apotek Sehat,-7300,-45000`,
  ]);
}

/** Presses the button that opens the file picker and picks `file`. */
export async function pickStatement(page, file, buttonName = 'Import statement') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
