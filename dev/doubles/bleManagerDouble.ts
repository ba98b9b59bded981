import { BleErrorCode, State } from 'react-native-ble-plx';

import type { BleClient } from '@/platform/bluetooth/bleClient';

import { createBleGattDouble } from './bleGattDouble';
import { createBleLinkDouble } from './bleLinkDouble';
import { createBleScanDouble } from './bleScanDouble';
import { addListener, callNative, createBleSystem, type Peripheral } from './bleSystem';

/**
 * A test double of react-native-ble-plx 3.5.1's `BleManager` with one peripheral. Its behavior on
 * each platform is derived from the library's source, not from measurements on a device.
 */
export function createBleManagerDouble(platform: 'ios' | 'android', peripheral: Peripheral) {
  const system = createBleSystem(platform === 'android');
  const scan = createBleScanDouble(system);
  const gatt = createBleGattDouble(system, peripheral);
  const link = createBleLinkDouble(system, gatt);
  const stateListeners = new Set<(state: State) => void>();

  function setAdapterState(state: State): void {
    system.adapterState = state;
    if (state !== State.PoweredOn) {
      scan.failScans(BleErrorCode.BluetoothPoweredOff);
      link.dropLink();
    }
    for (const listener of stateListeners) listener(state);
  }

  const client: BleClient = {
    ...scan.methods,
    ...link.methods,
    ...gatt.methods,
    onStateChange: (listener) => addListener(stateListeners, listener),
    async state() {
      const { adapterState } = system;
      await callNative(system, 'state');
      return adapterState;
    },
  };

  return { client, system, scan, link, gatt, setAdapterState };
}
