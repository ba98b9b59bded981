import * as fc from 'fast-check';

import { createFrameDecoder, encodeFrame } from '@/link/frames';
import { replySchema } from '@/link/protocol';

const VALID_REPLY = { seq: 7, ok: true, value: 'Café' };

const fragmentArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 244, size: 'max' }),
  fc.json().map((json) => new TextEncoder().encode(`${json}\n`)),
  fc.nat(40).map((byteCount) => encodeFrame(VALID_REPLY).subarray(0, byteCount)),
  fc
    .tuple(fc.nat(10_000), fc.nat(255))
    .map(([byteCount, byte]) => new Uint8Array(byteCount).fill(byte)),
);

test('after any byte stream, the decoder has stayed within one frame and decodes the next', () => {
  fc.assert(
    fc.property(fc.array(fragmentArbitrary), (fragments) => {
      const decoder = createFrameDecoder(replySchema);

      const bufferedByteCounts = [...fragments, Uint8Array.of(0x0a)].map((fragment) => {
        decoder.decodeFragment(fragment);
        return decoder.getBufferedByteCount();
      });

      expect(Math.max(...bufferedByteCounts)).toBeLessThanOrEqual(8192);
      expect(decoder.decodeFragment(encodeFrame(VALID_REPLY))).toEqual([VALID_REPLY]);
    }),
  );
});
