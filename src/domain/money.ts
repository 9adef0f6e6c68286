import { add, dinero, subtract, toDecimal, toSnapshot, type Dinero } from 'dinero.js';
import { IDR } from 'dinero.js/currencies';

const MINOR_UNITS_PER_RUPIAH = 100;

const COMPACT_UNITS = [
  { size: 1e12, en: 'T', id: ' T' },
  { size: 1e9, en: 'B', id: ' M' },
  { size: 1e6, en: 'M', id: ' jt' },
  { size: 1e3, en: 'K', id: ' rb' },
] as const;

export const MASKED_AMOUNT = 'Rp••••••';

const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const UNIT = String.raw` ?(?:k|rb|ribu|jt|juta|mil[iy]ar|thousand|million|billion|rupiah)(?:an)?\b`;
/** With no currency or unit, an amount has digit groups ("45.000") or is a multiple of 500. */
const BARE_AMOUNT = String.raw`\d{1,3}(?:[.,]\d{3})+\b|[1-9]\d*[05]00\b`;
const AMOUNT_PATTERN = new RegExp(
  String.raw`\b(?:(?:Rp|IDR)\.? ?${NUMBER}(?:${UNIT})?|${NUMBER}${UNIT}|${BARE_AMOUNT})`,
  'gi',
);

function toMoney(amountMinor: number): Dinero<number, 'IDR'> {
  return dinero({ amount: amountMinor, currency: IDR });
}

function addRupiahPrefix(digits: string, amountMinor: number): string {
  return `${amountMinor < 0 ? '-' : ''}Rp${digits}`;
}

function formatDigits(amountMinor: number): string {
  const [rupiah = '0', sen = '00'] = toDecimal(toMoney(Math.abs(amountMinor))).split('.');
  const grouped = rupiah.replace(/\B(?=(\d{3})+$)/g, '.');
  return sen === '00' ? grouped : `${grouped},${sen}`;
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  const total = amountsMinor.reduce((sum, amount) => add(sum, toMoney(amount)), toMoney(0));
  return toSnapshot(total).amount;
}

export function subtractAmounts(minuendMinor: number, subtrahendMinor: number): number {
  return toSnapshot(subtract(toMoney(minuendMinor), toMoney(subtrahendMinor))).amount;
}

/** Returns the whole-rupiah installment of which `count` cover `amountMinor`. */
export function getInstallment(amountMinor: number, count: number): number {
  return Math.ceil(amountMinor / (count * MINOR_UNITS_PER_RUPIAH)) * MINOR_UNITS_PER_RUPIAH;
}

/** Returns `Rp25.000` or `-Rp1.111,11`, in either language. */
export function formatRupiah(amountMinor: number): string {
  return addRupiahPrefix(formatDigits(amountMinor), amountMinor);
}

/** Returns `Rp1,2M` or `Rp1,2 jt`. It truncates, so that a target never appears reached early. */
export function formatCompactRupiah(amountMinor: number, locale: 'en' | 'id'): string {
  const rupiah = Math.abs(amountMinor) / MINOR_UNITS_PER_RUPIAH;
  const unit = COMPACT_UNITS.find(({ size }) => rupiah >= size);
  if (!unit) return formatRupiah(amountMinor);
  const digits = String(Math.floor(rupiah / (unit.size / 10)) / 10).replace('.', ',');
  return addRupiahPrefix(`${digits}${unit[locale]}`, amountMinor);
}

/** Returns an amount field's text. Sen has no trailing zero, which backspace could not remove. */
export function formatAmountInput(amountMinor: number | null): string {
  return amountMinor === null ? '' : formatDigits(amountMinor).replace(/(,\d)0$/, '$1');
}

/**
 * Returns the minor units of an amount field's text, or null if it has no digits or too many.
 * Separators group digits, except for a final comma before one or two digits of sen.
 */
export function parseAmountInput(text: string): number | null {
  if (!/\d/.test(text)) return null;
  const [rupiah = '', sen = ''] = text.trim().split(/,(?=\d{1,2}$)/);
  const amountMinor = Number(rupiah.replace(/\D/g, '') + sen.padEnd(2, '0'));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** Replaces each amount in `text`, formatted or as a user types it, with MASKED_AMOUNT. */
export function maskAmounts(text: string): string {
  return text.replace(AMOUNT_PATTERN, MASKED_AMOUNT);
}
