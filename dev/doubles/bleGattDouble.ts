import { fromByteArray, toByteArray } from 'base64-js';
import { BleErrorCode, type Subscription } from 'react-native-ble-plx';

import type { MonitorListener } from '@/platform/bluetooth/bleClient';

import {
  type BleSystem,
  callNative,
  createBleError,
  createCancelledError,
  type Peripheral,
  type PeripheralConnection,
  waitForDelay,
} from './bleSystem';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const WRITE_POLL_INTERVAL_MS = 15;

/** The state that the library discards on every disconnect. */
interface GattSession {
  connection: PeripheralConnection;
  isDiscovered: boolean;
  mtu: number;
}

export function createBleGattDouble(system: BleSystem, peripheral: Peripheral) {
  const { profile } = peripheral;
  const monitors = new Set<MonitorListener>();
  const queuedWriteIds = new Set<string>();
  let session: GattSession | null = null;

  function getSession(): GattSession {
    if (!session) throw createBleError(BleErrorCode.DeviceNotConnected);
    return session;
  }

  function assertServiceExists(serviceUuid: string): void {
    if (!getSession().isDiscovered || serviceUuid !== profile.serviceUuid) {
      throw createBleError(BleErrorCode.ServiceNotFound);
    }
  }

  function emitNotifications(bytes: Uint8Array): void {
    if (!session) return;
    const packetBytes = session.mtu - ATT_HEADER_BYTES;
    for (let offset = 0; offset < bytes.length; offset += packetBytes) {
      const value = fromByteArray(bytes.slice(offset, offset + packetBytes));
      for (const monitor of monitors) monitor(null, { value });
    }
  }

  function failMonitors(errorCode: BleErrorCode): void {
    for (const monitor of monitors) {
      monitors.delete(monitor);
      monitor(createBleError(errorCode), null);
      if (!system.isAndroid) monitor(createCancelledError(), null);
    }
  }

  async function cancelMonitor(monitor: MonitorListener): Promise<void> {
    await callNative(system, 'cancelTransaction');
    if (monitors.delete(monitor)) monitor(createCancelledError(), null);
  }

  function openSession(onDisconnect: () => void): void {
    const connection = peripheral.acceptConnection({ onBytes: emitNotifications, onDisconnect });
    session = { connection, isDiscovered: false, mtu: DEFAULT_MTU };
  }

  function closeSession(): void {
    session?.connection.close();
    session = null;
    queuedWriteIds.clear();
  }

  const methods = {
    async discoverAllServicesAndCharacteristicsForDevice() {
      await callNative(system, 'discoverServices');
      getSession().isDiscovered = true;
      if (!system.isAndroid) getSession().mtu = system.negotiatedMtu;
    },

    async characteristicsForDevice(_deviceId: string, serviceUuid: string) {
      await callNative(system, 'readCharacteristics');
      assertServiceExists(serviceUuid);
      return [
        { uuid: profile.writeCharacteristicUuid },
        { uuid: profile.notifyCharacteristicUuid },
      ];
    },

    async requestMTUForDevice() {
      await callNative(system, 'requestMtu');
      if (system.isAndroid) getSession().mtu = system.negotiatedMtu;
      return { mtu: getSession().mtu };
    },

    requestConnectionPriorityForDevice: () => callNative(system, 'requestPriority'),

    monitorCharacteristicForDevice(
      _deviceId: string,
      serviceUuid: string,
      characteristicUuid: string,
      listener: MonitorListener,
    ): Subscription {
      assertServiceExists(serviceUuid);
      if (characteristicUuid === profile.notifyCharacteristicUuid) monitors.add(listener);
      return { remove: () => void cancelMonitor(listener) };
    },

    async writeCharacteristicWithoutResponseForDevice(
      _deviceId: string,
      serviceUuid: string,
      characteristicUuid: string,
      base64Value: string,
      transactionId: string,
    ) {
      await callNative(system, 'write');
      assertServiceExists(serviceUuid);
      if (characteristicUuid !== profile.writeCharacteristicUuid) {
        throw createBleError(BleErrorCode.CharacteristicNotFound);
      }
      queuedWriteIds.add(transactionId);
      while (system.isWriteBufferFull && queuedWriteIds.has(transactionId)) {
        await waitForDelay(WRITE_POLL_INTERVAL_MS);
      }
      if (!queuedWriteIds.delete(transactionId)) throw createCancelledError();

      // The library neither splits a long value nor rejects it.
      const { connection, mtu } = getSession();
      connection.receiveBytes(toByteArray(base64Value).slice(0, mtu - ATT_HEADER_BYTES));
    },

    async cancelTransaction(transactionId: string) {
      await callNative(system, 'cancelTransaction');
      queuedWriteIds.delete(transactionId);
    },
  };

  return { methods, monitors, openSession, closeSession, emitNotifications, failMonitors };
}

export type BleGattDouble = ReturnType<typeof createBleGattDouble>;
