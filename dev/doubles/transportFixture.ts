import { Platform } from 'react-native';

import { GATT_PROFILE } from '@/link/protocol';
import { createNativeBleTransport } from '@/platform/bluetooth/nativeBleTransport';
import type { ConnectOptions } from '@/services/bleTransport';

import { createBleManagerDouble } from './bleManagerDouble';
import type { Peripheral } from './bleSystem';

interface FixtureOptions {
  tabletModel?: string;
  /** Replaces the default peripheral, which appends every write to `writtenFragments`. */
  acceptConnection?: Peripheral['acceptConnection'];
}

/** The production transport on a `BleManager` double of the current Jest preset's platform. */
export function createTransportFixture({ tabletModel, acceptConnection }: FixtureOptions = {}) {
  const writtenFragments: number[][] = [];
  const recordingConnection = {
    receiveBytes: (bytes: Uint8Array) => writtenFragments.push([...bytes]),
    close() {},
  };
  const double = createBleManagerDouble(Platform.OS === 'android' ? 'android' : 'ios', {
    profile: GATT_PROFILE,
    acceptConnection: acceptConnection ?? (() => recordingConnection),
  });
  const transport = createNativeBleTransport({
    createClient: () => double.client,
    tabletModel: tabletModel ?? null,
  });

  function connectDevice(overrides: Partial<ConnectOptions> = {}) {
    return transport.connectDevice({
      deviceId: 'module-1',
      profile: GATT_PROFILE,
      shouldRefreshServices: false,
      signal: new AbortController().signal,
      onFragment() {},
      onDisconnect() {},
      ...overrides,
    });
  }

  return { ...double, transport, writtenFragments, connectDevice };
}
