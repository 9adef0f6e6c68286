import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';

import { FieldError, IconButton, Input, useLeaveGuard } from '@/components';
import { Column, Icon, playHaptic } from '@/design-system';
import { createItem, type ItemInput } from '@/domain/items';
import { zTitle } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { getNow, useAccount, useTimeZone } from '@/services';

interface QuickAddFieldProps extends Pick<ItemInput, 'type' | 'goalId'> {
  /** The placeholder and accessibility label. */
  label: string;
}

/** Creates an item from its title alone, and keeps the focus for the next one. */
export function QuickAddField({ label, type, goalId }: QuickAddFieldProps): ReactElement {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const timeZone = useTimeZone();
  const inputRef = useRef<TextInputInstance>(null);
  const [text, setText] = useState('');
  const title = text.trim();
  const isValid = zTitle.safeParse(title).success;
  const isTooLong = title !== '' && !isValid;
  useLeaveGuard(title !== '');

  function addItem(): void {
    if (!isValid) return;
    const input = { id: writer.generateId(), type, title, goalId };
    writer.createRecords('item', [createItem(input, getNow(), timeZone)]);
    playHaptic('success');
    setText('');
    inputRef.current?.focus();
  }

  return (
    <Column gap={8}>
      <Input
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addItem}
        blurOnSubmit={title === ''}
        enterKeyHint="enter"
        isInvalid={isTooLong}
        leading={<Icon icon={Plus} size={18} color="accent" />}
        trailing={
          isValid && (
            <IconButton
              icon={ArrowUp}
              label={t('actions.add')}
              variant="primary"
              onPress={addItem}
            />
          )
        }
      />
      {isTooLong && (
        <FieldError message={t('validation.tooLong', { limit: String(zTitle.maxLength) })} />
      )}
    </Column>
  );
}
