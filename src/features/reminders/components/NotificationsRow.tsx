import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { ListRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

import { usePermissionProblem } from '../hooks/usePermissionProblem';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const { reminders, device } = useServices();
  const problem = usePermissionProblem();
  return (
    <ListRow
      icon={Bell}
      tone={problem ? 'danger' : 'accent'}
      title={t('row.title')}
      subtitle={t(`row.${problem ?? 'on'}`)}
      hasChevron
      onPress={() =>
        problem ? reminders.requestPermission() : device.notifications.openSystemSettings()
      }
    />
  );
}
