import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** A synchronous SHA-256 that runs in Node, in a browser and in Hermes. */
export function computeSha256(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}
