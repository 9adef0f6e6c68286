import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, Icon, shadows, sizes, useColors } from '@/design-system';

import { PressableScale } from './PressableScale';
import { touchTargetStyle } from './touchTarget';
import type { Action } from './types';

export function FloatingAddButton({ label, onPress }: Action): ReactElement {
  const colors = useColors();
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={[touchTargetStyle, styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon icon={Plus} size={26} color="onAccent" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: 20,
    boxShadow: shadows.floating,
  },
});
