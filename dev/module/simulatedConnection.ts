import { getFragmentBytes } from '@/link/protocol';
import type { BleConnection, ConnectOptions } from '@/services/bleTransport';

import type { FakeModule } from './fakeModule';

/**
 * Carries bytes between the app and `fakeModule` in periodic connection events. The tablet's
 * transmit buffer holds one event's bytes, and a write resolves once it fits in that buffer.
 */
export function createSimulatedConnection(
  fakeModule: FakeModule,
  { onFragment, onDisconnect }: Pick<ConnectOptions, 'onFragment' | 'onDisconnect'>,
): BleConnection {
  const { intervalMs, mtu, bytesPerEvent } = fakeModule.profile.link;
  const fragmentBytes = getFragmentBytes(mtu);
  const connectedAtMs = Date.now();
  const bytesToModule: number[] = [];
  const bytesToApp: number[] = [];
  let resolveBlockedWrite: (() => void) | undefined;
  let eventTimer: ReturnType<typeof setTimeout> | undefined;

  const moduleConnection = fakeModule.acceptConnection({
    onBytes(bytes) {
      bytesToApp.push(...bytes);
      scheduleEvent();
    },
    onDisconnect() {
      stopEvents();
      onDisconnect();
    },
  });

  function stopEvents() {
    clearTimeout(eventTimer);
    resolveBlockedWrite?.();
  }

  function scheduleEvent() {
    eventTimer ??= setTimeout(runEvent, intervalMs - ((Date.now() - connectedAtMs) % intervalMs));
  }

  function runEvent() {
    eventTimer = undefined;
    moduleConnection.receiveBytes(Uint8Array.from(bytesToModule.splice(0, bytesPerEvent)));
    resolveBlockedWrite?.();

    const replyBytes = Uint8Array.from(bytesToApp.splice(0, bytesPerEvent));
    if (bytesToModule.length > 0 || bytesToApp.length > 0) scheduleEvent();
    for (let offset = 0; offset < replyBytes.length; offset += fragmentBytes) {
      if (moduleConnection.isOpen()) onFragment(replyBytes.slice(offset, offset + fragmentBytes));
    }
  }

  async function writeFragment(fragment: Uint8Array) {
    if (!moduleConnection.isOpen()) throw new Error('The connection is closed');
    if (fragment.length > fragmentBytes) {
      throw new Error(`fragment has ${fragment.length} bytes, more than ${fragmentBytes}`);
    }
    bytesToModule.push(...fragment);
    scheduleEvent();
    if (bytesToModule.length <= bytesPerEvent) return;
    await new Promise<void>((resolve) => (resolveBlockedWrite = resolve));
  }

  return {
    mtu,
    writeFragment,
    close() {
      moduleConnection.close();
      stopEvents();
      return Promise.resolve();
    },
  };
}
