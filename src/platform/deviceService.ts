import { nativeApplicationVersion } from 'expo-application';
import { getBatteryLevelAsync } from 'expo-battery';
import { DeviceType, deviceType } from 'expo-device';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { hideAsync } from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';

import type { Unsubscribe } from '@/services/bleTransport';
import type { DeviceService, SystemSettingsPage } from '@/services/services';

import { ignoreRejection } from './ignoreRejection';

const KEEP_AWAKE_TAG = 'faceplate';

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

async function getBatteryLevel(): Promise<number | null> {
  try {
    const level = await getBatteryLevelAsync();
    // expo-battery reports an unknown level as -1.
    return level < 0 ? null : level;
  } catch {
    return null;
  }
}

function setKeepAwake(isEnabled: boolean): void {
  ignoreRejection(
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  );
}

function playHapticTick(): void {
  // On Android, selectionAsync requires the VIBRATE permission, which the app does not declare.
  ignoreRejection(
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync(),
  );
}

function openSystemSettings(page: SystemSettingsPage): void {
  // iOS has no public URL for the Bluetooth page, so every page opens the app's settings.
  ignoreRejection(
    Platform.OS === 'android' && page !== 'app'
      ? sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : openSettings(),
  );
}

/** The iOS state `inactive` counts as foreground: the app is visible behind a system overlay. */
function watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

export function createDeviceService(): DeviceService {
  return {
    appVersion: nativeApplicationVersion ?? 'Unknown',
    isPhone: deviceType === DeviceType.PHONE,
    getBatteryLevel,
    setKeepAwake,
    playHapticTick,
    openSystemSettings,
    watchForeground,
    hideSplashScreen: () => ignoreRejection(hideAsync()),
  };
}
