import { fromByteArray } from 'base64-js';
import { z } from 'zod';

import type { FirmwareImage, FirmwareTarget } from '@/domain/firmware';

import type { ModuleLink } from './moduleLink';
import { parseReplyValue } from './parseReplyValue';
import type { CommandRequest } from './protocol';

/** Keeps a chunk's transmission time well below the reply timeout on a slow link. */
const MAX_FRAGMENTS_PER_CHUNK = 18;
const MAX_WINDOW_SIZE = 64;

export interface TransferParameters {
  /** The number of bytes that the device already holds. */
  offset: number;
  chunkBytes: number;
  windowSize: number;
}

export interface FirmwareChunk {
  offset: number;
  bytes: Uint8Array;
}

export async function beginTransfer(
  link: ModuleLink,
  { target, version, sizeBytes, checksum }: FirmwareImage,
  signal?: AbortSignal,
): Promise<TransferParameters> {
  const request: CommandRequest = {
    op: 'fw_begin',
    key: target,
    value: `${version},${sizeBytes},${checksum}`,
  };
  const schema = z.object({
    offset: z.int().min(0).max(sizeBytes),
    maxChunkBytes: z.int().min(1),
    windowSize: z.int().min(1).max(MAX_WINDOW_SIZE),
  });
  const value = await link.sendCommand(request, signal);
  const { offset, maxChunkBytes, windowSize } = parseReplyValue(request, schema, value);
  const chunkBytes = Math.min(maxChunkBytes, MAX_FRAGMENTS_PER_CHUNK * link.getFragmentBytes());
  return { offset, chunkBytes, windowSize };
}

export async function sendChunk(
  link: ModuleLink,
  { offset, bytes }: FirmwareChunk,
  signal?: AbortSignal,
): Promise<void> {
  await link.sendCommand(
    { op: 'fw_chunk', key: String(offset), value: fromByteArray(bytes) },
    signal,
  );
}

export async function endTransfer(link: ModuleLink, target: FirmwareTarget): Promise<void> {
  await link.sendCommand({ op: 'fw_end', key: target });
}
