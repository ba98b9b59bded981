import pTimeout from 'p-timeout';

import type { BleClient } from './bleClient';

const DISCONNECT_TIMEOUT_MS = 2_000;

async function cancelConnection(client: BleClient, deviceId: string): Promise<void> {
  // On Android, connectToDevice awaits isDeviceConnected before it starts the native attempt. The
  // same round trip here prevents the cancellation from arriving before that attempt exists.
  await client.isDeviceConnected(deviceId).catch(() => false);
  await client.cancelDeviceConnection(deviceId);
}

/** Ends the connection to `deviceId`, or a pending attempt. Never rejects. */
export async function disconnectDevice(client: BleClient, deviceId: string): Promise<void> {
  try {
    await pTimeout(cancelConnection(client, deviceId), { milliseconds: DISCONNECT_TIMEOUT_MS });
  } catch {
    // cancelDeviceConnection rejects when the device is not connected. On iOS it also rejects
    // after it has cancelled a pending attempt.
  }
}
