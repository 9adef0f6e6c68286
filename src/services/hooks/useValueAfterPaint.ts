import { useEffect, useState } from 'react';

/**
 * Returns `value` once the frame in which it changed is painted. `useDeferredValue` is unsafe for
 * list data: FlashList mutates its layouts while rendering, and throws if React discards that render.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timeout = setTimeout(() => setDelayedValue(value), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, [value]);

  return delayedValue;
}
