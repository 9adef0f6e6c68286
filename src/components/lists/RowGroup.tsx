import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Box, Column, GUTTER, Text } from '@/design-system';

import { Card } from '../display/Card';
import { Divider } from './Divider';
import { SectionLabel, type SectionLabelProps } from './SectionLabel';

interface RowGroupProps extends Partial<SectionLabelProps> {
  /** A note under the card. */
  footer?: string;
  children: ReactNode;
}

/** A few rows on one card. A list of unbounded length uses GroupedList. */
export function RowGroup({ title, footer, children, ...labelProps }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap={8}>
      {title ? <SectionLabel title={title} {...labelProps} /> : null}
      <Card padding={0} gap={0} style={{ overflow: 'hidden' }}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={GUTTER} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Box paddingX={4}>
          <Text variant="small" color="textSecondary">
            {footer}
          </Text>
        </Box>
      ) : null}
    </Column>
  );
}
