const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with `failureCount`. The jitter keeps every phone from returning at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
