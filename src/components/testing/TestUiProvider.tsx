import { useState } from 'react';

import { UiProvider } from '../UiProvider';

export function TestUiProvider({ isScreenReaderEnabled = false, children }) {
  const [areAmountsMasked, setAreAmountsMasked] = useState(false);
  return (
    <UiProvider
      language="en"
      timeZone="Asia/Jakarta"
      isScreenReaderEnabled={isScreenReaderEnabled}
      areAmountsMasked={areAmountsMasked}
      onAmountsMaskedChange={setAreAmountsMasked}
    >
      {children}
    </UiProvider>
  );
}
