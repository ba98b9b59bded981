import { BleErrorCode, type ScanOptions } from 'react-native-ble-plx';

import type { ScanListener, ScannedDevice } from '@/platform/bluetooth/bleClient';

import { type BleSystem, callNative, createBleError } from './bleSystem';

const ANDROID_MAX_START_COUNT = 5;
const ANDROID_START_WINDOW_MS = 30_000;

interface Scan {
  serviceUuids: string[];
  options: ScanOptions;
  listener: ScanListener;
  reportedIds: Set<string>;
}

export function createBleScanDouble(system: BleSystem) {
  const activeScans: Scan[] = [];
  const startTimesMs: number[] = [];

  function failScans(errorCode: BleErrorCode): void {
    for (const scan of [...activeScans]) scan.listener(createBleError(errorCode), null);
  }

  function enforceAndroidStartLimit(): void {
    const windowStartMs = Date.now() - ANDROID_START_WINDOW_MS;
    const recentStartCount = startTimesMs.filter((timeMs) => timeMs > windowStartMs).length;
    if (recentStartCount >= ANDROID_MAX_START_COUNT) failScans(BleErrorCode.ScanStartFailed);
    else startTimesMs.push(Date.now());
  }

  function emitAdvertisement(device: ScannedDevice): void {
    for (const { options, listener, reportedIds } of [...activeScans]) {
      const isDuplicateAllowed = system.isAndroid || options.allowDuplicates;
      if (isDuplicateAllowed || !reportedIds.has(device.id)) listener(null, device);
      reportedIds.add(device.id);
    }
  }

  const methods = {
    async startDeviceScan(serviceUuids: string[], options: ScanOptions, listener: ScanListener) {
      activeScans.push({ serviceUuids, options, listener, reportedIds: new Set() });
      await callNative(system, 'startScan');
      if (system.isAndroid) enforceAndroidStartLimit();
    },

    /** Like the library, stops only the latest scan. */
    stopDeviceScan() {
      activeScans.pop();
      return callNative(system, 'stopScan');
    },
  };

  return { methods, activeScans, emitAdvertisement, failScans };
}
