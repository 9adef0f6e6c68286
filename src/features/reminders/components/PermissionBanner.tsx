import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

import { usePermissionProblem } from '../hooks/usePermissionProblem';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { reminders } = useServices();
  const problem = usePermissionProblem();
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      icon={problem === 'inexact' ? AlarmClock : BellOff}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={{
        label: t(`problems.${problem}.action`),
        onPress: () => reminders.requestPermission(),
      }}
    />
  );
}
