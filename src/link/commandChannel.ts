import type { BleConnection } from '@/services/bleTransport';

import { createFrameDecoder } from './frames';
import { createFrameWriter } from './frameWriter';
import { createCommandError, type LinkErrorCode, mapWireError } from './linkError';
import { type PendingCommand, startCommand } from './pendingCommand';
import { type CommandRequest, getFragmentBytes, MAX_SEQ, replySchema } from './protocol';

export interface ReplyEvent {
  seq: number;
  errorCode: LinkErrorCode | null;
}

export interface CommandChannel {
  fragmentBytes: number;
  sendCommand: (request: CommandRequest, signal?: AbortSignal) => Promise<unknown>;
  receiveFragment: (fragment: Uint8Array) => void;
  getPendingCommandCount: () => number;
  /** Rejects every pending command and closes the connection. */
  closeChannel: () => Promise<void>;
}

interface ChannelListeners {
  onReply: (event: ReplyEvent) => void;
  onWriteError: () => void;
}

/** Numbers the commands of one connection and matches the replies to them. */
export function createCommandChannel(
  connection: BleConnection,
  { onReply, onWriteError }: ChannelListeners,
): CommandChannel {
  const writer = createFrameWriter(connection, onWriteError);
  const decoder = createFrameDecoder(replySchema);
  const pendingCommands = new Map<number, PendingCommand>();
  let lastSeq = 0;

  function sendCommand(request: CommandRequest, signal?: AbortSignal): Promise<unknown> {
    if (signal?.aborted) {
      return Promise.reject(createCommandError('cancelled', request, 'has an aborted signal'));
    }
    const seq = (lastSeq % MAX_SEQ) + 1;
    lastSeq = seq;
    return new Promise((resolve, reject) => {
      const pendingCommand = startCommand(
        { ...request, seq },
        {
          writer,
          signal,
          onSettled(result) {
            pendingCommands.delete(seq);
            if (result.ok) resolve(result.value);
            else reject(result.error);
          },
        },
      );
      pendingCommands.set(seq, pendingCommand);
    });
  }

  function receiveFragment(fragment: Uint8Array) {
    for (const reply of decoder.decodeFragment(fragment)) {
      const pendingCommand = pendingCommands.get(reply.seq);
      if (!pendingCommand) continue;
      pendingCommand.handleReply(reply);
      onReply({ seq: reply.seq, errorCode: reply.ok ? null : mapWireError(reply.error) });
    }
  }

  function closeChannel() {
    writer.clearQueue();
    pendingCommands.forEach((pendingCommand) => pendingCommand.handleDisconnect());
    return connection.close();
  }

  return {
    fragmentBytes: getFragmentBytes(connection.mtu),
    sendCommand,
    receiveFragment,
    getPendingCommandCount: () => pendingCommands.size,
    closeChannel,
  };
}
