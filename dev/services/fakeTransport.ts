import type { BleTransport, ConnectOptions, ScanListeners } from '@/services/bleTransport';
import { waitForDelay } from '@/session/timing/waitForDelay';

import type { ConditionStore } from './conditions';
import type { FakeModule } from '../module/fakeModule';
import { createSimulatedConnection } from '../module/simulatedConnection';

const ADVERTISING_INTERVAL_MS = 400;
export const CONNECT_DURATION_MS = 600;

export function createFakeTransport(
  modules: FakeModule[],
  conditions: ConditionStore,
): BleTransport {
  function isRadioAvailable() {
    const { adapterState, isOutOfRange } = conditions.getState();
    return adapterState === 'on' && !isOutOfRange;
  }

  function listReachableModules() {
    return isRadioAvailable() ? modules.filter((fakeModule) => fakeModule.isAdvertising()) : [];
  }

  function startScan(_serviceUuid: string, { onAdvertisement, onFailure }: ScanListeners) {
    const timer = setInterval(() => {
      const { isLocationOff, failsScan } = conditions.getState();
      if (isLocationOff || failsScan) {
        clearInterval(timer);
        onFailure(isLocationOff ? 'locationOff' : 'scanFailed');
        return;
      }
      for (const { profile } of listReachableModules()) {
        onAdvertisement({ id: profile.id, name: profile.name, rssi: profile.rssi });
      }
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async function connectDevice(options: ConnectOptions) {
    const { deviceId, signal } = options;
    await waitForDelay(CONNECT_DURATION_MS, signal);
    const fakeModule = listReachableModules().find(({ profile }) => profile.id === deviceId);
    if (signal.aborted || !fakeModule || conditions.getState().failsConnect) {
      throw new Error(`Connection to device ${deviceId} failed`);
    }
    return createSimulatedConnection(fakeModule, options);
  }

  conditions.subscribe(() => {
    if (!isRadioAvailable()) modules.forEach((fakeModule) => fakeModule.dropLink());
  });

  return {
    requestPermission: () => Promise.resolve(conditions.getState().permission),
    hasPermission: () => Promise.resolve(conditions.getState().permission === 'granted'),
    watchAdapterState(listener) {
      const timer = setTimeout(() => listener(conditions.getState().adapterState), 0);
      const unsubscribe = conditions.subscribe(({ adapterState }, previous) => {
        if (adapterState !== previous.adapterState) listener(adapterState);
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    startScan,
    connectDevice,
  };
}
