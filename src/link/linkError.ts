import type { CommandRequest } from './protocol';

export type LinkErrorCode =
  | 'timeout'
  | 'disconnected'
  | 'cancelled'
  | 'invalidReply'
  | 'unsupportedProtocol'
  | 'ampOffline'
  | 'checksumMismatch'
  /** Any other `ok: false` reply. */
  | 'rejected';

export class LinkError extends Error {
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode, message: string) {
    super(message);
    this.name = 'LinkError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: LinkErrorCode[]): boolean {
  return error instanceof LinkError && codes.includes(error.code);
}

export function createCommandError(
  code: LinkErrorCode,
  { op, key }: CommandRequest,
  detail: string,
): LinkError {
  return new LinkError(code, `Command ${op} ${key} ${detail}`);
}

export function mapWireError(wireError: string | undefined): LinkErrorCode {
  if (wireError === 'amp_offline') return 'ampOffline';
  return wireError === 'checksum_mismatch' ? 'checksumMismatch' : 'rejected';
}
