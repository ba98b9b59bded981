import type { ModuleLink } from '@/link/moduleLink';
import type { Unsubscribe } from '@/services/bleTransport';

const IDLE_DURATION_MS = 1000;
const MAX_FAILED_POLL_COUNT = 3;

interface PollerOptions {
  /** Re-reads the settings and returns whether that succeeded. */
  refreshSettings: () => Promise<boolean>;
  onAmplifierUnreachable: () => void;
}

/**
 * Polls whenever the link has been idle. The module sends nothing unasked, so this is how the app
 * detects the infrared remote, auto-detect, and a write whose reply was lost.
 */
export function startSettingsPoller(
  link: ModuleLink,
  { refreshSettings, onAmplifierUnreachable }: PollerOptions,
): Unsubscribe {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let failedPollCount = 0;
  let isStopped = false;

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => void pollSettings(), IDLE_DURATION_MS);
  }

  async function pollSettings() {
    if (link.getPendingCommandCount() === 0) {
      failedPollCount = (await refreshSettings()) ? 0 : failedPollCount + 1;
    }
    if (isStopped) return;
    if (failedPollCount < MAX_FAILED_POLL_COUNT) restartIdleTimer();
    else onAmplifierUnreachable();
  }

  const stopWatchingReplies = link.onReply(({ errorCode }) => {
    if (errorCode === 'ampOffline') onAmplifierUnreachable();
    else restartIdleTimer();
  });
  restartIdleTimer();

  return () => {
    isStopped = true;
    clearTimeout(idleTimer);
    stopWatchingReplies();
  };
}
