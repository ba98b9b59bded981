import { BleErrorCode } from 'react-native-ble-plx';

import { runUntilSettled } from '@dev/doubles/runUntilSettled';
import { createTransportFixture } from '@dev/doubles/transportFixture';

let fixture;

function createSignalAbortedAfter(delayMs) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), delayMs);
  return controller.signal;
}

beforeEach(() => {
  fixture = createTransportFixture();
});

describe('abort', () => {
  test('an aborted signal rejects without a native call', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(fixture.connectDevice({ signal: controller.signal })).rejects.toThrow('aborted');
    expect(fixture.system.calls).toEqual([]);
  });

  test.each([0, 1, 2, 25, 52, 53])('after %i ms leaves no connection', async (delayMs) => {
    const attempt = fixture.connectDevice({ signal: createSignalAbortedAfter(delayMs) });

    await expect(runUntilSettled(attempt)).rejects.toThrow('aborted');
    expect(fixture.link.getState()).toBe('disconnected');
  });

  test.each(['discoverServices', 'requestMtu'])('during %s leaves no connection', async (call) => {
    fixture.system.hangingCalls.add(call);

    const attempt = fixture.connectDevice({ signal: createSignalAbortedAfter(1_000) });

    await expect(runUntilSettled(attempt)).rejects.toThrow('aborted');
    expect(fixture.link.getState()).toBe('disconnected');
  });

  test('during the retry delay prevents the retry', async () => {
    fixture.system.errorCodes.connect = [BleErrorCode.DeviceDisconnected];

    const attempt = fixture.connectDevice({ signal: createSignalAbortedAfter(250) });

    await expect(runUntilSettled(attempt)).rejects.toThrow('aborted');
    expect(fixture.system.calls.filter((call) => call === 'connect')).toHaveLength(1);
  });

  test('has no effect on an established connection', async () => {
    await runUntilSettled(fixture.connectDevice({ signal: createSignalAbortedAfter(5_000) }));

    expect(fixture.link.getState()).toBe('connected');
  });
});

describe('consecutive connections', () => {
  test('the cleanup of an aborted attempt does not cancel the next attempt', async () => {
    const controller = new AbortController();
    const abortedAttempt = fixture.connectDevice({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(25);

    controller.abort();
    await runUntilSettled(Promise.allSettled([abortedAttempt, fixture.connectDevice()]));

    expect(fixture.link.getState()).toBe('connected');
  });

  test('a second attempt waits for the first', async () => {
    fixture.connectDevice();
    fixture.connectDevice();
    await jest.advanceTimersByTimeAsync(25);

    expect(fixture.system.calls.filter((call) => call === 'connect')).toHaveLength(1);
  });

  test('a connection opened right after close delivers writes', async () => {
    const closedConnection = await runUntilSettled(fixture.connectDevice());

    closedConnection.close();
    const connection = await runUntilSettled(fixture.connectDevice());
    await runUntilSettled(connection.writeFragment(Uint8Array.of(7)));

    expect(fixture.writtenFragments).toEqual([[7]]);
  });

  test('a new attempt disconnects the open connection', async () => {
    const onDisconnect = jest.fn();
    await runUntilSettled(fixture.connectDevice({ onDisconnect }));

    await runUntilSettled(fixture.connectDevice());

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('the teardown of a replaced connection leaves the new connection open', async () => {
    const replacedConnection = await runUntilSettled(fixture.connectDevice());
    await runUntilSettled(fixture.connectDevice());

    await runUntilSettled(replacedConnection.close());

    expect(fixture.link.getState()).toBe('connected');
  });

  test('closing a dropped connection leaves the new connection open', async () => {
    const droppedConnection = await runUntilSettled(fixture.connectDevice());
    fixture.link.dropLink();
    await runUntilSettled(fixture.connectDevice());

    await runUntilSettled(droppedConnection.close());

    expect(fixture.link.getState()).toBe('connected');
  });
});
