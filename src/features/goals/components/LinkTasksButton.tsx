import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '@/components';
import { useTranslation } from '@/i18n';

import { TaskPicker } from './TaskPicker';

interface LinkTasksButtonProps {
  onLink: (taskIds: readonly string[]) => void;
}

export function LinkTasksButton({ onLink }: LinkTasksButtonProps): ReactElement {
  const { t } = useTranslation('goals');
  const [isOpen, setIsOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);

  function openSheet(): void {
    setSelectedIds([]);
    setIsOpen(true);
  }

  function linkSelectedTasks(): void {
    onLink(selectedIds);
    setIsOpen(false);
  }

  return (
    <>
      <Button label={t('link.title')} icon={Link} variant="ghost" onPress={openSheet} />
      <Sheet
        title={t('link.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('link.confirm', { count: selectedIds.length })}
            disabled={selectedIds.length === 0}
            onPress={linkSelectedTasks}
          />
        }
      >
        <TaskPicker selectedIds={selectedIds} onChange={setSelectedIds} />
      </Sheet>
    </>
  );
}
