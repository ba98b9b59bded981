import { getBatteryLevelAsync } from 'expo-battery';
import { DeviceType } from 'expo-device';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { AppState, Platform } from 'react-native';

import { createDeviceService } from './deviceService';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-battery');
jest.mock('expo-device', () => ({ ...jest.requireActual('expo-device') }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');

const NATIVE_ACTIONS = [
  activateKeepAwakeAsync,
  deactivateKeepAwake,
  openSettings,
  performAndroidHapticsAsync,
  selectionAsync,
  sendIntent,
];

beforeEach(() => {
  for (const action of NATIVE_ACTIONS) action.mockReset().mockResolvedValue(undefined);
});

test('appVersion is the native application version', () => {
  expect(createDeviceService().appVersion).toBe('1.2.3');
});

test.each([
  ['PHONE', true],
  ['TABLET', false],
  ['DESKTOP', false],
  ['UNKNOWN', false],
])('isPhone for the device type %s is %s', (typeName, expectedResult) => {
  jest.requireMock('expo-device').deviceType = DeviceType[typeName];

  expect(createDeviceService().isPhone).toBe(expectedResult);
});

test.each([
  [0, 0],
  [0.5, 0.5],
  [-1, null],
])('the native battery level %d is reported as %s', async (nativeLevel, expectedLevel) => {
  getBatteryLevelAsync.mockResolvedValue(nativeLevel);

  expect(await createDeviceService().getBatteryLevel()).toBe(expectedLevel);
});

test('a failed battery read is reported as null', async () => {
  getBatteryLevelAsync.mockRejectedValue(new Error('Unavailable'));

  expect(await createDeviceService().getBatteryLevel()).toBeNull();
});

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('setKeepAwake(%s) uses the tag of the app', (isEnabled, expectedAction) => {
  createDeviceService().setKeepAwake(isEnabled);

  expect(expectedAction).toHaveBeenCalledWith('faceplate');
});

test('a haptic tick uses the API that needs no permission', () => {
  createDeviceService().playHapticTick();

  const expectedAction = Platform.select({
    ios: selectionAsync,
    android: performAndroidHapticsAsync,
  });
  expect(expectedAction).toHaveBeenCalledTimes(1);
});

test.each([
  ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])('the %s page opens %s on Android and the app settings on iOS', (page, expectedIntent) => {
  createDeviceService().openSystemSettings(page);

  expect(sendIntent.mock.calls).toEqual(Platform.select({ ios: [], android: [[expectedIntent]] }));
  expect(openSettings).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('the app page opens the app settings', () => {
  createDeviceService().openSystemSettings('app');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['playHapticTick', undefined],
  ['setKeepAwake', true],
  ['setKeepAwake', false],
  ['openSystemSettings', 'bluetooth'],
])('%s(%s) handles a rejection of the native call', (method, argument) => {
  const rejection = Promise.reject(new Error('Unavailable'));
  const addRejectionHandler = jest.spyOn(rejection, 'catch');
  for (const action of NATIVE_ACTIONS) action.mockReturnValue(rejection);

  createDeviceService()[method](argument);

  expect(addRejectionHandler).toHaveBeenCalled();
});

test.each([
  [['background'], [false]],
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'inactive', 'active'],
    [false, true],
  ],
])('the app states %j are reported as the foreground changes %j', (states, expectedChanges) => {
  const changes = [];
  createDeviceService().watchForeground((isForeground) => changes.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of states) emitState(state);

  expect(changes).toEqual(expectedChanges);
});
