import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';

import { CHROME_MAX_FONT_SCALE, Row, Text } from '@/design-system';
import { addMonths } from '@/domain/dates';
import { useFormat, useTranslation } from '@/i18n';

import { IconButton } from '../controls/IconButton';

interface MonthSwitcherProps {
  /** 'YYYY-MM' */
  month: string;
  onChange: (month: string) => void;
  hasYearButtons?: boolean;
}

export function MonthSwitcher({
  month,
  onChange,
  hasYearButtons,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();

  function renderButton(icon: LucideIcon, label: string, monthCount: number): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="plain"
        onPress={() => onChange(addMonths(month, monthCount))}
      />
    );
  }

  return (
    <Row gap={0}>
      {hasYearButtons && renderButton(ChevronsLeft, t('dates.previousYear'), -12)}
      {renderButton(ChevronLeft, t('dates.previousMonth'), -1)}
      <Text
        aria-live="polite"
        weight="semibold"
        align="center"
        flex={1}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {formatMonth(month)}
      </Text>
      {renderButton(ChevronRight, t('dates.nextMonth'), 1)}
      {hasYearButtons && renderButton(ChevronsRight, t('dates.nextYear'), 12)}
    </Row>
  );
}
