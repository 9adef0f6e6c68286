import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Button, useToast } from '@/components';
import { useTranslation } from '@/i18n';

interface CopyButtonProps {
  text: string;
  label: string;
  copiedMessage: string;
  variant: 'secondary' | 'onHero';
}

export function CopyButton({ text, label, copiedMessage, variant }: CopyButtonProps): ReactElement {
  const { t } = useTranslation('connections');
  const { showToast } = useToast();

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text);
    showToast({ message: isCopied ? copiedMessage : t('copyFailed'), isError: !isCopied });
  }

  return <Button icon={Copy} label={label} variant={variant} size="small" onPress={copyText} />;
}
