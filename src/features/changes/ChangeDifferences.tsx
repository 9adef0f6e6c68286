import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useFormatAmount } from '@/components';
import { Box, Column, Icon, Row, Text } from '@/design-system';
import type { RecordChange } from '@/generated/api';
import { useTranslation } from '@/i18n';

import {
  SEPARATOR,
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
  return (
    <Column gap={8} paddingX={12} paddingY={8} radius="small" background="background">
      {differences.map((difference) => (
        <DifferenceRow key={difference.name} {...difference} />
      ))}
    </Column>
  );
}

function DifferenceRow({ name, before, after }: Difference): ReactElement {
  const { t } = useTranslation('chat');
  const label = t(`changes.attributes.${name}`);
  // An addition, such as a new fact, leaves the earlier value in effect.
  const isAddition = after.startsWith(before + SEPARATOR);
  return (
    <Box aria-label={t('changes.difference', { label, before, after })}>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {label}
      </Text>
      <Row wrap gap={4} style={{ rowGap: 0 }}>
        <Text
          variant="small"
          color="textSecondary"
          style={!isAddition && { textDecorationLine: 'line-through' }}
        >
          {before}
        </Text>
        <Row gap={4} align="flex-start" style={{ flexShrink: 1 }}>
          <Box paddingTop={2}>
            <Icon icon={isAddition ? Plus : ArrowRight} size={16} color="accent" />
          </Box>
          <Text variant="small" weight="semibold">
            {isAddition ? after.slice(before.length + SEPARATOR.length) : after}
          </Text>
        </Row>
      </Row>
    </Box>
  );
}
