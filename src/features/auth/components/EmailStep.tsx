import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button, FieldFrame, Input, Logo, Screen } from '@/components';
import { CHROME_MAX_FONT_SCALE, Column, Row, Text } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { SessionEndReason } from '@/services';

import type { SignInViewModel } from '../hooks/useSignInViewModel';
import { ChatIllustration } from './ChatIllustration';

interface EmailStepProps {
  viewModel: SignInViewModel;
  signOutReason: SessionEndReason | null;
}

export function EmailStep({ viewModel, signOutReason }: EmailStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const footer = (
    <Button
      label={viewModel.hasTimedOut ? t('common:actions.retry') : t('sendCode')}
      isLoading={viewModel.isSending}
      onPress={viewModel.sendCode}
    />
  );
  return (
    <Screen footer={footer}>
      <Row gap={12}>
        <Logo size={40} />
        <Text variant="heading" flex={1}>
          Beres
        </Text>
        <Button
          variant="ghost"
          size="small"
          label={t('privacy')}
          onPress={() => router.push('/privacy')}
        />
      </Row>
      {signOutReason && <Banner tone="info" title={t(`signedOut.${signOutReason}`)} />}
      <Column gap={24} justify="center" style={{ flexGrow: 1 }}>
        <Column gap={8}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
            {t('headline')}
          </Text>
          <Text color="textSecondary">{t('tagline')}</Text>
        </Column>
        {!signOutReason && <ChatIllustration />}
      </Column>
      <FieldFrame label={t('email')} hint={t('emailHint')} error={viewModel.error}>
        <Input
          aria-label={t('email')}
          placeholder={t('emailPlaceholder')}
          value={viewModel.email}
          onChangeText={viewModel.changeEmail}
          onSubmitEditing={viewModel.sendCode}
          isInvalid={viewModel.error !== undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </FieldFrame>
    </Screen>
  );
}
