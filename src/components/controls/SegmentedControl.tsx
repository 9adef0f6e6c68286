import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radii, Row, shadows, sizes, Text } from '@/design-system';

import { PressableScale } from './PressableScale';

/** Below this window width, labels use the caption size. */
const COMPACT_WINDOW_WIDTH = 360;
/** Keeps four segments on two lines, because the control does not scroll with the screen. */
const MAX_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments share the width in proportion to their labels, and wrap at large font scales. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { width } = useWindowDimensions();
  const variant = width < COMPACT_WINDOW_WIDTH ? 'caption' : 'small';
  return (
    <Row
      role="tablist"
      wrap
      gap={0}
      background="surfaceMuted"
      radius="control"
      style={styles.track}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <PressableScale
            key={segment.value}
            role="tab"
            aria-label={segment.count ? `${segment.label}, ${segment.count}` : segment.label}
            aria-selected={isSelected}
            hasHaptic
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <Row
              gap={4}
              paddingX={4}
              justify="center"
              background={isSelected ? 'surfaceRaised' : undefined}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant={variant}
                weight="semibold"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {segment.label}
              </Text>
              {segment.count ? (
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  color={isSelected ? 'accent' : 'textSecondary'}
                >
                  {segment.count}
                </Text>
              ) : null}
            </Row>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: 3 },
  target: { flexGrow: 1, minWidth: sizes.touchTarget, paddingVertical: 3 },
  segment: { minHeight: 38, borderRadius: radii.control - 3 },
  selected: { boxShadow: shadows.raised },
});
