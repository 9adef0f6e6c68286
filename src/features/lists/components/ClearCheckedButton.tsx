import type { ReactElement } from 'react';

import { Chip } from '@/components';
import { useDeleteWithUndo } from '@/features/records';
import type { Item } from '@/generated/api';
import { useTranslation } from '@/i18n';

export function ClearCheckedButton({ groceries }: { groceries: readonly Item[] }): ReactElement {
  const { t } = useTranslation('lists');
  const deleteWithUndo = useDeleteWithUndo();
  const ids = groceries.map((grocery) => grocery.id);
  return (
    <Chip
      label={t('actions.clearChecked')}
      onPress={() => deleteWithUndo('item', ids, t('toasts.cleared', { count: ids.length }))}
    />
  );
}
