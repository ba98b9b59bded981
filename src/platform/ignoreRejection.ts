/** For native calls whose result is unused and whose failure has no remedy. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
