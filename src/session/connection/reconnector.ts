import type { AmplifierSnapshot } from '@/link/amplifierCommands';
import type { ModuleLink } from '@/link/moduleLink';
import type { Services } from '@/services/services';

import { reopenConnection } from './openConnection';

const RECONNECT_INTERVAL_MS = 5000;

export type ReconnectState =
  | { status: 'waiting'; nextAttemptAtMs: number }
  | { status: 'connecting' | 'bluetoothOff' | 'failed' };

export interface Reconnector {
  /** Starts an attempt now, and a new minute of attempts after it. */
  retryNow: () => void;
  stopReconnecting: () => void;
}

interface ReconnectorOptions {
  moduleId: string;
  previous: AmplifierSnapshot;
  onState: (state: ReconnectState) => void;
  onReconnected: (snapshot: AmplifierSnapshot) => void;
}

/** Reconnects after a lost link. Restarts when Bluetooth or the app's foreground state returns. */
export function startReconnector(
  link: ModuleLink,
  { bluetooth, device }: Services,
  { moduleId, previous, onState, onReconnected }: ReconnectorOptions,
): Reconnector {
  let controller = new AbortController();
  let isBluetoothOff = false;

  async function runAttempts(initialDelayMs: number) {
    controller.abort();
    if (isBluetoothOff) return onState({ status: 'bluetoothOff' });

    controller = new AbortController();
    const { signal } = controller;
    const snapshot = await reopenConnection(link, {
      moduleId,
      previous,
      signal,
      initialDelayMs,
      intervalMs: RECONNECT_INTERVAL_MS,
      onWait: (nextAttemptAtMs) => onState({ status: 'waiting', nextAttemptAtMs }),
      onAttempt: () => onState({ status: 'connecting' }),
    });
    if (signal.aborted) return;
    if (!snapshot) return onState({ status: 'failed' });
    removeListeners();
    onReconnected(snapshot);
  }

  function retryNow() {
    void runAttempts(0);
  }

  const stopWatchingAdapter = bluetooth.watchAdapterState((state) => {
    if (state === 'unknown' || isBluetoothOff === (state !== 'on')) return;
    isBluetoothOff = state !== 'on';
    retryNow();
  });
  const stopWatchingForeground = device.watchForeground((isForeground) => {
    if (isForeground) retryNow();
  });

  function removeListeners() {
    stopWatchingAdapter();
    stopWatchingForeground();
  }

  void runAttempts(RECONNECT_INTERVAL_MS);

  return {
    retryNow,
    stopReconnecting() {
      removeListeners();
      controller.abort();
    },
  };
}
