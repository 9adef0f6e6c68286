export type Cancel = () => void;

/** Calls `callback` once the next frame is painted. */
export function runAfterPaint(callback: () => void): Cancel {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timeout = setTimeout(callback, 0);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timeout);
  };
}
