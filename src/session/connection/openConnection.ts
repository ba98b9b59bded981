import { type AmplifierSnapshot, readAmplifier } from '@/link/amplifierCommands';
import { hasErrorCode } from '@/link/linkError';
import type { ModuleLink } from '@/link/moduleLink';

import { waitForDelay } from '../timing/waitForDelay';

const RECONNECT_DURATION_MS = 60_000;

export type ConnectFailure =
  'connectFailed' | 'ampNotResponding' | 'unsupportedProtocol' | 'invalidReply';

export type ConnectResult =
  | { isConnected: true; snapshot: AmplifierSnapshot }
  | { isConnected: false; failure: ConnectFailure };

interface OpenOptions {
  moduleId: string;
  /** The last snapshot before a reconnect. */
  previous?: AmplifierSnapshot;
  signal: AbortSignal;
  onLinkEstablished?: () => void;
}

interface ReopenOptions extends OpenOptions {
  initialDelayMs: number;
  intervalMs: number;
  onWait?: (nextAttemptAtMs: number) => void;
  onAttempt?: () => void;
}

function classifyFailure(error: unknown): ConnectFailure {
  if (hasErrorCode(error, 'unsupportedProtocol')) return 'unsupportedProtocol';
  if (hasErrorCode(error, 'ampOffline', 'timeout')) return 'ampNotResponding';
  return hasErrorCode(error, 'invalidReply', 'rejected') ? 'invalidReply' : 'connectFailed';
}

/** Connects to a module and reads its amplifier. A failure or an abort disconnects the link. */
export async function openConnection(
  link: ModuleLink,
  { moduleId, previous, signal, onLinkEstablished }: OpenOptions,
): Promise<ConnectResult> {
  signal.addEventListener('abort', link.disconnectModule);
  try {
    await link.connectModule(moduleId);
    onLinkEstablished?.();
    return { isConnected: true, snapshot: await readAmplifier(link, previous) };
  } catch (error) {
    // After an abort, the link may already belong to a newer attempt.
    if (!signal.aborted) link.disconnectModule();
    return { isConnected: false, failure: classifyFailure(error) };
  } finally {
    signal.removeEventListener('abort', link.disconnectModule);
  }
}

/** Repeats `openConnection` for one minute. Returns null if no attempt succeeds. */
export async function reopenConnection(
  link: ModuleLink,
  options: ReopenOptions,
): Promise<AmplifierSnapshot | null> {
  const { signal, initialDelayMs, intervalMs, onWait, onAttempt } = options;
  const startedAtMs = Date.now();
  let attemptAtMs = startedAtMs + initialDelayMs;
  while (!signal.aborted && attemptAtMs <= startedAtMs + RECONNECT_DURATION_MS) {
    if (attemptAtMs > Date.now()) {
      onWait?.(attemptAtMs);
      await waitForDelay(attemptAtMs - Date.now(), signal);
      if (signal.aborted) break;
    }
    onAttempt?.();
    const result = await openConnection(link, options);
    if (result.isConnected) return result.snapshot;
    attemptAtMs = Math.max(attemptAtMs + intervalMs, Date.now());
  }
  return null;
}
