export interface Throttle {
  /** Runs `task` now, or at the end of the current interval in place of an earlier queued task. */
  scheduleTask: (task: () => void) => void;
  /** Discards the queued task and ends the current interval. */
  cancelTask: () => void;
}

/** Creates a throttle that runs at most one task per `intervalMs`. */
export function createThrottle(intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queuedTask: (() => void) | undefined;

  function cancelTask() {
    clearTimeout(timer);
    timer = undefined;
    queuedTask = undefined;
  }

  function endInterval() {
    const task = queuedTask;
    cancelTask();
    if (task) scheduleTask(task);
  }

  function scheduleTask(task: () => void) {
    if (timer !== undefined) {
      queuedTask = task;
      return;
    }
    timer = setTimeout(endInterval, intervalMs);
    task();
  }

  return { scheduleTask, cancelTask };
}
