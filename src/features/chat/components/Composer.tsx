import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputInstance } from 'react-native';

import { IconButton } from '@/components';
import {
  CHROME_MAX_FONT_SCALE,
  Column,
  fonts,
  GUTTER,
  Icon,
  radii,
  Row,
  sizes,
  Text,
  textStyles,
  useColors,
} from '@/design-system';
import type { Message } from '@/generated/api';
import { zMessage } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useAccount } from '@/services';

const MAX_LENGTH = zMessage.shape.text.maxLength ?? Infinity;
const COUNTER_MIN_LENGTH = MAX_LENGTH - 200;
const NEW_MESSAGE_KEY = 'new';

interface ComposerProps {
  editedMessage: Message | undefined;
  onSubmit(text: string): void;
  onCancelEdit(): void;
}

/** Owns the typed text, so that a keystroke renders nothing else. */
export function Composer({ editedMessage, onSubmit, onCancelEdit }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const { chatDraft } = useAccount();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  // Editing a failed message has its own draft, which keeps a half-typed new message.
  const [drafts, setDrafts] = useState<Partial<Record<string, string>>>({
    [NEW_MESSAGE_KEY]: chatDraft.getText(),
  });
  const draftKey = editedMessage?.id ?? NEW_MESSAGE_KEY;
  const text = drafts[draftKey] ?? editedMessage?.text ?? '';
  const length = [...text.trim()].length;
  const isTooLong = length > MAX_LENGTH;
  const outlineColor = isFocused ? colors.accent : colors.border;

  useEffect(() => {
    if (draftKey !== NEW_MESSAGE_KEY) inputRef.current?.focus();
  }, [draftKey]);

  function setDraft(draft: string | undefined): void {
    setDrafts({ ...drafts, [draftKey]: draft });
    if (draftKey === NEW_MESSAGE_KEY) chatDraft.setText(draft ?? '');
  }

  function submitDraft(): void {
    setDraft(undefined);
    onSubmit(text.trim());
  }

  return (
    <Column gap={4} paddingX={GUTTER} paddingTop={4} paddingBottom={8} background="background">
      {editedMessage && (
        <Row style={styles.editingBar}>
          <Icon icon={Pencil} size={16} color="accent" />
          <Text
            variant="small"
            weight="semibold"
            color="accent"
            flex={1}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {t('composer.editing')}
          </Text>
          <IconButton
            icon={X}
            label={t('composer.stopEditing')}
            variant="plain"
            onPress={onCancelEdit}
          />
        </Row>
      )}
      {length >= COUNTER_MIN_LENGTH && <LengthCounter length={length} />}
      <Row
        align="flex-end"
        gap={0}
        padding={4}
        background="surface"
        style={[styles.field, { borderColor: isTooLong ? colors.danger : outlineColor }]}
      >
        {/* No maxLength: it would silently truncate pasted text. */}
        <TextInput
          ref={inputRef}
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          multiline
          value={text}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
        />
        <IconButton
          icon={ArrowUp}
          label={t('composer.send')}
          variant="primary"
          disabled={length === 0 || isTooLong}
          onPress={submitDraft}
        />
      </Row>
    </Column>
  );
}

function LengthCounter({ length }: { length: number }): ReactElement {
  const { t } = useTranslation('chat');
  const excessCount = length - MAX_LENGTH;
  return (
    <Row paddingX={16} justify="flex-end">
      {excessCount > 0 && (
        <Text
          role="alert"
          variant="caption"
          weight="semibold"
          color="danger"
          flex={1}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {t('composer.tooLong', { count: excessCount })}
        </Text>
      )}
      <Text
        variant="caption"
        color={excessCount > 0 ? 'danger' : 'textSecondary'}
        isTabular
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {t('composer.counter', { length, limit: MAX_LENGTH })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  editingBar: { paddingLeft: 16, paddingRight: 4 },
  field: { borderWidth: 1, borderRadius: radii.sheet + 4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingVertical: 11,
    paddingHorizontal: 12,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    lineHeight: 22,
    // The field's border is the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
