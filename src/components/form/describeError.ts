import type { TFunction } from 'i18next';
import type { z } from 'zod';

/**
 * Returns user-facing text for a validation error. A string, or the message of a zod refinement,
 * is already translated.
 */
export function describeError(
  error: string | z.core.$ZodIssue,
  value: unknown,
  t: TFunction,
): string {
  if (typeof error === 'string') return error;
  if (error.code === 'custom') return error.message;
  if (String(value ?? '').trim() === '') return t('validation.required');

  switch (error.code) {
    case 'too_small':
      if (error.origin === 'string')
        return t('validation.tooShort', { limit: String(error.minimum) });
      return t(value === 0 ? 'validation.positive' : 'validation.tooSmall');
    case 'too_big':
      return error.origin === 'string'
        ? t('validation.tooLong', { limit: String(error.maximum) })
        : t('validation.tooLarge');
    case 'invalid_format':
      return t(error.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}
