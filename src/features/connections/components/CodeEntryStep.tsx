import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, closeScreen, FieldFrame, Input, StepScreen } from '@/components';
import { CHROME_MAX_FONT_SCALE, fonts, textStyles } from '@/design-system';
import type { ConnectionRequest } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useCodeEntryViewModel } from '../hooks/useCodeEntryViewModel';

interface CodeEntryStepProps {
  onFound: (request: ConnectionRequest) => void;
}

export function CodeEntryStep({ onFound }: CodeEntryStepProps): ReactElement {
  const { t } = useTranslation(['connections', 'common']);
  const { code, isComplete, isPending, error, changeCode, submitCode } =
    useCodeEntryViewModel(onFound);
  return (
    <StepScreen
      icon={Link}
      title={t('code.title')}
      message={t('code.message')}
      onBack={closeScreen}
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={isPending}
          disabled={!isComplete}
          onPress={submitCode}
        />
      }
    >
      <FieldFrame label={t('code.label')} hint={t('code.hint')} error={error}>
        <Input
          aria-label={t('code.label')}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
          isInvalid={error !== undefined}
          placeholder="XXXX-XXXX"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.input}
        />
      </FieldFrame>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontFamily: fonts.semibold,
    fontSize: textStyles.title.fontSize,
    letterSpacing: 4,
    textAlign: 'center',
  },
});
