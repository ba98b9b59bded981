import { Platform } from 'react-native';
import {
  BleError,
  BleErrorCode,
  ConnectionPriority,
  type ConnectionOptions,
} from 'react-native-ble-plx';

import type { ConnectOptions } from '@/services/bleTransport';

import type { BleClient } from './bleClient';
import { runConnectStep } from './connectStep';
import { disconnectDevice } from './disconnectDevice';

const DEFAULT_MTU = 23;
const PREFERRED_MTU = 247;
const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;

/** The Galaxy Tab A8 (SM-X200, SM-X205) accepts a large MTU, then disconnects on long packets. */
const GALAXY_TAB_A8_MODEL_PREFIX = 'SM-X20';

const TRANSIENT_ERROR_CODES = [
  BleErrorCode.DeviceConnectionFailed,
  // Android's GATT status 133.
  BleErrorCode.DeviceDisconnected,
  // Any Android connect failure while the refreshGatt option is set.
  BleErrorCode.OperationCancelled,
  // Android has not finished closing the previous connection to this device.
  BleErrorCode.DeviceAlreadyConnected,
  BleErrorCode.DeviceNotConnected,
];

function isTransientError(error: unknown): boolean {
  return error instanceof BleError && TRANSIENT_ERROR_CODES.includes(error.errorCode);
}

async function connectWithRetries(client: BleClient, options: ConnectOptions): Promise<void> {
  const { deviceId, shouldRefreshServices, signal } = options;
  // The library's timeout option is unused, because Android reports its expiry as a cancellation.
  const nativeOptions: ConnectionOptions = shouldRefreshServices
    ? { refreshGatt: 'OnConnected' }
    : {};

  for (let retryCount = 0; ; retryCount += 1) {
    try {
      await runConnectStep('connect', signal, () =>
        client.connectToDevice(deviceId, nativeOptions),
      );
      return;
    } catch (error) {
      if (retryCount === MAX_RETRY_COUNT || !isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

async function negotiateMtu(client: BleClient, options: ConnectOptions): Promise<number> {
  try {
    const { mtu } = await runConnectStep('requestMtu', options.signal, () =>
      client.requestMTUForDevice(options.deviceId, PREFERRED_MTU),
    );
    // Android 14 negotiates 517 regardless of the request, and loses writes above 512 bytes.
    return Math.min(mtu, PREFERRED_MTU);
  } catch {
    return DEFAULT_MTU;
  }
}

async function requestHighPriority(client: BleClient, options: ConnectOptions): Promise<void> {
  try {
    await runConnectStep('requestPriority', options.signal, () =>
      client.requestConnectionPriorityForDevice(options.deviceId, ConnectionPriority.High),
    );
  } catch {
    // The link also works at the default connection interval.
  }
}

async function verifyProfile(client: BleClient, options: ConnectOptions): Promise<void> {
  const { deviceId, profile, signal } = options;
  const characteristics = await runConnectStep('readCharacteristics', signal, () =>
    client.characteristicsForDevice(deviceId, profile.serviceUuid),
  );
  for (const requiredUuid of [profile.writeCharacteristicUuid, profile.notifyCharacteristicUuid]) {
    if (!characteristics.some(({ uuid }) => uuid.toLowerCase() === requiredUuid.toLowerCase())) {
      throw new Error(`Device ${deviceId} has no characteristic ${requiredUuid}`);
    }
  }
}

/** Connects and prepares the link, and returns its MTU. A failure leaves the device disconnected. */
export async function setUpLink(
  client: BleClient,
  options: ConnectOptions,
  tabletModel: string | null,
): Promise<number> {
  try {
    await connectWithRetries(client, options);
    await runConnectStep('discoverServices', options.signal, () =>
      client.discoverAllServicesAndCharacteristicsForDevice(options.deviceId),
    );
    // iOS reports the negotiated MTU only after discovery.
    const mtu = tabletModel?.startsWith(GALAXY_TAB_A8_MODEL_PREFIX)
      ? DEFAULT_MTU
      : await negotiateMtu(client, options);
    if (Platform.OS === 'android') await requestHighPriority(client, options);
    // As the last step, this also rejects after an abort or a disconnect in an optional step.
    await verifyProfile(client, options);
    return mtu;
  } catch (error) {
    await disconnectDevice(client, options.deviceId);
    throw error;
  }
}
