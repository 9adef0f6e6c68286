import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useColors } from '@/design-system';

/** The dimmed backdrop of an overlay. Screen readers use the overlay's own close button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
