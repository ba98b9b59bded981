import { PermissionsAndroid } from 'react-native';

import type { BleTransport } from '@/services/bleTransport';

import { readAdapterState, waitForKnownAdapterState } from './adapterState';
import type { BleClient } from './bleClient';

type Permissions = Pick<BleTransport, 'requestPermission' | 'hasPermission'>;

const ANDROID_12_API_LEVEL = 31;

export function createAndroidPermissions(apiLevel: number): Permissions {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];

  return {
    async requestPermission() {
      try {
        const resultsByPermission = await PermissionsAndroid.requestMultiple(permissions);
        const results = permissions.map((permission) => resultsByPermission[permission]);
        if (results.every((result) => result === RESULTS.GRANTED)) return 'granted';
        return results.includes(RESULTS.NEVER_ASK_AGAIN) ? 'blocked' : 'denied';
      } catch {
        // requestMultiple rejects while no activity is attached.
        return 'denied';
      }
    },

    async hasPermission() {
      const checks = permissions.map((permission) => PermissionsAndroid.check(permission));
      return (await Promise.all(checks)).every(Boolean);
    },
  };
}

/** iOS prompts when the client is constructed, and reports the answer as the adapter state. */
export function createIosPermissions(getClient: () => BleClient): Permissions {
  let wasRequested = false;

  return {
    async requestPermission() {
      wasRequested = true;
      const state = await waitForKnownAdapterState(getClient());
      return state === 'unauthorized' ? 'blocked' : 'granted';
    },

    async hasPermission() {
      return wasRequested && (await readAdapterState(getClient())) !== 'unauthorized';
    },
  };
}
