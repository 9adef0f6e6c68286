import type { ReactElement } from 'react';

import { HeroCard } from '@/components';
import { Column, Row, Text } from '@/design-system';
import { HeroAmount } from '@/features/money';
import type { StatementPreview } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useFormatPeriod } from '../hooks/useFormatPeriod';

export function PreviewSummary({ preview }: { preview: StatementPreview }): ReactElement {
  const { t } = useTranslation('statements');
  const formatPeriod = useFormatPeriod();
  return (
    <HeroCard>
      <Column gap={2}>
        <Text variant="small" weight="medium" color="heroAccent" numberOfLines={1}>
          {preview.statement.fileName}
        </Text>
        <Text role="heading" variant="display" weight="bold" color="onHero">
          {t('preview.newRows', { count: preview.newCount })}
        </Text>
        <Text color="onHero">{formatPeriod(preview.statement)}</Text>
        <Text variant="small" color="onHeroSecondary">
          {t('preview.duplicates', { count: preview.duplicateCount })}
        </Text>
      </Column>
      <Row wrap>
        <HeroAmount label={t('preview.moneyIn')} amountMinor={preview.moneyInMinor} />
        <HeroAmount label={t('preview.moneyOut')} amountMinor={preview.moneyOutMinor} />
      </Row>
    </HeroCard>
  );
}
