import type { Command } from '@/link/protocol';

/** Faults that persist until they are switched off. */
export const NO_MODULE_FAULTS = {
  ignoresReads: false,
  ignoresWrites: false,
  dropsWriteReplies: false,
  isAmpOffline: false,
  hasNewerProtocol: false,
  reportsInvalidSettings: false,
  failsChecksum: false,
  bootsOldFirmware: false,
};
export type ModuleFaults = typeof NO_MODULE_FAULTS;

/** A fault that affects a single command. */
export const COMMAND_FAULTS = [
  'dropCommand',
  'dropReply',
  'delayReply',
  'duplicateReply',
  'truncateReply',
  'disconnectBeforeCommand',
  'disconnectAfterCommand',
] as const;
export type CommandFault = (typeof COMMAND_FAULTS)[number];

export type FaultSelector = (command: Command) => CommandFault | null;

export function selectPersistentFault(faults: ModuleFaults, command: Command): CommandFault | null {
  if (command.op === 'get' && faults.ignoresReads) return 'dropCommand';
  if (command.op !== 'set') return null;
  if (faults.ignoresWrites) return 'dropCommand';
  return faults.dropsWriteReplies ? 'dropReply' : null;
}
