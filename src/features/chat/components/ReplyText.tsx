import type { ReactElement } from 'react';

import { Box, Column, Row, Text } from '@/design-system';

/** The server writes each list entry of a reply as a line "• Name · detail · detail". */
const BULLET = '• ';
const DETAIL_SEPARATOR = ' · ';

export function hasList(text: string): boolean {
  return text.includes(`\n${BULLET}`);
}

/** Sets a reply's lists with hanging indents, under their headings. */
export function ReplyText({ text }: { text: string }): ReactElement {
  const lines = text.split('\n').filter((line) => line !== '');
  return (
    <Column gap={8}>
      {lines.map((line, index) =>
        line.startsWith(BULLET) ? (
          <ListEntry key={index} text={line.slice(BULLET.length)} />
        ) : (
          <Text key={index} weight={lines[index + 1]?.startsWith(BULLET) ? 'semibold' : 'regular'}>
            {line}
          </Text>
        ),
      )}
    </Column>
  );
}

function ListEntry({ text }: { text: string }): ReactElement {
  const [name, ...details] = text.split(DETAIL_SEPARATOR);
  return (
    <Row align="flex-start">
      <Text weight="bold" color="accent">
        {BULLET.trim()}
      </Text>
      <Box style={{ flexShrink: 1 }}>
        <Text>{name}</Text>
        {details.length > 0 && (
          <Text variant="small" color="textSecondary">
            {details.join(DETAIL_SEPARATOR)}
          </Text>
        )}
      </Box>
    </Row>
  );
}
