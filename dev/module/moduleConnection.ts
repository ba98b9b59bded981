import { createFrameDecoder, encodeFrame } from '@/link/frames';
import { type Command, commandSchema } from '@/link/protocol';

import type { CommandFault, FaultSelector } from './faults';
import type { ReplyBody } from './replyBody';

const COMMAND_DURATION_MS = 5;
/** Longer than the app's reply timeout, so that the reply crosses the retry. */
const REPLY_DELAY_MS = 1500;

export interface ConnectionListeners {
  onBytes: (bytes: Uint8Array) => void;
  /** Called when the module's side ends the connection. */
  onDisconnect: () => void;
}

export interface ModuleConnection {
  receiveBytes: (bytes: Uint8Array) => void;
  /** Ends the connection from the tablet's side. */
  close: () => void;
  /** Ends the connection from the module's side. */
  dropLink: () => void;
  isOpen: () => boolean;
}

interface ReceivedCommand {
  command: Command;
  fault: CommandFault | null;
}

interface CommandHandlers {
  selectFault: FaultSelector;
  executeCommand: (command: Command) => ReplyBody;
}

/** The module's end of one connection. It executes and answers commands in the order received. */
export function createModuleConnection(
  { onBytes, onDisconnect }: ConnectionListeners,
  { selectFault, executeCommand }: CommandHandlers,
): ModuleConnection {
  const decoder = createFrameDecoder(commandSchema);
  const commandQueue: ReceivedCommand[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOpen = true;

  function closeConnection() {
    isOpen = false;
    clearTimeout(timer);
  }

  function dropLink() {
    if (!isOpen) return;
    closeConnection();
    onDisconnect();
  }

  function scheduleNextCommand() {
    const command = isOpen ? commandQueue.shift() : undefined;
    timer = command && setTimeout(() => processCommand(command), COMMAND_DURATION_MS);
  }

  function sendReply(frame: Uint8Array, fault: CommandFault | null) {
    if (fault === 'truncateReply') onBytes(frame.subarray(0, frame.length / 2));
    else if (fault !== 'dropReply') onBytes(frame);
    if (fault === 'duplicateReply') onBytes(frame);
    scheduleNextCommand();
  }

  function processCommand({ command, fault }: ReceivedCommand) {
    if (fault === 'disconnectBeforeCommand') return dropLink();
    if (fault === 'dropCommand') return scheduleNextCommand();

    const frame = encodeFrame({ seq: command.seq, ...executeCommand(command) });
    if (fault === 'disconnectAfterCommand') return dropLink();
    if (fault === 'delayReply') timer = setTimeout(() => sendReply(frame, fault), REPLY_DELAY_MS);
    else sendReply(frame, fault);
  }

  return {
    receiveBytes(bytes) {
      for (const command of decoder.decodeFragment(bytes)) {
        commandQueue.push({ command, fault: selectFault(command) });
      }
      if (timer === undefined) scheduleNextCommand();
    },
    close: closeConnection,
    dropLink,
    isOpen: () => isOpen,
  };
}
