import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { HeroCard, ProgressRing } from '@/components';
import { Column, Icon, Row, Text } from '@/design-system';
import type { Agenda } from '@/domain/agenda';
import { getDayOfMonth, getMonth, getWeekday } from '@/domain/dates';
import { getPercent } from '@/domain/progress';
import { useFormat, useTranslation } from '@/i18n';

const RING_SIZE = 72;

export function DayProgress({ date, agenda }: { date: string; agenda: Agenda }): ReactElement {
  const { t } = useTranslation('today');
  const { formatWeekday, formatMonth } = useFormat();
  const { doneCount, totalCount } = agenda;
  const progressText =
    totalCount > 0 ? t('progress', { doneCount, count: totalCount }) : t('noTasks');
  return (
    <HeroCard>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Text variant="overline" color="heroAccent">
            {formatWeekday(getWeekday(date))}
          </Text>
          <Text role="heading" variant="title" weight="bold" color="onHero">
            {getDayOfMonth(date)} {formatMonth(getMonth(date), 'long')}
          </Text>
          <Text variant="small" color="onHeroSecondary">
            {progressText}
          </Text>
        </Column>
        <ProgressRing
          label={progressText}
          percent={getPercent(doneCount, totalCount)}
          size={RING_SIZE}
          color="heroAccent"
          trackColor="heroMuted"
        >
          {totalCount > 0 ? (
            <Text
              variant={totalCount < 100 ? 'body' : 'caption'}
              weight="bold"
              color="onHero"
              allowFontScaling={false}
            >
              {doneCount}/{totalCount}
            </Text>
          ) : (
            <Icon icon={Sun} size={26} color="heroAccent" />
          )}
        </ProgressRing>
      </Row>
    </HeroCard>
  );
}
