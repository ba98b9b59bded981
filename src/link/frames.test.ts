import { createFrameDecoder, encodeFrame } from './frames';
import { replySchema } from './protocol';

const REPLY = { seq: 1, ok: true, value: 'Entrée 🎵' };

function decodeFragments(fragments) {
  return fragments.flatMap(createFrameDecoder(replySchema).decodeFragment);
}

test('decodes a frame whose fragments end inside characters', () => {
  const fragments = [...encodeFrame(REPLY)].map((byte) => Uint8Array.of(byte));

  expect(decodeFragments(fragments)).toEqual([REPLY]);
});

test('decodes two frames from one fragment', () => {
  const fragment = Uint8Array.of(...encodeFrame(REPLY), ...encodeFrame(REPLY));

  expect(decodeFragments([fragment])).toEqual([REPLY, REPLY]);
});

test.each(['', 'null', '{"seq":1', '{"seq":0,"ok":true}', '{"seq":1,"ok":"yes"}'])(
  'discards the frame %j and continues',
  (text) => {
    const invalidFrame = new TextEncoder().encode(`${text}\n`);

    expect(decodeFragments([invalidFrame, encodeFrame(REPLY)])).toEqual([REPLY]);
  },
);

test.each([
  [8192, 1],
  [8193, 0],
])('a frame of %d bytes yields %d messages', (byteCount, expectedCount) => {
  const frame = new TextEncoder().encode(`${'{"seq":1,"ok":true}'.padEnd(byteCount - 1)}\n`);

  expect(decodeFragments([frame])).toHaveLength(expectedCount);
});
