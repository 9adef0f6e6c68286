import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';

import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { TimePicker } from './TimePicker';

interface TimeSheetProps {
  title: string;
  /** The time that is selected on opening, as 'HH:mm'. */
  value: string;
  /** Called when the user presses Done. */
  onChange: (time: string) => void;
  isOpen: boolean;
  onClose: () => void;
}

export function TimeSheet({
  title,
  value,
  onChange,
  isOpen,
  onClose,
}: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const time = draft ?? value;

  function closeSheet(): void {
    setDraft(null);
    onClose();
  }

  function confirmTime(): void {
    onChange(time);
    closeSheet();
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={closeSheet}
      footer={<Button label={t('actions.done')} onPress={confirmTime} />}
    >
      <TimePicker value={time} onChange={setDraft} />
    </Sheet>
  );
}
