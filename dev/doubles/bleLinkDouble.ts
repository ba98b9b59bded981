import { BleErrorCode, State } from 'react-native-ble-plx';

import type { BleGattDouble } from './bleGattDouble';
import {
  addListener,
  type BleSystem,
  callNative,
  createBleError,
  createCancelledError,
  waitForDelay,
} from './bleSystem';

const ADVERTISING_INTERVAL_MS = 50;
const DISCONNECT_DURATION_MS = 20;

type LinkState = 'disconnected' | 'connecting' | 'connected' | 'disconnecting';

export function createBleLinkDouble(system: BleSystem, gatt: BleGattDouble) {
  const disconnectListeners = new Set<() => void>();
  let linkState: LinkState = 'disconnected';
  let attemptCount = 0;

  function emitDisconnectEvent(): void {
    for (const listener of disconnectListeners) listener();
  }

  function dropLink(): void {
    linkState = 'disconnected';
    gatt.closeSession();
    gatt.failMonitors(BleErrorCode.DeviceDisconnected);
    emitDisconnectEvent();
  }

  async function isDeviceConnected(): Promise<boolean> {
    await callNative(system, 'isConnected');
    return linkState === 'connected' || (system.isAndroid && linkState === 'disconnecting');
  }

  /** Returns before the link has closed. */
  function cancelAndroidConnection(): void {
    if (linkState === 'connecting') return dropLink();
    if (linkState !== 'connected') throw createBleError(BleErrorCode.DeviceNotConnected);
    linkState = 'disconnecting';
    setTimeout(dropLink, DISCONNECT_DURATION_MS);
  }

  /** Resolves once the link has closed. Rejects without a link, even if it cancels an attempt. */
  async function cancelIosConnection(): Promise<void> {
    if (linkState === 'connecting') linkState = 'disconnected';
    if (linkState !== 'connected') throw createCancelledError();
    linkState = 'disconnecting';
    await waitForDelay(DISCONNECT_DURATION_MS);
    dropLink();
  }

  async function cancelDeviceConnection(): Promise<void> {
    await callNative(system, 'cancelConnection');
    return system.isAndroid ? cancelAndroidConnection() : cancelIosConnection();
  }

  /** Has no timeout, and is cancelled by a newer attempt. */
  async function waitForPeripheral(): Promise<void> {
    attemptCount += 1;
    const attemptNumber = attemptCount;
    do {
      await waitForDelay(ADVERTISING_INTERVAL_MS);
      const isCancelled = linkState !== 'connecting' || attemptNumber !== attemptCount;
      if (isCancelled) throw createCancelledError();
    } while (!system.isPeripheralInRange);
  }

  async function connectToDevice(): Promise<void> {
    if (system.isAndroid && (await isDeviceConnected())) await cancelDeviceConnection();
    await callNative(system, 'connect');
    if (system.adapterState !== State.PoweredOn) {
      throw createBleError(BleErrorCode.BluetoothPoweredOff);
    }
    linkState = 'connecting';
    await waitForPeripheral();
    linkState = 'connected';
    gatt.openSession(dropLink);
  }

  const methods = {
    connectToDevice,
    cancelDeviceConnection,
    isDeviceConnected,
    onDeviceDisconnected: (_deviceId: string, listener: () => void) =>
      addListener(disconnectListeners, listener),
  };

  return { methods, disconnectListeners, dropLink, emitDisconnectEvent, getState: () => linkState };
}
