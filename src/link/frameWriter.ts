import type { BleConnection } from '@/services/bleTransport';

import { getFragmentBytes } from './protocol';

export interface OutgoingFrame {
  bytes: Uint8Array;
  /** Called once the frame's last fragment has been written. */
  onWritten: () => void;
}

export interface FrameWriter {
  enqueueFrame: (frame: OutgoingFrame) => void;
  /** Removes `frame` from the queue unless its transmission has begun. Returns whether it did. */
  withdrawFrame: (frame: OutgoingFrame) => boolean;
  clearQueue: () => void;
}

/** Packs queued frames into full fragments and keeps one write in flight. */
export function createFrameWriter(
  connection: BleConnection,
  onWriteError: () => void,
): FrameWriter {
  const fragmentBytes = getFragmentBytes(connection.mtu);
  let queue: OutgoingFrame[] = [];
  let headOffset = 0;
  let isWriting = false;

  function takeFragment() {
    const fragment = new Uint8Array(fragmentBytes);
    const completedFrames: OutgoingFrame[] = [];
    let byteCount = 0;
    while (queue[0] && byteCount < fragmentBytes) {
      const headFrame = queue[0];
      const part = headFrame.bytes.subarray(headOffset, headOffset + fragmentBytes - byteCount);
      fragment.set(part, byteCount);
      byteCount += part.length;
      headOffset += part.length;
      if (headOffset === headFrame.bytes.length) {
        completedFrames.push(headFrame);
        queue.shift();
        headOffset = 0;
      }
    }
    return { fragment: fragment.subarray(0, byteCount), completedFrames };
  }

  async function drainQueue() {
    isWriting = true;
    // Frames that are enqueued in the same tick share their first fragment.
    await Promise.resolve();
    try {
      while (queue.length > 0) {
        const { fragment, completedFrames } = takeFragment();
        await connection.writeFragment(fragment);
        completedFrames.forEach((frame) => frame.onWritten());
      }
    } catch {
      onWriteError();
    } finally {
      isWriting = false;
    }
  }

  return {
    enqueueFrame(frame) {
      queue.push(frame);
      if (!isWriting) void drainQueue();
    },

    withdrawFrame(frame) {
      const index = queue.indexOf(frame);
      if (index === -1 || (index === 0 && headOffset > 0)) return false;
      queue.splice(index, 1);
      return true;
    },

    clearQueue() {
      queue = [];
      headOffset = 0;
    },
  };
}
