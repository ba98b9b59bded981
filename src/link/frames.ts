import type { ZodType } from 'zod';

import { parseJson } from '@/domain/parseJson';

/** Includes the terminating newline. */
const MAX_FRAME_BYTES = 8192;
const NEWLINE_BYTE = 0x0a;

export function encodeFrame(message: object): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(message)}\n`);
}

export interface FrameDecoder<Message> {
  /** Returns the valid messages that `fragment` completes. Never throws. */
  decodeFragment: (fragment: Uint8Array) => Message[];
  getBufferedByteCount: () => number;
}

/** Discards each frame that is too long, is not JSON or fails `schema`. */
export function createFrameDecoder<Message>(schema: ZodType<Message>): FrameDecoder<Message> {
  const textDecoder = new TextDecoder();
  const buffer = new Uint8Array(MAX_FRAME_BYTES);
  let byteCount = 0;

  function parseBufferedFrame(): Message | undefined {
    if (byteCount === MAX_FRAME_BYTES) return undefined;
    return schema.safeParse(parseJson(textDecoder.decode(buffer.subarray(0, byteCount)))).data;
  }

  function decodeFragment(fragment: Uint8Array): Message[] {
    const messages: Message[] = [];
    for (const byte of fragment) {
      if (byte === NEWLINE_BYTE) {
        const message = parseBufferedFrame();
        if (message) messages.push(message);
        byteCount = 0;
      } else if (byteCount < MAX_FRAME_BYTES) {
        buffer[byteCount] = byte;
        byteCount += 1;
      }
    }
    return messages;
  }

  return { decodeFragment, getBufferedByteCount: () => byteCount };
}
