import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Box, Icon, sizes, Text } from '@/design-system';
import { useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { InputOutline } from '../controls/Input';
import { PressableScale } from '../controls/PressableScale';
import { useFieldBinding } from './fieldBinding';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  icon?: LucideIcon;
  /** The formatted value, or null when the field is empty. */
  text: string | null;
  placeholder: string;
  renderSheet: (sheetProps: { isOpen: boolean; onClose: () => void }) => ReactElement;
}

/** The frame of a field whose value is chosen in a sheet. */
export function PickerField({
  icon,
  text,
  placeholder,
  renderSheet,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setValue, error } = useFieldBinding<unknown>();
  const [isOpen, setIsOpen] = useState(false);
  const { label, isOptional } = fieldProps;
  const canClear = isOptional && text !== null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Box>
      <FieldFrame {...fieldProps} error={error}>
        <InputOutline isFocused={isOpen} isInvalid={error !== undefined}>
          <PressableScale
            aria-label={`${label}, ${text ?? placeholder}`}
            onPress={openSheet}
            style={[styles.button, !canClear && styles.withChevron]}
          >
            {icon && (
              <Icon icon={icon} size={18} color={text === null ? 'textSecondary' : 'accent'} />
            )}
            <Text flex={1} color={text === null ? 'textSecondary' : 'text'}>
              {text ?? placeholder}
            </Text>
            {!canClear && <Icon icon={ChevronDown} size={18} color="textSecondary" />}
          </PressableScale>
          {canClear && (
            <IconButton
              icon={X}
              label={t('form.clear', { label })}
              variant="plain"
              onPress={() => setValue(null)}
            />
          )}
        </InputOutline>
      </FieldFrame>
      {renderSheet({ isOpen, onClose: () => setIsOpen(false) })}
    </Box>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control - 2,
    paddingLeft: 16,
    paddingVertical: 8,
  },
  withChevron: { paddingRight: 12 },
});
