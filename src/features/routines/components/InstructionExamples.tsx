import type { ReactElement } from 'react';

import { Chip, SectionLabel } from '@/components';
import { Column, Row } from '@/design-system';
import { useTranslation } from '@/i18n';

const EXAMPLE_NAMES = ['bills', 'spending', 'groceries', 'task'] as const;

interface InstructionExamplesProps {
  onSelect: (instruction: string) => void;
}

export function InstructionExamples({ onSelect }: InstructionExamplesProps): ReactElement {
  const { t } = useTranslation('routines');
  const examples = EXAMPLE_NAMES.map((name) => t(`examples.${name}`));
  return (
    <Column gap={4}>
      <SectionLabel title={t('form.examples')} />
      <Row wrap style={{ rowGap: 0 }}>
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </Row>
    </Column>
  );
}
