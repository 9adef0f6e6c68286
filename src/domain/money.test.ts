import * as fc from 'fast-check';

import { formatAmountInput, formatCompactRupiah, parseAmountInput } from './money';

test('M3: 50.000 is fifty thousand rupiah', () => {
  expect(parseAmountInput('50.000')).toBe(5_000_000);
});

test.each([
  ['25,000', 2_500_000],
  ['Rp 1.111,11', 111_111],
  ['50.00', 500_000],
  ['', null],
  ['Rp', null],
  ['9'.repeat(30), null],
])('parseAmountInput(%j) is %j', (text, expected) => {
  expect(parseAmountInput(text)).toBe(expected);
});

test('parseAmountInput reverses formatAmountInput', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e14 }), (amountMinor) => {
      expect(parseAmountInput(formatAmountInput(amountMinor))).toBe(amountMinor);
    }),
    { seed: 1 },
  );
});

test.each([
  [99_900, 'Rp999', 'Rp999'],
  [2_500_000, 'Rp25K', 'Rp25 rb'],
  [-199_999_900, '-Rp1,9M', '-Rp1,9 jt'],
  [125_000_000_000, 'Rp1,2B', 'Rp1,2 M'],
])('formatCompactRupiah(%d) is %s or %s', (amountMinor, english, indonesian) => {
  expect(formatCompactRupiah(amountMinor, 'en')).toBe(english);
  expect(formatCompactRupiah(amountMinor, 'id')).toBe(indonesian);
});
