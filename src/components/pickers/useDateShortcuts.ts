import { addDays } from '@/domain/dates';
import { useFormat, useTranslation } from '@/i18n';

import type { Option } from '../controls/types';

export function useDateShortcuts(): Option<string>[] {
  const { t } = useTranslation();
  const { today } = useFormat();
  return [
    { label: t('dates.today'), value: today },
    { label: t('dates.tomorrow'), value: addDays(today, 1) },
    { label: t('dates.nextWeek'), value: addDays(today, 7) },
  ];
}
