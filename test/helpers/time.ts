afterEach(() => jest.clearAllTimers());

/** `nextTick` is not faked, and its callback runs once the microtask queue is empty. */
async function flushPromises() {
  await Promise.resolve();
  await new Promise((resolve) => process.nextTick(resolve));
}

/** Fires the fake timers one at a time until `isDone` returns true. */
export async function advanceUntil(isDone, timeoutMs = 600_000) {
  const deadlineMs = Date.now() + timeoutMs;
  await flushPromises();
  while (!isDone()) {
    if (jest.getTimerCount() === 0 || Date.now() > deadlineMs) {
      throw new Error(`Condition ${isDone} was not met within ${timeoutMs} ms`);
    }
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

/** Advances the fake clock until `promise` settles, and returns its result. */
export async function advanceUntilSettled(promise, timeoutMs) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(() => isSettled, timeoutMs);
  return promise;
}

export function advanceTime(durationMs) {
  return advanceUntilSettled(new Promise((resolve) => setTimeout(resolve, durationMs)));
}
