import type { FirmwareImage } from '@/domain/firmware';
import { beginTransfer, sendChunk } from '@/link/firmwareCommands';
import type { ModuleLink } from '@/link/moduleLink';

const MAX_STALLED_RESUME_COUNT = 3;

export interface TransferOptions {
  image: FirmwareImage;
  bytes: Uint8Array;
  signal: AbortSignal;
  /** Re-establishes a dropped link, or throws. */
  restoreLink: () => Promise<void>;
  /** Called after each `fw_begin`, with the number of bytes that the device already holds. */
  onBegin: (offset: number) => void;
  onProgress: (acknowledgedBytes: number) => void;
}

/** Sends the bytes that the device lacks, with up to `windowSize` unacknowledged chunks. */
async function sendRemainingBytes(link: ModuleLink, options: TransferOptions) {
  const { image, bytes, signal, onBegin, onProgress } = options;
  const { offset, chunkBytes, windowSize } = await beginTransfer(link, image, signal);
  onBegin(offset);

  const windowController = new AbortController();
  let nextOffset = offset;
  let acknowledgedBytes = offset;

  async function sendChunksSequentially() {
    while (nextOffset < bytes.length && !signal.aborted) {
      const chunk = {
        offset: nextOffset,
        bytes: bytes.subarray(nextOffset, nextOffset + chunkBytes),
      };
      nextOffset += chunk.bytes.length;
      await sendChunk(link, chunk, windowController.signal);
      if (windowController.signal.aborted) return;
      // The retry of a chunk whose reply was lost is acknowledged after later chunks.
      acknowledgedBytes = Math.max(acknowledgedBytes, chunk.offset + chunk.bytes.length);
      onProgress(acknowledgedBytes);
    }
  }

  try {
    await Promise.all(Array.from({ length: windowSize }, sendChunksSequentially));
  } finally {
    windowController.abort();
  }
}

/**
 * Transfers the image, and resumes after a failed chunk or a dropped link. Returns early when
 * `signal` is aborted. Throws when consecutive resumes make no progress.
 */
export async function transferFirmware(link: ModuleLink, options: TransferOptions): Promise<void> {
  let highestOffset = 0;
  let stalledResumeCount = 0;

  function trackOffset(offset: number) {
    if (offset <= highestOffset) return;
    highestOffset = offset;
    stalledResumeCount = 0;
  }

  const attemptOptions: TransferOptions = {
    ...options,
    onBegin(offset) {
      trackOffset(offset);
      options.onBegin(offset);
    },
    onProgress(acknowledgedBytes) {
      trackOffset(acknowledgedBytes);
      options.onProgress(acknowledgedBytes);
    },
  };

  while (!options.signal.aborted) {
    if (!link.isConnected()) await options.restoreLink();
    try {
      return await sendRemainingBytes(link, attemptOptions);
    } catch (error) {
      if (stalledResumeCount === MAX_STALLED_RESUME_COUNT) throw error;
      stalledResumeCount += 1;
    }
  }
}
