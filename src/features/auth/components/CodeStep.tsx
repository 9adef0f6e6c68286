import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { Button, FieldError, StepScreen, useBackButton } from '@/components';
import { Column } from '@/design-system';
import { useTranslation } from '@/i18n';

import { CODE_LENGTH, type SignInViewModel } from '../hooks/useSignInViewModel';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  viewModel: SignInViewModel;
  codeSentAt: number;
}

export function CodeStep({ viewModel, codeSentAt }: CodeStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { code, error } = viewModel;
  useBackButton(viewModel.returnToEmail);

  const footer = (
    <Button
      label={viewModel.hasTimedOut ? t('common:actions.retry') : t('signIn')}
      isLoading={viewModel.isVerifying}
      disabled={code.length < CODE_LENGTH}
      onPress={viewModel.verifyCode}
    />
  );
  return (
    <StepScreen
      icon={Mail}
      title={t('codeTitle')}
      message={t('codeMessage', { email: viewModel.email.trim() })}
      onBack={viewModel.returnToEmail}
      footer={footer}
    >
      <Column gap={8}>
        <CodeInput
          label={t('code')}
          value={code}
          isInvalid={error !== undefined}
          onChange={viewModel.changeCode}
        />
        {error && <FieldError message={error} />}
      </Column>
      <ResendButton
        key={codeSentAt}
        codeSentAt={codeSentAt}
        isSending={viewModel.isSending}
        onPress={viewModel.sendCode}
      />
    </StepScreen>
  );
}
