import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Column, radii, Text, useColors } from '@/design-system';

import { useFormatAmount, Amount } from './Amount';
import { ProgressBar } from './Progress';

/** The longest amount that fits a 320-point screen in the display size. */
const MAX_DISPLAY_LENGTH = 13;

/** The dark green card that leads a screen. Its text uses the `onHero` colours. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column background="hero" padding={20} style={styles.card}>
      {children}
    </Column>
  );
}

interface HeroFigureProps {
  label: string;
  amountMinor: number;
  caption?: string;
  /** Adds a progress bar, from 0 to 100. */
  percent?: number;
  children?: ReactNode;
}

export function HeroFigure({
  label,
  amountMinor,
  caption,
  percent,
  children,
}: HeroFigureProps): ReactElement {
  const colors = useColors();
  const formatAmount = useFormatAmount();
  const variant = formatAmount(amountMinor).length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <HeroCard>
      <Box radius="full" style={[styles.ring, { borderColor: colors.heroMuted }]} />
      <Column gap={4}>
        <Text variant="overline" color="heroAccent">
          {label}
        </Text>
        <Amount
          amountMinor={amountMinor}
          variant={variant}
          weight="bold"
          color="onHero"
          isTabular={false}
        />
      </Column>
      {percent !== undefined && (
        <ProgressBar label={label} percent={percent} color="heroAccent" trackColor="heroMuted" />
      )}
      {caption ? (
        <Text variant="small" color="onHeroSecondary">
          {caption}
        </Text>
      ) : null}
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The tight corner repeats the speech bubble of the logo.
  card: { overflow: 'hidden', borderRadius: radii.sheet, borderBottomLeftRadius: radii.small },
  ring: {
    position: 'absolute',
    top: -104,
    right: -64,
    width: 184,
    height: 184,
    borderWidth: 32,
    opacity: 0.55,
  },
});
