import { Platform } from 'react-native';
import { BleErrorCode, ConnectionPriority, State } from 'react-native-ble-plx';

import { GATT_PROFILE } from '@/link/protocol';
import { runUntilSettled } from '@dev/doubles/runUntilSettled';
import { createTransportFixture } from '@dev/doubles/transportFixture';

const GATT_133_ERROR_CODE = BleErrorCode.DeviceDisconnected;

let fixture;

function connectDevice(overrides) {
  return runUntilSettled(fixture.connectDevice(overrides));
}

function countCalls(callName) {
  return fixture.system.calls.filter((call) => call === callName).length;
}

beforeEach(() => {
  fixture = createTransportFixture();
});

describe('connect', () => {
  test('connects by id without a scan', async () => {
    await connectDevice();

    expect(fixture.link.getState()).toBe('connected');
    expect(countCalls('startScan')).toBe(0);
  });

  test('times out when the device is out of range', async () => {
    fixture.system.isPeripheralInRange = false;

    await expect(connectDevice()).rejects.toThrow('Step connect timed out after 10000 ms');
  });

  test('a timeout cancels the native attempt', async () => {
    fixture.system.isPeripheralInRange = false;

    await Promise.allSettled([connectDevice()]);

    expect(fixture.link.getState()).toBe('disconnected');
  });

  test.each([
    GATT_133_ERROR_CODE,
    BleErrorCode.DeviceConnectionFailed,
    BleErrorCode.DeviceAlreadyConnected,
    BleErrorCode.OperationCancelled,
  ])('succeeds after two failures with code %i', async (errorCode) => {
    fixture.system.errorCodes.connect = [errorCode, errorCode];

    await connectDevice();

    expect(fixture.link.getState()).toBe('connected');
  });

  test('rejects after the third GATT 133 failure', async () => {
    fixture.system.errorCodes.connect = Array(3).fill(GATT_133_ERROR_CODE);

    await expect(connectDevice()).rejects.toMatchObject({ errorCode: 201 });
  });

  test.each([
    [490, 1],
    [510, 2],
  ])('%i ms after GATT 133 the attempt count is %i', async (elapsedMs, expectedCount) => {
    fixture.system.errorCodes.connect = [GATT_133_ERROR_CODE];

    fixture.connectDevice();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(countCalls('connect')).toBe(expectedCount);
  });

  test('does not retry while Bluetooth is off', async () => {
    fixture.setAdapterState(State.PoweredOff);

    await Promise.allSettled([connectDevice()]);

    expect(countCalls('connect')).toBe(1);
  });
});

describe('services', () => {
  test.each([
    [false, {}],
    [true, { refreshGatt: 'OnConnected' }],
  ])('shouldRefreshServices %s passes %j', async (shouldRefreshServices, expectedOptions) => {
    const connectToDevice = jest.spyOn(fixture.client, 'connectToDevice');

    await connectDevice({ shouldRefreshServices });

    expect(connectToDevice).toHaveBeenCalledWith('module-1', expectedOptions);
  });

  test('discovery times out', async () => {
    fixture.system.hangingCalls.add('discoverServices');

    await expect(connectDevice()).rejects.toThrow('Step discoverServices timed out after 10000 ms');
  });

  test('a failed discovery disconnects the device', async () => {
    fixture.system.errorCodes.discoverServices = [BleErrorCode.ServicesDiscoveryFailed];

    await Promise.allSettled([connectDevice()]);

    expect(fixture.link.getState()).toBe('disconnected');
  });

  test.each([
    ['serviceUuid', 'BleError 302'],
    ['writeCharacteristicUuid', 'Device module-1 has no characteristic missing-uuid'],
    ['notifyCharacteristicUuid', 'Device module-1 has no characteristic missing-uuid'],
  ])('rejects a device without the %s', async (field, expectedMessage) => {
    const profile = { ...GATT_PROFILE, [field]: 'missing-uuid' };

    await expect(connectDevice({ profile })).rejects.toThrow(expectedMessage);
  });
});

describe('MTU', () => {
  test('is the value negotiated after discovery', async () => {
    const { mtu } = await connectDevice();

    expect(mtu).toBe(Platform.select({ ios: 185, android: 247 }));
  });

  test('is 247 when the system negotiates 517', async () => {
    fixture.system.negotiatedMtu = 517;

    expect((await connectDevice()).mtu).toBe(247);
  });

  test('is 23 when the request fails', async () => {
    fixture.system.errorCodes.requestMtu = [BleErrorCode.DeviceMTUChangeFailed];

    expect((await connectDevice()).mtu).toBe(23);
  });

  test('is 23 when the request times out', async () => {
    fixture.system.hangingCalls.add('requestMtu');

    expect((await connectDevice()).mtu).toBe(23);
  });

  test.each(['SM-X200', 'SM-X205'])('is not requested on the %s', async (tabletModel) => {
    fixture = createTransportFixture({ tabletModel });

    const { mtu } = await connectDevice();

    expect(mtu).toBe(23);
    expect(countCalls('requestMtu')).toBe(0);
  });

  test('a disconnect during the request fails the attempt', async () => {
    fixture.system.hangingCalls.add('requestMtu');
    setTimeout(fixture.link.dropLink, 1_000);

    await expect(connectDevice()).rejects.toMatchObject({ errorCode: 205 });
  });
});

describe('connection priority', () => {
  test('is raised only on Android', async () => {
    const requestPriority = jest.spyOn(fixture.client, 'requestConnectionPriorityForDevice');

    await connectDevice();

    expect(requestPriority.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['module-1', ConnectionPriority.High]] }),
    );
  });

  test('a failed request does not fail the attempt', async () => {
    fixture.system.errorCodes.requestPriority = [BleErrorCode.OperationStartFailed];

    await connectDevice();

    expect(fixture.link.getState()).toBe('connected');
  });
});
