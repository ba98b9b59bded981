import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { BleManager } from 'react-native-ble-plx';

import { createTransportFixture } from '@dev/doubles/transportFixture';

import { createNativeServices } from './nativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hideAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  BleManager.mockImplementation(() => createTransportFixture().client);
});

test('creating the services constructs no BleManager', () => {
  createNativeServices();

  expect(BleManager).not.toHaveBeenCalled();
});

test('transport calls share one BleManager', () => {
  const { bluetooth } = createNativeServices();

  bluetooth.watchAdapterState(jest.fn());
  bluetooth.startScan('service-uuid', { onAdvertisement: jest.fn(), onFailure: jest.fn() });

  expect(BleManager).toHaveBeenCalledTimes(1);
});

test('creating the services keeps the splash screen visible', () => {
  createNativeServices();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hideSplashScreen hides the splash screen', () => {
  createNativeServices().device.hideSplashScreen();

  expect(hideAsync).toHaveBeenCalledTimes(1);
});

test('storage returns a stored value', async () => {
  const { storage } = createNativeServices();

  await storage.setItem('key', 'value');

  expect(await storage.multiGet(['key'])).toEqual([['key', 'value']]);
});
