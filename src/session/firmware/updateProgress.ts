export const UPDATE_STEPS = ['transfer', 'verify', 'restart', 'reconnect'] as const;
export type UpdateStep = (typeof UPDATE_STEPS)[number];

export interface UpdateProgress {
  step: UpdateStep;
  acknowledgedBytes: number;
  /** Null until the transfer rate is known. */
  remainingSeconds: number | null;
  /** True while the link is re-established in the middle of the transfer. */
  isResuming: boolean;
}

export const INITIAL_PROGRESS: UpdateProgress = {
  step: 'transfer',
  acknowledgedBytes: 0,
  remainingSeconds: null,
  isResuming: false,
};

export interface ProgressTracker {
  getStep: () => UpdateStep;
  startStep: (step: UpdateStep) => void;
  recordLinkLoss: () => void;
  recordTransferStart: (offset: number) => void;
  recordAcknowledgedBytes: (acknowledgedBytes: number) => void;
}

const MIN_MEASUREMENT_MS = 1000;

export function createProgressTracker(
  sizeBytes: number,
  onProgress: (progress: UpdateProgress) => void,
): ProgressTracker {
  let progress = INITIAL_PROGRESS;
  let transferStart = { offset: 0, atMs: 0 };

  function updateProgress(changes: Partial<UpdateProgress>) {
    progress = { ...progress, ...changes };
    onProgress(progress);
  }

  /** Uses the rate since the last `fw_begin`, which excludes outages and bytes already held. */
  function estimateRemainingSeconds(acknowledgedBytes: number): number | null {
    const elapsedMs = Date.now() - transferStart.atMs;
    if (elapsedMs < MIN_MEASUREMENT_MS) return null;
    const bytesPerSecond = ((acknowledgedBytes - transferStart.offset) / elapsedMs) * 1000;
    return Math.ceil((sizeBytes - acknowledgedBytes) / bytesPerSecond);
  }

  return {
    getStep: () => progress.step,
    startStep: (step) => updateProgress({ step, remainingSeconds: null }),
    recordLinkLoss: () => updateProgress({ isResuming: true, remainingSeconds: null }),
    recordTransferStart(offset) {
      transferStart = { offset, atMs: Date.now() };
      updateProgress({ acknowledgedBytes: offset, isResuming: false });
    },
    recordAcknowledgedBytes(acknowledgedBytes) {
      updateProgress({
        acknowledgedBytes,
        remainingSeconds: estimateRemainingSeconds(acknowledgedBytes),
      });
    },
  };
}
