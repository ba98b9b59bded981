import { BleErrorCode, State } from 'react-native-ble-plx';

import { runUntilSettled } from '@dev/doubles/runUntilSettled';
import { createTransportFixture } from '@dev/doubles/transportFixture';

let fixture;
let connection;
let receivedFragments;
let onDisconnect;

function writeFragment(bytes) {
  return runUntilSettled(connection.writeFragment(bytes));
}

beforeEach(async () => {
  fixture = createTransportFixture();
  receivedFragments = [];
  onDisconnect = jest.fn();
  const onFragment = (fragment) => receivedFragments.push([...fragment]);
  connection = await runUntilSettled(fixture.connectDevice({ onFragment, onDisconnect }));
});

describe('writes', () => {
  test('deliver only the bytes of a subarray', async () => {
    await writeFragment(Uint8Array.of(1, 0, 128, 255, 2).subarray(1, 4));

    expect(fixture.writtenFragments).toEqual([[0, 128, 255]]);
  });

  test('reject when the system reports an error', async () => {
    fixture.system.errorCodes.write = [BleErrorCode.CharacteristicWriteFailed];

    await expect(writeFragment(Uint8Array.of(1))).rejects.toMatchObject({ errorCode: 401 });
  });

  test('time out when the system never accepts the fragment', async () => {
    fixture.system.isWriteBufferFull = true;

    await expect(writeFragment(Uint8Array.of(1))).rejects.toThrow(
      'Write to device module-1 timed out after 2000 ms',
    );
  });

  test('are not delivered after their timeout', async () => {
    fixture.system.isWriteBufferFull = true;
    setTimeout(() => (fixture.system.isWriteBufferFull = false), 3_000);

    await Promise.allSettled([writeFragment(Uint8Array.of(1))]);

    expect(fixture.writtenFragments).toEqual([]);
  });

  test('reject after close', async () => {
    connection.close();

    await expect(writeFragment(Uint8Array.of(1))).rejects.toThrow(
      'Connection to device module-1 is closed',
    );
  });
});

describe('notifications', () => {
  test('are delivered as bytes', () => {
    fixture.gatt.emitNotifications(Uint8Array.of(0, 128, 255));

    expect(receivedFragments).toEqual([[0, 128, 255]]);
  });

  test('are not delivered after close', () => {
    connection.close();

    fixture.gatt.emitNotifications(Uint8Array.of(1));

    expect(receivedFragments).toEqual([]);
  });

  test('a monitor error disconnects the device', async () => {
    fixture.gatt.failMonitors(BleErrorCode.CharacteristicNotifyChangeFailed);
    await jest.runAllTimersAsync();

    expect(fixture.link.getState()).toBe('disconnected');
  });
});

describe('onDisconnect', () => {
  test.each([
    ['the link drops', () => fixture.link.dropLink()],
    ['Bluetooth is switched off', () => fixture.setAdapterState(State.PoweredOff)],
    ['only the monitor fails', () => fixture.gatt.failMonitors(BleErrorCode.DeviceDisconnected)],
  ])('is called once when %s', async (_cause, injectFault) => {
    injectFault();
    await jest.runAllTimersAsync();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('is called when only the disconnect event arrives', async () => {
    fixture.gatt.monitors.clear();

    fixture.link.dropLink();
    await jest.runAllTimersAsync();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('is not called for a late event of an earlier connection', async () => {
    fixture.link.emitDisconnectEvent();
    await jest.runAllTimersAsync();

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('is not called after close', async () => {
    await runUntilSettled(connection.close());

    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

describe('teardown', () => {
  test('close disconnects the device', async () => {
    await runUntilSettled(connection.close());

    expect(fixture.link.getState()).toBe('disconnected');
  });

  test('close is idempotent', async () => {
    await runUntilSettled(Promise.all([connection.close(), connection.close()]));

    expect(fixture.system.calls.filter((call) => call === 'cancelConnection')).toHaveLength(1);
  });

  test('close resolves when the cancellation rejects', async () => {
    fixture.system.errorCodes.cancelConnection = [BleErrorCode.DeviceNotConnected];

    await expect(runUntilSettled(connection.close())).resolves.toBeUndefined();
  });

  test('close resolves when the cancellation never settles', async () => {
    fixture.system.hangingCalls.add('cancelConnection');

    await expect(runUntilSettled(connection.close())).resolves.toBeUndefined();
  });

  test.each([
    ['close', () => connection.close()],
    ['a dropped link', () => fixture.link.dropLink()],
  ])('%s leaves no subscription or timer', async (_cause, endConnection) => {
    endConnection();
    await jest.advanceTimersByTimeAsync(100);

    expect(fixture.gatt.monitors.size).toBe(0);
    expect(fixture.link.disconnectListeners.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
