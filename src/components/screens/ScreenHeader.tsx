import type { ReactElement, ReactNode } from 'react';

import { CHROME_MAX_FONT_SCALE, GUTTER, Row, sizes, Text } from '@/design-system';

interface ScreenHeaderProps {
  title: string;
  /** A back or close button. A header without one uses the larger tab title. */
  leading?: ReactNode;
  status?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leading,
  status,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap={12} paddingX={GUTTER} style={{ minHeight: sizes.header }}>
      {leading}
      <Row flex={1}>
        <Text
          role="heading"
          variant={leading ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={!leading && { flexShrink: 0 }}
        >
          {title}
        </Text>
        {status}
      </Row>
      <Row>{children}</Row>
    </Row>
  );
}
