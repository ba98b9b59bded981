import { Platform } from 'react-native';

import type { BleTransport } from '@/services/bleTransport';

import { watchAdapterState } from './adapterState';
import type { BleClient } from './bleClient';
import { createConnector } from './connector';
import { createAndroidPermissions, createIosPermissions } from './permissions';
import { createScanner } from './scanner';

interface Dependencies {
  /** Called once, on first use: constructing a `BleManager` shows the iOS permission prompt. */
  createClient: () => BleClient;
  tabletModel: string | null;
}

export function createNativeBleTransport({
  createClient,
  tabletModel,
}: Dependencies): BleTransport {
  let client: BleClient | undefined;

  function getClient(): BleClient {
    client ??= createClient();
    return client;
  }

  const permissions =
    Platform.OS === 'android'
      ? createAndroidPermissions(Platform.Version)
      : createIosPermissions(getClient);

  return {
    ...permissions,
    ...createScanner(getClient),
    ...createConnector(getClient, tabletModel),
    watchAdapterState: (listener) => watchAdapterState(getClient(), listener),
  };
}
