import { BleError, BleErrorCode, State, type Subscription } from 'react-native-ble-plx';

import type { GattProfile } from '@/services/bleTransport';

const NATIVE_CALL_LATENCY_MS = 1;

export type NativeCall =
  | 'state'
  | 'startScan'
  | 'stopScan'
  | 'connect'
  | 'cancelConnection'
  | 'isConnected'
  | 'discoverServices'
  | 'readCharacteristics'
  | 'requestMtu'
  | 'requestPriority'
  | 'write'
  | 'cancelTransaction';

export interface PeripheralConnection {
  receiveBytes: (bytes: Uint8Array) => void;
  close: () => void;
}

/** The remote device. */
export interface Peripheral {
  profile: GattProfile;
  acceptConnection: (listeners: {
    onBytes: (bytes: Uint8Array) => void;
    onDisconnect: () => void;
  }) => PeripheralConnection;
}

/** The simulated operating system. A test sets its fields to inject faults. */
export interface BleSystem {
  readonly isAndroid: boolean;
  /** Every native call so far, in order. */
  readonly calls: NativeCall[];
  /** The next calls of each name reject with these codes, one code per call. */
  readonly errorCodes: Partial<Record<NativeCall, BleErrorCode[]>>;
  /** Calls that never settle. */
  readonly hangingCalls: Set<NativeCall>;
  adapterState: State;
  isPeripheralInRange: boolean;
  /** While true, a write stays queued, as on iOS before the peripheral is ready to receive. */
  isWriteBufferFull: boolean;
  negotiatedMtu: number;
}

export function createBleSystem(isAndroid: boolean): BleSystem {
  return {
    isAndroid,
    calls: [],
    errorCodes: {},
    hangingCalls: new Set(),
    adapterState: State.PoweredOn,
    isPeripheralInRange: true,
    isWriteBufferFull: false,
    negotiatedMtu: isAndroid ? 247 : 185,
  };
}

/** The constructor of `BleError` requires a message table that the library does not export. */
export function createBleError(errorCode: BleErrorCode): BleError {
  const error = Object.assign(new Error(`BleError ${errorCode}`), {
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
  });
  Object.setPrototypeOf(error, BleError.prototype);
  return error;
}

export function createCancelledError(): BleError {
  return createBleError(BleErrorCode.OperationCancelled);
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Simulates the round trip to native code, with the faults that the test injected. */
export async function callNative(system: BleSystem, call: NativeCall): Promise<void> {
  system.calls.push(call);
  await waitForDelay(NATIVE_CALL_LATENCY_MS);
  if (system.hangingCalls.has(call)) await new Promise(() => {});
  const errorCode = system.errorCodes[call]?.shift();
  if (errorCode !== undefined) throw createBleError(errorCode);
}

export function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Subscription {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
