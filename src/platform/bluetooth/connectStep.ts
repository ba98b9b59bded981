import pTimeout from 'p-timeout';

const STEP_TIMEOUTS_MS = {
  connect: 10_000,
  discoverServices: 10_000,
  requestMtu: 5_000,
  requestPriority: 2_000,
  readCharacteristics: 2_000,
};

type ConnectStep = keyof typeof STEP_TIMEOUTS_MS;

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Connection attempt was aborted');
}

/**
 * Runs one native call of a connection attempt. Rejects when the timeout of `step` expires or
 * `signal` aborts. The native call then stays pending until the device disconnects.
 */
export async function runConnectStep<Result>(
  step: ConnectStep,
  signal: AbortSignal,
  startCall: () => Promise<Result>,
): Promise<Result> {
  assertNotAborted(signal);
  const timeoutMs = STEP_TIMEOUTS_MS[step];
  return pTimeout(startCall(), {
    milliseconds: timeoutMs,
    message: `Step ${step} timed out after ${timeoutMs} ms`,
    signal,
  });
}
