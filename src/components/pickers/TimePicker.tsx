import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { CHROME_MAX_FONT_SCALE, Column, Row, Text } from '@/design-system';
import { MINUTES_PER_DAY } from '@/domain/dates';
import { useFormat, useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';
import { SectionLabel } from '../lists/SectionLabel';
import { NumberGrid } from './NumberGrid';

const HOURS = Array.from({ length: 24 }, (_, index) => padNumber(index));
const MINUTES = Array.from({ length: 12 }, (_, index) => padNumber(index * 5));

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

interface TimePickerProps {
  /** 'HH:mm' */
  value: string;
  onChange: (time: string) => void;
}

/** Two taps select any five-minute step, and the steppers reach the minutes between. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const hour = value.slice(0, 2);
  const minute = value.slice(3);

  function shiftTime(minuteCount: number): void {
    const total =
      (Number(hour) * 60 + Number(minute) + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange(`${padNumber(Math.floor(total / 60))}:${padNumber(total % 60)}`);
  }

  return (
    <Column>
      <Row justify="center" gap={24}>
        <IconButton
          icon={Minus}
          label={t('times.earlier')}
          variant="neutral"
          onPress={() => shiftTime(-1)}
        />
        <Text
          aria-live="polite"
          variant="display"
          isTabular
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {formatTime(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={t('times.later')}
          variant="neutral"
          onPress={() => shiftTime(1)}
        />
      </Row>
      <Column gap={4}>
        <SectionLabel title={t('times.hour')} />
        <NumberGrid
          label={t('times.hour')}
          numbers={HOURS}
          columnCount={6}
          value={hour}
          onChange={(newHour) => onChange(`${newHour}:${minute}`)}
        />
      </Column>
      <Column gap={4}>
        <SectionLabel title={t('times.minute')} />
        <NumberGrid
          label={t('times.minute')}
          numbers={MINUTES}
          columnCount={6}
          value={minute}
          onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
        />
      </Column>
    </Column>
  );
}
