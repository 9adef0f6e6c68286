import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Box, Icon, useColors } from '@/design-system';

/** The circle of a checkbox or radio option, without interaction. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Box
      align="center"
      justify="center"
      radius="full"
      background={isChecked ? 'accent' : undefined}
      style={{
        width: 24,
        height: 24,
        borderWidth: 1.5,
        borderColor: isChecked ? colors.accent : colors.borderStrong,
      }}
    >
      {isChecked && <Icon icon={Check} size={14} strokeWidth={3.5} color="onAccent" />}
    </Box>
  );
}
