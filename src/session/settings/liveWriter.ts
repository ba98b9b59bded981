import type { SettingEntry, SettingKey } from '@/domain/settings/ampSettings';
import { writeSetting } from '@/link/amplifierCommands';
import { hasErrorCode } from '@/link/linkError';
import type { ModuleLink } from '@/link/moduleLink';

import { createThrottle, type Throttle } from '../timing/throttle';

const WRITE_INTERVAL_MS = 50;

export type WriteResult = 'confirmed' | 'unanswered' | 'rejected' | 'linkLost';

export interface LiveWriter {
  /** Writes an intermediate value of a gesture, at most once per interval and key. */
  writeThrottled: (entry: SettingEntry) => void;
  /**
   * Writes a value that bypasses the throttle, once every write in `prerequisites` is confirmed.
   * If a newer value supersedes it before it is confirmed, returns that value's result.
   */
  writeFinal: (entry: SettingEntry, prerequisites?: Promise<WriteResult>[]) => Promise<WriteResult>;
}

export interface WriteListeners {
  onSent: (entry: SettingEntry) => void;
  onConfirmed: (entry: SettingEntry) => void;
  /** Called when the final value of `key` has its result and no newer value exists. */
  onSettled: (key: SettingKey, result: WriteResult) => void;
}

/** The consecutive writes of one key, of which only the latest is retried. */
interface WriteSequence {
  throttle: Throttle;
  latestWrite?: { controller: AbortController; result: Promise<WriteResult> };
}

function classifyFailure(error: unknown): WriteResult {
  if (hasErrorCode(error, 'disconnected', 'ampOffline')) return 'linkLost';
  return hasErrorCode(error, 'timeout') ? 'unanswered' : 'rejected';
}

export function createLiveWriter(link: ModuleLink, listeners: WriteListeners): LiveWriter {
  const sequences = new Map<SettingKey, WriteSequence>();

  function getSequence(key: SettingKey): WriteSequence {
    const sequence = sequences.get(key) ?? { throttle: createThrottle(WRITE_INTERVAL_MS) };
    sequences.set(key, sequence);
    return sequence;
  }

  function startWrite(entry: SettingEntry, prerequisites: Promise<WriteResult>[]) {
    const sequence = getSequence(entry.key);
    const controller = new AbortController();

    async function sendValue(): Promise<WriteResult> {
      const failure = (await Promise.all(prerequisites)).find((result) => result !== 'confirmed');
      if (failure) return failure;
      try {
        await writeSetting(link, entry, controller.signal);
      } catch (error) {
        // Only a newer write of the same key aborts this one, and its result replaces the failure.
        const successor = controller.signal.aborted ? sequence.latestWrite : undefined;
        return successor ? successor.result : classifyFailure(error);
      }
      // A reply that arrives after the sequence has settled is for an outdated value.
      if (sequences.get(entry.key) === sequence) listeners.onConfirmed(entry);
      return 'confirmed';
    }

    sequence.latestWrite?.controller.abort();
    sequence.latestWrite = { controller, result: sendValue() };
    listeners.onSent(entry);
    return sequence.latestWrite;
  }

  return {
    writeThrottled(entry) {
      getSequence(entry.key).throttle.scheduleTask(() => startWrite(entry, []));
    },

    async writeFinal(entry, prerequisites = []) {
      getSequence(entry.key).throttle.cancelTask();
      const write = startWrite(entry, prerequisites);
      const result = await write.result;
      if (!write.controller.signal.aborted) {
        sequences.delete(entry.key);
        listeners.onSettled(entry.key, result);
      }
      return result;
    },
  };
}
