import * as fc from 'fast-check';

import { formatAmountInput, formatCompactRupiah, maskAmounts, parseAmountInput } from './money';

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

test.each([
  'Rp45.000',
  'rp. 45000',
  'IDR 45,000',
  'Rp1,2 jt',
  '45rb',
  '12jt',
  '1,5 Juta',
  '50ribuan',
  '45k',
  '2 million',
  '45.000',
  '47500',
])('maskAmounts masks %j', (amount) => {
  expect(maskAmounts(`bayar ${amount}, besok`)).toBe('bayar Rp••••••, besok');
});

test.each(['jam 10.30', '5 kg beras', '2 kali', '11 Jan 2027', 'B 1234 XYZ', '081234567000'])(
  'maskAmounts keeps %j',
  (text) => {
    expect(maskAmounts(text)).toBe(text);
  },
);
