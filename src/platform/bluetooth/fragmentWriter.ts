import { fromByteArray } from 'base64-js';
import pTimeout from 'p-timeout';

import type { BleConnection, GattProfile } from '@/services/bleTransport';

import { ignoreRejection } from '../ignoreRejection';
import type { BleClient } from './bleClient';

const WRITE_TIMEOUT_MS = 2_000;

export function createFragmentWriter(
  client: BleClient,
  deviceId: string,
  profile: GattProfile,
): BleConnection['writeFragment'] {
  let writeCount = 0;

  return async (fragment) => {
    writeCount += 1;
    const transactionId = `write-${writeCount}`;
    const pendingWrite = client.writeCharacteristicWithoutResponseForDevice(
      deviceId,
      profile.serviceUuid,
      profile.writeCharacteristicUuid,
      fromByteArray(fragment),
      transactionId,
    );
    try {
      await pTimeout(pendingWrite, {
        milliseconds: WRITE_TIMEOUT_MS,
        message: `Write to device ${deviceId} timed out after ${WRITE_TIMEOUT_MS} ms`,
      });
    } catch (error) {
      // A write that timed out is still queued natively, and would deliver a stale fragment.
      ignoreRejection(client.cancelTransaction(transactionId));
      throw error;
    }
  };
}
