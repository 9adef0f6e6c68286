import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';

import { Button, FieldError } from '@/components';
import type { AiProvider } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { PROVIDERS } from '../providers';

export function KeysPageButton({ provider }: { provider: AiProvider }): ReactElement {
  const { t } = useTranslation('ai');
  const [hasFailed, setHasFailed] = useState(false);
  const { name, keysUrl } = PROVIDERS[provider];
  return (
    <>
      <Button
        label={t('key.get', { providerName: name })}
        icon={ExternalLink}
        variant="secondary"
        size="small"
        onPress={() => openURL(keysUrl).catch(() => setHasFailed(true))}
      />
      {hasFailed && <FieldError message={t('key.openFailed', { url: keysUrl })} />}
    </>
  );
}
