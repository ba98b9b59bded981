import { advanceTime, advanceUntilSettled } from '@test/helpers/time';

import { createCommandChannel } from './commandChannel';
import { encodeFrame } from './frames';

const SET_VOLUME = { op: 'set', key: 'masterVolume', value: 40 };
const SET_VOLUME_FRAME = '{"op":"set","key":"masterVolume","value":40,"seq":1}\n';

function createTestChannel({ mtu = 23, writeDurationMs = 0 } = {}) {
  const fragments = [];
  const connection = {
    mtu,
    async writeFragment(fragment) {
      fragments.push(fragment);
      if (writeDurationMs) await new Promise((resolve) => setTimeout(resolve, writeDurationMs));
    },
    close: jest.fn(),
  };
  const channel = createCommandChannel(connection, { onReply: () => {}, onWriteError: () => {} });
  return {
    ...channel,
    fragments,
    /** Resolves with the reply's value or with the error. */
    sendCommand: (request, signal) => channel.sendCommand(request, signal).catch((error) => error),
    receiveReply: (reply) => channel.receiveFragment(encodeFrame(reply)),
    getWrittenText: () => Buffer.concat(fragments).toString(),
  };
}

test.each([
  [23, 20],
  [185, 182],
  [517, 244],
])('an MTU of %d gives fragments of %d bytes', async (mtu, expectedBytes) => {
  const { sendCommand, fragments } = createTestChannel({ mtu });

  sendCommand({ op: 'fw_chunk', key: '0', value: 'A'.repeat(600) });
  await advanceTime(0);

  expect(fragments[0]).toHaveLength(expectedBytes);
});

test('consecutive frames share a fragment', async () => {
  const { sendCommand, fragments } = createTestChannel({ mtu: 185 });

  sendCommand(SET_VOLUME);
  sendCommand(SET_VOLUME);
  await advanceTime(0);

  expect(fragments.map(({ length }) => length)).toEqual([106]);
});

test('a command resolves with the reply that has its seq', async () => {
  const { sendCommand, receiveReply } = createTestChannel();
  const result = sendCommand({ op: 'get', key: 'masterVolume' });

  receiveReply({ seq: 9, ok: true, value: 99 });
  receiveReply({ seq: 1, ok: true, value: 40 });

  expect(await result).toBe(40);
});

test('a retry repeats its seq', async () => {
  const { sendCommand, getWrittenText } = createTestChannel();

  await advanceUntilSettled(sendCommand(SET_VOLUME));

  expect(getWrittenText()).toBe(SET_VOLUME_FRAME.repeat(3));
});

test.each([
  ['set', 3, 3000],
  ['fw_begin', 3, 60_000],
  ['fw_end', 1, 20_000],
])(
  'an unanswered %s fails after %d attempts and %d ms',
  async (op, attemptCount, expectedDurationMs) => {
    const startedAtMs = Date.now();

    const error = await advanceUntilSettled(createTestChannel().sendCommand({ op, key: 'module' }));

    expect(error.message).toBe(`Command ${op} module timed out after ${attemptCount} attempts`);
    expect(Date.now() - startedAtMs).toBe(expectedDurationMs);
  },
);

test('the timeout starts when the last fragment has been written', async () => {
  const { sendCommand, getWrittenText } = createTestChannel({ writeDurationMs: 500 });

  sendCommand(SET_VOLUME);
  await advanceTime(2499);

  expect(getWrittenText()).toBe(SET_VOLUME_FRAME);
});

test('a rejected command is not retried', async () => {
  const { sendCommand, receiveReply, getWrittenText } = createTestChannel();
  sendCommand(SET_VOLUME);
  await advanceTime(0);

  receiveReply({ seq: 1, ok: false, error: 'invalid_value' });
  await advanceTime(5000);

  expect(getWrittenText()).toBe(SET_VOLUME_FRAME);
});

test('a command that is cancelled while queued is never written', async () => {
  const { sendCommand, getWrittenText } = createTestChannel();
  const controller = new AbortController();
  sendCommand(SET_VOLUME, controller.signal);

  controller.abort();
  await advanceTime(5000);

  expect(getWrittenText()).toBe('');
});

test('a command that is cancelled between fragments is completed and not retried', async () => {
  const { sendCommand, getWrittenText } = createTestChannel({ writeDurationMs: 10 });
  const controller = new AbortController();
  sendCommand(SET_VOLUME, controller.signal);
  await advanceTime(5);

  controller.abort();
  await advanceTime(5000);

  expect(getWrittenText()).toBe(SET_VOLUME_FRAME);
});

test('closing the channel rejects a pending command', async () => {
  const { sendCommand, closeChannel } = createTestChannel();
  const result = sendCommand(SET_VOLUME);

  closeChannel();

  expect(await result).toMatchObject({ code: 'disconnected' });
});

test('seq wraps from 65535 to 1', async () => {
  const { sendCommand, receiveReply, getWrittenText } = createTestChannel();
  for (let seq = 1; seq <= 65535; seq += 1) {
    sendCommand(SET_VOLUME);
    receiveReply({ seq, ok: true });
  }

  sendCommand(SET_VOLUME);
  await advanceTime(0);

  expect(getWrittenText()).toBe(SET_VOLUME_FRAME);
});
