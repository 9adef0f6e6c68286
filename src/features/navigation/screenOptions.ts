import { durations } from '@/design-system';

export const stackScreenOptions = { headerShown: false, animation: 'ios_from_right' } as const;

/** A form is a card, because a native modal on iOS would cover the toast. */
export const formScreenOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durations.slow,
  gestureEnabled: false,
} as const;
