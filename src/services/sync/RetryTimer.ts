const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not all retry at once after an outage. */
export class RetryTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void): void {
    const maxDelayMs = Math.min(FIRST_DELAY_MS * 2 ** this.failureCount++, MAX_DELAY_MS);
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, maxDelayMs * (0.5 + Math.random() / 2));
  }

  reset(): void {
    this.failureCount = 0;
    clearTimeout(this.timer);
  }
}
