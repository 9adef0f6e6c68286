import type { ReactElement } from 'react';

import { RecordEditor } from '@/features/records';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

import { MemoryForm } from '../components/MemoryForm';

export function MemoryEditorScreen(): ReactElement {
  const { t } = useTranslation('memory');
  const { writer } = useAccount();
  return (
    <RecordEditor<'memoryEntry'>
      entity="memoryEntry"
      Form={MemoryForm}
      createDraft={() => ({ ...writer.createBaseFields(), kind: 'person', name: '', facts: '' })}
      deletedMessage={t('deleted')}
    />
  );
}
