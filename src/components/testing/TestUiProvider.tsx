import { useState } from 'react';

import { UiProvider } from '../UiProvider';

export function TestUiProvider({ children }) {
  const [areAmountsMasked, setAreAmountsMasked] = useState(false);
  return (
    <UiProvider
      language="en"
      timeZone="Asia/Jakarta"
      areAmountsMasked={areAmountsMasked}
      onAmountsMaskedChange={setAreAmountsMasked}
    >
      {children}
    </UiProvider>
  );
}
