import type { BleTransport, ScanListeners, Unsubscribe } from '@/services/bleTransport';

import { type CommandChannel, createCommandChannel, type ReplyEvent } from './commandChannel';
import { LinkError } from './linkError';
import { type CommandRequest, GATT_PROFILE } from './protocol';

/** The connection to at most one programming module. */
export interface ModuleLink {
  scanModules: (listeners: ScanListeners) => Unsubscribe;
  /** Ends the current connection or connection attempt first. */
  connectModule: (moduleId: string) => Promise<void>;
  /** Ends the current connection or connection attempt, without calling `onLinkLost` listeners. */
  disconnectModule: () => void;
  /**
   * Resolves with the reply's value, or rejects with a `LinkError`. Aborting `signal` withdraws a
   * queued command; a transmitted command still gets its reply but is not retried.
   */
  sendCommand: (request: CommandRequest, signal?: AbortSignal) => Promise<unknown>;
  onReply: (listener: (event: ReplyEvent) => void) => Unsubscribe;
  onLinkLost: (listener: () => void) => Unsubscribe;
  isConnected: () => boolean;
  getPendingCommandCount: () => number;
  getFragmentBytes: () => number;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createModuleLink(transport: BleTransport): ModuleLink {
  const replyListeners = new Set<(event: ReplyEvent) => void>();
  const linkLostListeners = new Set<() => void>();
  /** Modules whose GATT table may have changed through a firmware update. */
  const updatedModuleIds = new Set<string>();
  let activeConnection: { moduleId: string; channel: CommandChannel } | null = null;
  let connectController = new AbortController();
  let closePromise = Promise.resolve();

  function disconnectModule() {
    connectController.abort();
    if (activeConnection) closePromise = activeConnection.channel.closeChannel();
    activeConnection = null;
  }

  async function connectModule(moduleId: string) {
    disconnectModule();
    connectController = new AbortController();
    const { signal } = connectController;

    function handleLinkLost() {
      if (signal.aborted) return;
      disconnectModule();
      linkLostListeners.forEach((listener) => listener());
    }

    await closePromise;
    const connection = await transport.connectDevice({
      deviceId: moduleId,
      profile: GATT_PROFILE,
      shouldRefreshServices: updatedModuleIds.has(moduleId),
      signal,
      onFragment: (fragment) => activeConnection?.channel.receiveFragment(fragment),
      onDisconnect: handleLinkLost,
    });
    if (signal.aborted) {
      await connection.close();
      throw new LinkError('cancelled', `Connection to module ${moduleId} was cancelled`);
    }

    updatedModuleIds.delete(moduleId);
    const channel = createCommandChannel(connection, {
      onReply: (event) => replyListeners.forEach((listener) => listener(event)),
      onWriteError: handleLinkLost,
    });
    activeConnection = { moduleId, channel };
  }

  function requireConnection() {
    if (!activeConnection) throw new LinkError('disconnected', 'No module is connected');
    return activeConnection;
  }

  async function sendCommand(request: CommandRequest, signal?: AbortSignal) {
    const { moduleId, channel } = requireConnection();
    if (request.op === 'fw_end') updatedModuleIds.add(moduleId);
    return channel.sendCommand(request, signal);
  }

  return {
    scanModules: (listeners) => transport.startScan(GATT_PROFILE.serviceUuid, listeners),
    connectModule,
    disconnectModule,
    sendCommand,
    onReply: (listener) => addListener(replyListeners, listener),
    onLinkLost: (listener) => addListener(linkLostListeners, listener),
    isConnected: () => activeConnection !== null,
    getPendingCommandCount: () => activeConnection?.channel.getPendingCommandCount() ?? 0,
    getFragmentBytes: () => requireConnection().channel.fragmentBytes,
  };
}
