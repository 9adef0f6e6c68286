import type { Option } from '@/components';
import { addDays } from '@/domain/dates';
import { useFormat, useTranslation } from '@/i18n';

interface PastDateProps {
  label: string;
  maxDate: string;
  shortcuts: Option<string>[];
}

/** The DateField props for the day on which money moved. */
export function usePastDateProps(): PastDateProps {
  const { t } = useTranslation(['money', 'common']);
  const { today } = useFormat();
  return {
    label: t('fields.date'),
    maxDate: today,
    shortcuts: [
      { value: today, label: t('common:dates.today') },
      { value: addDays(today, -1), label: t('common:dates.yesterday') },
    ],
  };
}
