import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AdapterState, PermissionStatus } from '@/services/bleTransport';

import { type ModuleFaults, NO_MODULE_FAULTS } from '../module/faults';

/** The state of the simulated tablet and modules. The dev panel and the tests change it. */
export interface Conditions extends ModuleFaults {
  adapterState: AdapterState;
  permission: PermissionStatus;
  isLocationOff: boolean;
  isOutOfRange: boolean;
  failsScan: boolean;
  failsConnect: boolean;
  failsStorageReads: boolean;
  failsStorageWrites: boolean;
  hasSlowStorage: boolean;
  /** Reading the app version throws, which exercises the error boundary. */
  failsAppVersion: boolean;
  hasDamagedImages: boolean;
  hasNoImages: boolean;
  batteryLevel: number | null;
  isPhone: boolean;
  isForeground: boolean;
}

export type ConditionStore = StoreApi<Conditions>;

export function createConditionStore(overrides: Partial<Conditions> = {}): ConditionStore {
  return createStore<Conditions>(() => ({
    ...NO_MODULE_FAULTS,
    adapterState: 'on',
    permission: 'granted',
    isLocationOff: false,
    isOutOfRange: false,
    failsScan: false,
    failsConnect: false,
    failsStorageReads: false,
    failsStorageWrites: false,
    hasSlowStorage: false,
    failsAppVersion: false,
    hasDamagedImages: false,
    hasNoImages: false,
    batteryLevel: 0.8,
    isPhone: false,
    isForeground: true,
    ...overrides,
  }));
}
