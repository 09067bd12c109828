const FIRST_DELAY_MS = 1_000;
const MAXIMUM_DELAY_MS = 30_000;

export interface Scheduler {
  /** Runs `callback` after `delayMs`, unless the returned function is called first. */
  schedule(callback: () => void, delayMs: number): () => void;
  /** A number from 0 up to 1. */
  getRandomNumber(): number;
}

export const systemScheduler: Scheduler = {
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandomNumber: Math.random,
};

export interface Backoff {
  /** Replaces the pending retry with one that waits about twice as long as the last. */
  scheduleRetry(): void;
  /** Cancels the pending retry and returns to the first delay. */
  reset(): void;
}

/** Exponential backoff. Jitter keeps devices from returning to a restarted server together. */
export function createBackoff(scheduler: Scheduler, retry: () => void): Backoff {
  let delayMs = FIRST_DELAY_MS;
  let cancelRetry: (() => void) | undefined;
  return {
    scheduleRetry() {
      cancelRetry?.();
      cancelRetry = scheduler.schedule(retry, (delayMs * (1 + scheduler.getRandomNumber())) / 2);
      delayMs = Math.min(delayMs * 2, MAXIMUM_DELAY_MS);
    },
    reset() {
      cancelRetry?.();
      delayMs = FIRST_DELAY_MS;
    },
  };
}
