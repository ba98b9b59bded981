import type { DeviceService, SystemSettingsPage } from '@/services/services';

import type { ConditionStore } from './conditions';
import appConfig from '../../app.json';

export interface FakeDevice extends DeviceService {
  /** The effects that the app has requested. */
  effects: {
    isKeptAwake: boolean;
    isSplashScreenVisible: boolean;
    hapticTickCount: number;
    openedSettingsPages: SystemSettingsPage[];
  };
}

export function createFakeDevice(conditions: ConditionStore): FakeDevice {
  const effects: FakeDevice['effects'] = {
    isKeptAwake: false,
    isSplashScreenVisible: true,
    hapticTickCount: 0,
    openedSettingsPages: [],
  };

  return {
    effects,
    get appVersion() {
      if (conditions.getState().failsAppVersion) throw new Error('failsAppVersion is set');
      return appConfig.expo.version;
    },
    get isPhone() {
      return conditions.getState().isPhone;
    },
    getBatteryLevel: () => Promise.resolve(conditions.getState().batteryLevel),
    setKeepAwake(isEnabled) {
      effects.isKeptAwake = isEnabled;
    },
    playHapticTick() {
      effects.hapticTickCount += 1;
    },
    openSystemSettings(page) {
      effects.openedSettingsPages.push(page);
    },
    watchForeground: (listener) =>
      conditions.subscribe(({ isForeground }, previous) => {
        if (isForeground !== previous.isForeground) listener(isForeground);
      }),
    hideSplashScreen() {
      effects.isSplashScreenVisible = false;
    },
  };
}
