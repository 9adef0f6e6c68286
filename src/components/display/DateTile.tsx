import type { ReactElement } from 'react';

import { Box, CHROME_MAX_FONT_SCALE, Text, type Tone } from '@/design-system';
import { getDayOfMonth, getMonth, getWeekday } from '@/domain/dates';
import { useFormat } from '@/i18n';

import { touchTargetStyle } from '../controls/touchTarget';

interface DateTileProps {
  date: string;
  /** The line above the day number. */
  caption?: 'weekday' | 'month';
  tone?: Tone;
}

export function DateTile({
  date,
  caption = 'weekday',
  tone = 'neutral',
}: DateTileProps): ReactElement {
  const { formatLongDate, formatMonth, formatWeekday } = useFormat();
  return (
    <Box
      accessible
      role="img"
      aria-label={formatLongDate(date)}
      padding={4}
      radius="control"
      background={`${tone}Tint`}
      style={touchTargetStyle}
    >
      <Text variant="caption" color={tone} maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {caption === 'month'
          ? formatMonth(getMonth(date), 'short')
          : formatWeekday(getWeekday(date), 'short')}
      </Text>
      <Text
        variant="subheading"
        weight="bold"
        color={tone === 'neutral' ? 'text' : tone}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={{ lineHeight: 20 }}
      >
        {getDayOfMonth(date)}
      </Text>
    </Box>
  );
}
