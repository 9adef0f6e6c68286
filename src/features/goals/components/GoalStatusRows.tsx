import CircleSlash from 'lucide-react-native/icons/circle-slash';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components';
import type { GoalStatus } from '@/generated/api';
import { useTranslation } from '@/i18n';

const APPEARANCE_BY_STATUS = {
  active: { icon: RotateCcw, tone: 'violet' },
  achieved: { icon: Trophy, tone: 'accent' },
  dropped: { icon: CircleSlash, tone: 'neutral' },
} as const;

interface GoalStatusRowsProps {
  status: GoalStatus;
  onChange: (status: GoalStatus) => void;
}

export function GoalStatusRows({ status, onChange }: GoalStatusRowsProps): ReactElement {
  const { t } = useTranslation('goals');
  const nextStatuses: GoalStatus[] = status === 'active' ? ['achieved', 'dropped'] : ['active'];
  return (
    <RowGroup>
      {nextStatuses.map((nextStatus) => (
        <ListRow
          key={nextStatus}
          {...APPEARANCE_BY_STATUS[nextStatus]}
          title={t(`actions.${nextStatus}`)}
          onPress={() => onChange(nextStatus)}
        />
      ))}
    </RowGroup>
  );
}
