import { Platform } from 'react-native';
import { BleErrorCode, ScanMode, type ScanOptions } from 'react-native-ble-plx';

import type {
  Advertisement,
  BleTransport,
  ScanListeners,
  Unsubscribe,
} from '@/services/bleTransport';

import { ignoreRejection } from '../ignoreRejection';
import type { BleClient, ScannedDevice } from './bleClient';
import { createScanRateLimit } from './scanRateLimit';

// Without allowDuplicates, iOS reports each device once and never updates its RSSI.
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
const RSSI_UNAVAILABLE = 127;

/** These errors end a scan without a failure, because `watchAdapterState` reports their cause. */
const ADAPTER_STATE_ERROR_CODES = [
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.BluetoothResetting,
  BleErrorCode.BluetoothInUnknownState,
];

/** `name` is the system's cached name, so it applies only until a device advertises `localName`. */
function createAdvertisementParser(): (device: ScannedDevice) => Advertisement {
  const localNamesById = new Map<string, string>();

  return ({ id, name, localName, rssi }) => {
    if (localName) localNamesById.set(id, localName);
    return {
      id,
      name: localNamesById.get(id) ?? name,
      rssi: rssi === RSSI_UNAVAILABLE ? null : rssi,
    };
  };
}

export function createScanner(getClient: () => BleClient): Pick<BleTransport, 'startScan'> {
  const rateLimit = createScanRateLimit();
  let stopLatestScan: Unsubscribe | undefined;

  function startScan(serviceUuid: string, listeners: ScanListeners): Unsubscribe {
    // A second startDeviceScan call leaks the first scan and its listener.
    stopLatestScan?.();

    const client = getClient();
    const parseAdvertisement = createAdvertisementParser();
    let startTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    function stopScan(): void {
      if (isStopped) return;
      isStopped = true;
      clearTimeout(startTimer);
      ignoreRejection(client.stopDeviceScan());
    }

    function handleError(errorCode: BleErrorCode): void {
      if (isStopped) return;
      stopScan();
      if (ADAPTER_STATE_ERROR_CODES.includes(errorCode)) return;
      const isLocationOff = errorCode === BleErrorCode.LocationServicesDisabled;
      listeners.onFailure(isLocationOff ? 'locationOff' : 'scanFailed');
    }

    function startNativeScan(): void {
      rateLimit.recordStart();
      client
        .startDeviceScan([serviceUuid], SCAN_OPTIONS, (error, device) => {
          if (error) handleError(error.errorCode);
          else if (device) listeners.onAdvertisement(parseAdvertisement(device));
        })
        .catch(() => handleError(BleErrorCode.ScanStartFailed));
    }

    const delayMs = Platform.OS === 'android' ? rateLimit.getDelayMs() : 0;
    if (delayMs > 0) startTimer = setTimeout(startNativeScan, delayMs);
    else startNativeScan();

    stopLatestScan = stopScan;
    return stopScan;
  }

  return { startScan };
}
