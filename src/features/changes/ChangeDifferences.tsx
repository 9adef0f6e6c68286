import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { useFormatAmount } from '@/components';
import { Box, Column, Icon, Row, Text } from '@/design-system';
import type { RecordChange } from '@/generated/api';
import { useTranslation } from '@/i18n';

import {
  useRecordDescription,
  type Attributes,
  type RecordDescription,
} from './useRecordDescription';

interface Difference {
  name: keyof Attributes;
  before: string;
  after: string;
}

/** Lists what `change` alters, given the description of its result. A create alters nothing. */
export function useDifferences(change: RecordChange, description: RecordDescription): Difference[] {
  const { t } = useTranslation('chat');
  const formatAmount = useFormatAmount();
  const previousDescription = useRecordDescription({
    ...change,
    record: change.previous ?? change.record,
  } as RecordChange);

  function getAttributes({ title, amountMinor, ...rest }: RecordDescription): Attributes {
    const amount = amountMinor === undefined ? null : formatAmount(amountMinor);
    return { title, amount, ...rest.primary, ...rest.secondary };
  }

  const before = getAttributes(previousDescription);
  const after = getAttributes(description);
  return (Object.keys(after) as (keyof Attributes)[])
    .map((name) => ({
      name,
      before: before[name] || t('changes.empty'),
      after: after[name] || t('changes.empty'),
    }))
    .filter((difference) => difference.before !== difference.after);
}

export function ChangeDifferences({ differences }: { differences: Difference[] }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Column gap={8} paddingX={12} paddingY={8} radius="small" background="surfaceMuted">
      {differences.map(({ name, before, after }) => {
        const label = t(`changes.attributes.${name}`);
        return (
          <Box key={name} aria-label={t('changes.difference', { label, before, after })}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Row wrap gap={4} style={{ rowGap: 0 }}>
              <Text
                variant="small"
                color="textSecondary"
                style={{ textDecorationLine: 'line-through' }}
              >
                {before}
              </Text>
              <Row gap={4} align="flex-start" style={{ flexShrink: 1 }}>
                <Box paddingTop={2}>
                  <Icon icon={ArrowRight} size={16} color="accent" />
                </Box>
                <Text variant="small" weight="semibold">
                  {after}
                </Text>
              </Row>
            </Row>
          </Box>
        );
      })}
    </Column>
  );
}
