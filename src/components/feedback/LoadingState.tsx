import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Column, radii, Row, useColors } from '@/design-system';
import { useTranslation } from '@/i18n';

import { Card } from '../display/Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: radii.control,
        backgroundColor: colors.border,
      }}
    />
  );
}

/** A card of placeholder rows. */
export function LoadingState({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-busy aria-label={t('states.loading')} gap={24}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12}>
          <Skeleton width={40} height={40} />
          <Column flex={1} gap={8}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
            <Skeleton width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
