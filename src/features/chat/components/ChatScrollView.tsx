import type { ComponentProps, ReactElement } from 'react';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

import { useTabBarHeight } from '@/components';

/** Lifts its content with the keyboard, frame by frame and without a layout pass. */
export function ChatScrollView(props: ComponentProps<typeof KeyboardChatScrollView>): ReactElement {
  return (
    <KeyboardChatScrollView
      {...props}
      offset={useTabBarHeight()}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
