import { toByteArray } from 'base64-js';

import type { BleConnection, ConnectOptions } from '@/services/bleTransport';

import type { BleClient } from './bleClient';
import { disconnectDevice } from './disconnectDevice';
import { createFragmentWriter } from './fragmentWriter';

export interface NativeConnection extends BleConnection {
  /** Like `close`, but calls `onDisconnect` if the connection was still open. */
  terminateConnection: () => Promise<void>;
}

/** Subscribes to the notifications and the disconnection of a link that `setUpLink` prepared. */
export function openConnection(
  client: BleClient,
  options: ConnectOptions,
  mtu: number,
): NativeConnection {
  const { deviceId, profile, onFragment, onDisconnect } = options;
  const writeToDevice = createFragmentWriter(client, deviceId, profile);
  let isOpen = true;
  let pendingDisconnect = Promise.resolve();

  const monitorSubscription = client.monitorCharacteristicForDevice(
    deviceId,
    profile.serviceUuid,
    profile.notifyCharacteristicUuid,
    (error, characteristic) => {
      // Every monitor error ends the notifications, even if the link is still connected.
      if (error) void terminateConnection();
      else if (isOpen && characteristic?.value) onFragment(toByteArray(characteristic.value));
    },
  );
  const disconnectSubscription = client.onDeviceDisconnected(deviceId, () => {
    void confirmDisconnect();
  });

  /** The event identifies only the device, so it can belong to an earlier connection or attempt. */
  async function confirmDisconnect(): Promise<void> {
    const isConnected = await client.isDeviceConnected(deviceId).catch(() => false);
    if (!isConnected) await terminateConnection();
  }

  function closeConnection(): Promise<void> {
    if (isOpen) {
      isOpen = false;
      monitorSubscription.remove();
      disconnectSubscription.remove();
      pendingDisconnect = disconnectDevice(client, deviceId);
    }
    return pendingDisconnect;
  }

  function terminateConnection(): Promise<void> {
    if (isOpen) {
      void closeConnection();
      onDisconnect();
    }
    return pendingDisconnect;
  }

  async function writeFragment(fragment: Uint8Array): Promise<void> {
    // The library addresses writes by device, so this one would reach a newer connection.
    if (!isOpen) throw new Error(`Connection to device ${deviceId} is closed`);
    await writeToDevice(fragment);
  }

  return { mtu, writeFragment, close: closeConnection, terminateConnection };
}
