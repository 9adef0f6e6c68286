import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { Button, DetailScreen, FieldFrame, IconButton, Input } from '@/components';
import { zStatementUpload } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';

import { FileCard } from './FileCard';
import { StepHeading } from './StepHeading';

const MAX_PASSWORD_LENGTH = zStatementUpload.shape.password.unwrap().maxLength ?? undefined;

interface PasswordStepProps {
  fileName: string;
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordStep({ fileName, wasRejected, onSubmit }: PasswordStepProps): ReactElement {
  const { t } = useTranslation('statements');
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const error = wasRejected && password === '' ? t('password.wrong') : undefined;

  function submitPassword(): void {
    if (password) onSubmit(password);
  }

  return (
    <DetailScreen
      title={t('title')}
      footer={<Button label={t('password.submit')} disabled={!password} onPress={submitPassword} />}
    >
      <FileCard fileName={fileName} />
      <StepHeading title={t('password.title')} message={t('password.message')} />
      <FieldFrame label={t('password.label')} hint={t('password.hint')} error={error}>
        <Input
          aria-label={t('password.label')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
          isInvalid={error !== undefined}
          maxLength={MAX_PASSWORD_LENGTH}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          enterKeyHint="go"
          trailing={
            <IconButton
              icon={isVisible ? EyeOff : Eye}
              label={t(isVisible ? 'password.hide' : 'password.show')}
              variant="plain"
              onPress={() => setIsVisible(!isVisible)}
            />
          }
        />
      </FieldFrame>
    </DetailScreen>
  );
}
