import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';

import { Badge, PressableScale } from '@/components';
import { CHROME_MAX_FONT_SCALE, sizes } from '@/design-system';
import { useTranslation } from '@/i18n';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { SyncSheet } from './SyncSheet';

/** A header badge for a sync problem. It is hidden while the status is `synced`. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const needsAttention = status === 'rejected' || status === 'storageFull';

  return (
    <>
      {status !== 'synced' && (
        <PressableScale
          role="button"
          onPress={() => setIsSheetOpen(true)}
          style={{ minHeight: sizes.touchTarget, justifyContent: 'center', flexShrink: 1 }}
        >
          <Badge
            label={t(`${status}.badge`)}
            icon={needsAttention ? CircleAlert : CloudOff}
            tone={needsAttention ? 'danger' : 'neutral'}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          />
        </PressableScale>
      )}
      <SyncSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
