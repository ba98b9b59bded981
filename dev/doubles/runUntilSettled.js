/* global jest */

/** Runs the fake timers until none remain, then returns the outcome of `promise`. */
export async function runUntilSettled(promise) {
  await Promise.all([Promise.allSettled([promise]), jest.runAllTimersAsync()]);
  return promise;
}
