const MAX_START_COUNT = 5;
/** Android's 30 s window, plus a margin for the latency of the native call. */
const WINDOW_MS = 31_000;

/** Tracks scan starts against Android's limit of five in 30 s. */
export function createScanRateLimit() {
  let startTimesMs: number[] = [];

  return {
    recordStart(): void {
      startTimesMs = [Date.now(), ...startTimesMs].slice(0, MAX_START_COUNT);
    },

    /** Returns the time until the next start is allowed, or 0. */
    getDelayMs(): number {
      const oldestStartTimeMs = startTimesMs[MAX_START_COUNT - 1];
      if (oldestStartTimeMs === undefined) return 0;
      // The difference is negative after the system clock has been set back.
      const elapsedMs = Math.max(Date.now() - oldestStartTimeMs, 0);
      return Math.max(WINDOW_MS - elapsedMs, 0);
    },
  };
}
