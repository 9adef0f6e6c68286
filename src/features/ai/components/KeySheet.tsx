import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button, Sheet, useAppForm, useToast } from '@/components';
import { playHaptic, Text } from '@/design-system';
import type { AiKeyRequest } from '@/generated/api';
import { zAiKeyRequest, zAiProvider } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useAccount, useProfile, useRequest } from '@/services';

import { PROVIDERS } from '../providers';
import { KeyFailureBanner } from './KeyFailureBanner';
import { KeysPageButton } from './KeysPageButton';

/** Longer than the server's 25-second timeout for the provider. */
const KEY_TEST_TIMEOUT_MS = 35_000;

const PROVIDER_OPTIONS = zAiProvider.options.map((value) => ({
  value,
  label: PROVIDERS[value].name,
}));

const keyFormSchema = zAiKeyRequest.extend({
  key: z.string().trim().pipe(zAiKeyRequest.shape.key),
});

interface KeySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Takes a provider key. The server saves it and sets `aiMode` only if its test call succeeds. */
export function KeySheet({ isOpen, onClose }: KeySheetProps): ReactElement {
  const { t } = useTranslation('ai');
  const { api, sync } = useAccount();
  const { aiKey } = useProfile();
  const { showToast } = useToast();
  const request = useRequest(async (body: AiKeyRequest, resetForm: () => void) => {
    Keyboard.dismiss();
    await api.testAiKey({ body, timeout: KEY_TEST_TIMEOUT_MS });
    await sync.synchronize();
    resetForm();
    onClose();
    playHaptic('success');
    showToast({ message: t('key.saved') });
  });
  const defaultValues: AiKeyRequest = { provider: aiKey?.provider ?? 'gemini', key: '' };
  const form = useAppForm({
    defaultValues,
    validators: { onChange: keyFormSchema },
    listeners: { onChange: request.clearFailure },
    onSubmit: ({ value, formApi }) =>
      request.send(keyFormSchema.parse(value), () => formApi.reset()),
  });
  const provider = useSelector(form.store, (state) => state.values.provider);
  const providerName = PROVIDERS[provider].name;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('modes.ownKey.label')}
      footer={
        <>
          {request.failure && (
            <KeyFailureBanner failure={request.failure} providerName={providerName} />
          )}
          {request.isPending && (
            <Text role="status" variant="small" color="textSecondary" align="center">
              {t('key.testing')}
            </Text>
          )}
          <Button
            label={t('key.submit')}
            isLoading={request.isPending}
            onPress={() => form.handleSubmit()}
          />
        </>
      }
    >
      <form.AppField name="provider">
        {(field) => <field.ChipsField label={t('key.provider')} options={PROVIDER_OPTIONS} />}
      </form.AppField>
      <form.AppField name="key">
        {(field) => (
          <field.TextField
            label={t('key.label')}
            placeholder={t('key.placeholder', { providerName })}
            hint={t(`recipients.${provider}`)}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            readOnly={request.isPending}
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <KeysPageButton provider={provider} />
    </Sheet>
  );
}
