import { PermissionsAndroid } from 'react-native';
import { State } from 'react-native-ble-plx';

import { runUntilSettled } from '@dev/doubles/runUntilSettled';
import { createTransportFixture } from '@dev/doubles/transportFixture';

import { createAndroidPermissions, createIosPermissions } from './permissions';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

describe('Android', () => {
  test.each([
    [30, [FINE_LOCATION]],
    [31, [SCAN, CONNECT]],
  ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
    const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    await createAndroidPermissions(apiLevel).requestPermission();

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'denied'],
    ['denied', 'never_ask_again', 'blocked'],
  ])('the results %s and %s mean %s', async (scanResult, connectResult, expectedStatus) => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [SCAN]: scanResult, [CONNECT]: connectResult });

    expect(await createAndroidPermissions(34).requestPermission()).toBe(expectedStatus);
  });

  test('a rejected request means denied', async () => {
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockRejectedValue(new Error('No activity'));

    expect(await createAndroidPermissions(34).requestPermission()).toBe('denied');
  });

  test.each([
    [[SCAN, CONNECT], true],
    [[SCAN], false],
  ])('hasPermission with %j granted is %s', async (grantedPermissions, expectedResult) => {
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async (permission) => grantedPermissions.includes(permission));

    expect(await createAndroidPermissions(34).hasPermission()).toBe(expectedResult);
  });
});

describe('iOS', () => {
  test.each([
    [State.PoweredOn, 'granted'],
    [State.PoweredOff, 'granted'],
    [State.Unauthorized, 'blocked'],
  ])('the state %s after the prompt means %s', async (state, expectedStatus) => {
    const { client, system, setAdapterState } = createTransportFixture();
    system.adapterState = State.Unknown;
    const request = createIosPermissions(() => client).requestPermission();
    await jest.advanceTimersByTimeAsync(60_000);

    setAdapterState(state);

    expect(await request).toBe(expectedStatus);
  });

  test.each([
    [State.PoweredOn, true],
    [State.Unauthorized, false],
  ])('hasPermission in the state %s is %s', async (state, expectedResult) => {
    const { client, system } = createTransportFixture();
    const permissions = createIosPermissions(() => client);
    system.adapterState = state;
    await runUntilSettled(permissions.requestPermission());

    expect(await runUntilSettled(permissions.hasPermission())).toBe(expectedResult);
  });

  test('hasPermission does not construct the client, which would prompt', async () => {
    const getClient = jest.fn();

    await createIosPermissions(getClient).hasPermission();

    expect(getClient).not.toHaveBeenCalled();
  });
});
