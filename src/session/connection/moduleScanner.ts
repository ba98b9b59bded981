import type { ModuleDevice } from '@/domain/moduleDevice';
import type { ModuleLink } from '@/link/moduleLink';
import type { AdapterState, PermissionStatus, Unsubscribe } from '@/services/bleTransport';
import type { Services } from '@/services/services';

import { discoverModules, type DiscoveryResult } from './moduleDiscovery';

type UnavailableStatus =
  'starting' | 'bluetoothOff' | 'unsupported' | 'permissionDenied' | 'permissionBlocked';

export type ScanStatus = UnavailableStatus | DiscoveryResult['status'];

export interface ScanResult {
  status: ScanStatus;
  modules: ModuleDevice[];
}

function getUnavailableStatus(
  permission: PermissionStatus | null,
  adapterState: AdapterState,
): UnavailableStatus | null {
  if (adapterState === 'unsupported') return 'unsupported';
  if (adapterState === 'unauthorized' || permission === 'blocked') return 'permissionBlocked';
  if (permission === 'denied') return 'permissionDenied';
  if (permission === null || adapterState === 'unknown') return 'starting';
  return adapterState === 'off' ? 'bluetoothOff' : null;
}

/** Requests permission, then scans whenever the app is in the foreground and Bluetooth is usable. */
export function startModuleScanner(
  link: ModuleLink,
  { bluetooth, device }: Services,
  onResult: (result: ScanResult) => void,
): Unsubscribe {
  let permission: PermissionStatus | null = null;
  let adapterState: AdapterState = 'unknown';
  let isForeground = true;
  let isStopped = false;
  let stopDiscovery: Unsubscribe | undefined;

  function restartDiscovery() {
    stopDiscovery?.();
    stopDiscovery = undefined;
    if (isStopped || !isForeground) return;
    const status = getUnavailableStatus(permission, adapterState);
    if (status) onResult({ status, modules: [] });
    else stopDiscovery = discoverModules(link, onResult);
  }

  async function requestPermission() {
    permission = await bluetooth.requestPermission();
    restartDiscovery();
  }

  // Android's permission prompt backgrounds the app, so prompting on each return would loop.
  async function recheckPermission() {
    if (await bluetooth.hasPermission()) permission = 'granted';
    restartDiscovery();
  }

  const stopWatchingAdapter = bluetooth.watchAdapterState((state) => {
    adapterState = state;
    restartDiscovery();
  });
  const stopWatchingForeground = device.watchForeground((isNowForeground) => {
    isForeground = isNowForeground;
    void recheckPermission();
  });
  void requestPermission();

  return () => {
    isStopped = true;
    stopWatchingAdapter();
    stopWatchingForeground();
    stopDiscovery?.();
  };
}
