import { encodeFrame } from './frames';
import type { FrameWriter, OutgoingFrame } from './frameWriter';
import { createCommandError, type LinkError, type LinkErrorCode, mapWireError } from './linkError';
import { type Command, type Reply, RETRY_POLICIES } from './protocol';

export type CommandResult = { ok: true; value: unknown } | { ok: false; error: LinkError };

export interface PendingCommand {
  handleReply: (reply: Reply) => void;
  handleDisconnect: () => void;
}

interface CommandOptions {
  writer: FrameWriter;
  signal: AbortSignal | undefined;
  /** Called exactly once. */
  onSettled: (result: CommandResult) => void;
}

/** Transmits `command` until it is answered or has used the attempts of its retry policy. */
export function startCommand(
  command: Command,
  { writer, signal, onSettled }: CommandOptions,
): PendingCommand {
  const { replyTimeoutMs, maxAttemptCount } = RETRY_POLICIES[command.op];
  const frame: OutgoingFrame = { bytes: encodeFrame(command), onWritten: startReplyTimer };
  let replyTimer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;
  let isSettled = false;

  function settleCommand(result: CommandResult) {
    isSettled = true;
    clearTimeout(replyTimer);
    writer.withdrawFrame(frame);
    signal?.removeEventListener('abort', handleAbort);
    onSettled(result);
  }

  function failCommand(code: LinkErrorCode, detail: string) {
    settleCommand({ ok: false, error: createCommandError(code, command, detail) });
  }

  function startAttempt() {
    attemptCount += 1;
    writer.enqueueFrame(frame);
  }

  function startReplyTimer() {
    // The reply can arrive before the system reports that the write is complete.
    if (!isSettled) replyTimer = setTimeout(handleTimeout, replyTimeoutMs);
  }

  function handleTimeout() {
    if (signal?.aborted) failCommand('cancelled', 'was cancelled and got no reply');
    else if (attemptCount < maxAttemptCount) startAttempt();
    else failCommand('timeout', `timed out after ${attemptCount} attempts`);
  }

  function handleAbort() {
    if (writer.withdrawFrame(frame)) failCommand('cancelled', 'was cancelled while queued');
  }

  signal?.addEventListener('abort', handleAbort);
  startAttempt();

  return {
    handleReply(reply) {
      if (reply.ok) settleCommand({ ok: true, value: reply.value });
      else failCommand(mapWireError(reply.error), `was rejected with ${reply.error}`);
    },
    handleDisconnect: () => failCommand('disconnected', 'was interrupted by a disconnect'),
  };
}
