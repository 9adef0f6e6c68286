import KeyRound from 'lucide-react-native/icons/key-round';
import Plug from 'lucide-react-native/icons/plug';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';

import { OptionCards, type Option } from '@/components';
import type { AiMode } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useAccount, useProfile } from '@/services';

import { KeySheet } from './KeySheet';
import { SavedKeyCard } from './SavedKeyCard';

interface AiChoiceProps {
  /** Runs when the connector mode is selected. Without it, the option offers to link later. */
  onLinkAssistant?: () => void;
}

/** The three AI modes and the saved key. A selection applies at once, unless it needs a key. */
export function AiChoice({ onLinkAssistant }: AiChoiceProps): ReactElement {
  const { t } = useTranslation('ai');
  const { writer } = useAccount();
  const { id, aiMode, aiKey } = useProfile();
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  const options: Option<AiMode>[] = [
    {
      value: 'builtin',
      icon: Sparkles,
      tone: 'accent',
      label: t('modes.builtin.label'),
      description: t('modes.builtin.description'),
    },
    {
      value: 'ownKey',
      icon: KeyRound,
      tone: 'violet',
      label: t('modes.ownKey.label'),
      description: t(aiKey ? `recipients.${aiKey.provider}` : 'modes.ownKey.description'),
    },
    {
      value: 'connector',
      icon: Plug,
      tone: 'info',
      label: t(onLinkAssistant ? 'modes.connector.label' : 'modes.connector.laterLabel'),
      description: t('modes.connector.description'),
    },
  ];

  function selectMode(mode: AiMode): void {
    if (mode === 'ownKey' && !aiKey) setIsKeySheetOpen(true);
    else writer.updateRecords('profile', [id], { aiMode: mode });
    if (mode === 'connector') onLinkAssistant?.();
  }

  return (
    <>
      <OptionCards label={t('step.title')} options={options} value={aiMode} onChange={selectMode} />
      {aiKey && <SavedKeyCard savedKey={aiKey} onReplace={() => setIsKeySheetOpen(true)} />}
      <KeySheet isOpen={isKeySheetOpen} onClose={() => setIsKeySheetOpen(false)} />
    </>
  );
}
