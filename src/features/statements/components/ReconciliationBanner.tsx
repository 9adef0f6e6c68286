import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Banner, useFormatAmount } from '@/components';
import type { StatementPreview } from '@/generated/api';
import { useTranslation } from '@/i18n';

export function ReconciliationBanner({ preview }: { preview: StatementPreview }): ReactElement {
  const { t } = useTranslation('statements');
  const formatAmount = useFormatAmount();
  switch (preview.reconciliation) {
    case 'matched':
      return <Banner tone="accent" icon={CircleCheck} message={t('reconciliation.matched')} />;
    case 'unavailable':
      return <Banner tone="neutral" message={t('reconciliation.unavailable')} />;
    case 'mismatched': {
      const amount = formatAmount(Math.abs(preview.differenceMinor));
      return (
        <Banner
          tone="warning"
          title={t('reconciliation.mismatchedTitle')}
          message={t('reconciliation.mismatched', { amount })}
        />
      );
    }
  }
}
