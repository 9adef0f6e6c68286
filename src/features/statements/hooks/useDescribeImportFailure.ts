import { useDescribeFailure } from '@/features/sync';
import { useTranslation } from '@/i18n';
import type { FailureCode } from '@/services';

const FILE_FAILURE_CODES = [
  'no_readable_text',
  'missing_column',
  'no_transactions',
  'unsupported_format',
  'too_large',
] as const;

/** Reports whether `code` is caused by the file's content, so that a retry cannot succeed. */
export function isFileFailure(code: FailureCode): code is (typeof FILE_FAILURE_CODES)[number] {
  return FILE_FAILURE_CODES.some((fileCode) => fileCode === code);
}

export function useDescribeImportFailure(): (code: FailureCode) => {
  title: string;
  message: string;
} {
  const { t } = useTranslation('statements');
  const describeFailure = useDescribeFailure();
  return (code) =>
    isFileFailure(code) || code === 'offline'
      ? { title: t(`failures.${code}.title`), message: t(`failures.${code}.message`) }
      : { title: t('failures.other'), message: describeFailure(code) };
}
