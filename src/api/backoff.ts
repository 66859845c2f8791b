const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay for `attemptIndex` (from 0), with jitter so that clients do not retry in step. */
export function getBackoffDelayMs(attemptIndex: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}

/** Holds at most one scheduled retry. Each retry waits longer until `reset` is called. */
export class RetryTimer {
  private attemptCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  schedule(retry: () => void): void {
    this.cancel();
    this.timer = setTimeout(retry, getBackoffDelayMs(this.attemptCount++));
  }

  cancel(): void {
    clearTimeout(this.timer);
  }

  reset(): void {
    this.cancel();
    this.attemptCount = 0;
  }
}
