import { State } from 'react-native-ble-plx';

import type { AdapterState, Unsubscribe } from '@/services/bleTransport';

import type { BleClient } from './bleClient';

const ADAPTER_STATES: Record<State, AdapterState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

export async function readAdapterState(client: BleClient): Promise<AdapterState> {
  return ADAPTER_STATES[await client.state().catch(() => State.Unknown)];
}

export function watchAdapterState(
  client: BleClient,
  listener: (state: AdapterState) => void,
): Unsubscribe {
  let isInitialStateNeeded = true;

  // The library's emitCurrentState option leaves a rejection of state() unhandled, and can emit
  // its result after a newer change event.
  const subscription = client.onStateChange((state) => {
    isInitialStateNeeded = false;
    listener(ADAPTER_STATES[state]);
  });
  void readAdapterState(client).then((state) => {
    if (isInitialStateNeeded) listener(state);
  });

  return () => {
    isInitialStateNeeded = false;
    subscription.remove();
  };
}

export function waitForKnownAdapterState(client: BleClient): Promise<AdapterState> {
  return new Promise((resolve) => {
    const unsubscribe = watchAdapterState(client, (state) => {
      if (state === 'unknown') return;
      unsubscribe();
      resolve(state);
    });
  });
}
