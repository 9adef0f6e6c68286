import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Amount, Button, Card, PressableScale } from '@/components';
import { Box, Column, Row, sizes, Text, useChartColors } from '@/design-system';
import type { Spending } from '@/domain/spending';
import type { Category } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { useCategoryLabel } from '../categories';
import { Donut } from './Donut';

const COLLAPSED_LEGEND_LENGTH = 4;
/** The legend wraps under the donut when less than this width would remain for it. */
const MIN_LEGEND_WIDTH = 150;

interface SpendingChartProps {
  spending: Spending;
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

function formatShare(fraction: number): string {
  return fraction < 0.01 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

export function SpendingChart({
  spending,
  selectedCategory,
  onSelect,
}: SpendingChartProps): ReactElement {
  const { t } = useTranslation('money');
  const { fontScale } = useWindowDimensions();
  const getCategoryLabel = useCategoryLabel();
  const colors = useChartColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const slices = spending.categories.map(({ category, spentMinor }, index) => ({
    key: category,
    label: getCategoryLabel(category),
    spentMinor,
    fraction: spentMinor / spending.totalMinor,
    color: colors[index] ?? colors.at(-1),
    isSelected: category === selectedCategory,
    isDimmed: selectedCategory !== null && category !== selectedCategory,
  }));
  const selectedSlice = slices.find(({ isSelected }) => isSelected);
  const legendSlices = slices.filter(
    ({ isSelected }, index) => isExpanded || isSelected || index < COLLAPSED_LEGEND_LENGTH,
  );

  return (
    <Card aria-label={t('chart.title')} padding={8} gap={0}>
      <Row wrap justify="center" gap={0}>
        <Box padding={8}>
          <Donut slices={slices}>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {selectedSlice?.label ?? t('chart.total')}
            </Text>
            <Amount
              amountMinor={selectedSlice?.spentMinor ?? spending.totalMinor}
              isCompact
              isTabular={false}
              maxFontSizeMultiplier={1}
            />
          </Donut>
        </Box>
        <Column
          gap={0}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LEGEND_WIDTH * fontScale }}
        >
          {legendSlices.map(({ key, label, spentMinor, fraction, color, isSelected }) => (
            <PressableScale
              key={key}
              role="checkbox"
              aria-checked={isSelected}
              hasHaptic
              onPress={() => onSelect(isSelected ? null : key)}
            >
              <Row
                paddingX={8}
                paddingY={4}
                radius="control"
                background={isSelected ? 'surfaceMuted' : undefined}
                style={styles.legendRow}
              >
                <Box radius="full" style={[styles.swatch, { backgroundColor: color }]} />
                <Box flex={1}>
                  <Text variant="small" weight="medium">
                    {label}
                  </Text>
                  <Amount
                    amountMinor={spentMinor}
                    variant="caption"
                    weight="regular"
                    color="textSecondary"
                  />
                </Box>
                <Text variant="small" weight="semibold" isTabular>
                  {formatShare(fraction)}
                </Text>
              </Row>
            </PressableScale>
          ))}
        </Column>
      </Row>
      {slices.length > COLLAPSED_LEGEND_LENGTH && (
        <Button
          variant="ghost"
          size="small"
          label={isExpanded ? t('chart.showFewer') : t('chart.showAll', { count: slices.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legendRow: { minHeight: sizes.touchTarget },
  swatch: { width: 10, height: 10 },
});
