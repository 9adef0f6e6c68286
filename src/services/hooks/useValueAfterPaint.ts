import { useEffect, useState } from 'react';

import { runAfterPaint } from './runAfterPaint';

/**
 * Returns `value` once the frame in which it changed is painted. `useDeferredValue` is unsafe for
 * list data: FlashList mutates its layouts while rendering, and throws if React discards that render.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => runAfterPaint(() => setDelayedValue(value)), [value]);
  return delayedValue;
}
