import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { RECORD_APPEARANCE } from '@/components';
import { Box, Icon, Row, Text, type Tone } from '@/design-system';
import { joinFacts } from '@/features/changes';
import { useRecords } from '@/services';

import { findMentionedEntries } from '../findMentionedEntries';

const MAX_ENTRY_COUNT = 3;

interface NoteProps {
  icon: LucideIcon;
  tone: Tone;
  children: ReactNode;
}

function Note({ icon, tone, children }: NoteProps): ReactElement {
  return (
    <Row
      align="flex-start"
      gap={4}
      paddingX={8}
      paddingY={4}
      radius="small"
      background={`${tone}Tint`}
      style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
    >
      <Box paddingTop={2}>
        <Icon icon={icon} size={12} strokeWidth={2.5} color={tone} />
      </Box>
      <Text variant="caption" weight="medium" color={tone} numberOfLines={6}>
        {children}
      </Text>
    </Row>
  );
}

export function ProblemNote({ tone, text }: { tone: Tone; text: string }): ReactElement {
  return (
    <Note icon={TriangleAlert} tone={tone}>
      {text}
    </Note>
  );
}

/** The facts of each memory entry that `text` mentions. */
export function RememberedFacts({ text }: { text: string }): ReactElement[] {
  return findMentionedEntries(text, useRecords('memoryEntry'))
    .filter(({ facts }) => facts !== '')
    .slice(0, MAX_ENTRY_COUNT)
    .map((entry) => (
      <Note key={entry.id} {...RECORD_APPEARANCE.memoryEntry}>
        {`${entry.name}: ${joinFacts(entry)}`}
      </Note>
    ));
}
