import { toByteArray } from 'base64-js';
import { sha256 } from 'js-sha256';

import type { FirmwareTarget } from '@/domain/firmware';
import type { Command } from '@/link/protocol';

import type { ModuleFaults } from './faults';
import { createFailure, createSuccess, type ReplyBody } from './replyBody';

const MAX_CHUNK_BYTES = 1536;
const WINDOW_SIZE = 4;

interface Transfer {
  target: FirmwareTarget;
  version: string;
  checksum: string;
  bytes: Uint8Array;
  offset: number;
}

export interface FakeBootloader {
  getVersion: (target: FirmwareTarget) => string;
  executeCommand: (command: Command) => ReplyBody;
  /** Activates the image that the last `fw_end` verified. */
  bootVerifiedImage: () => void;
}

export function createFakeBootloader(getFaults: () => ModuleFaults): FakeBootloader {
  const versions = { module: '2.3.1', gateway: '1.8.0' };
  let transfer: Transfer | null = null;
  let verifiedTransfer: Transfer | null = null;

  function beginTransfer(target: string, descriptor: string): ReplyBody {
    if (target !== 'module' && target !== 'gateway') return createFailure('unknown_key');
    const [, version, sizeBytes, checksum] = /^(.+),(\d+),([0-9a-f]{64})$/.exec(descriptor) ?? [];
    if (!version || !checksum) return createFailure('invalid_value');
    if (transfer?.checksum !== checksum || transfer.target !== target) {
      transfer = { target, version, checksum, bytes: new Uint8Array(Number(sizeBytes)), offset: 0 };
    }
    return createSuccess({
      offset: transfer.offset,
      maxChunkBytes: MAX_CHUNK_BYTES,
      windowSize: WINDOW_SIZE,
    });
  }

  function storeChunk(offset: number, base64: string): ReplyBody {
    if (!transfer) return createFailure('no_transfer');
    if (offset > transfer.offset) return createFailure('invalid_offset');
    if (offset < transfer.offset) return createSuccess(transfer.offset);
    const chunk = toByteArray(base64);
    if (chunk.length > Math.min(MAX_CHUNK_BYTES, transfer.bytes.length - offset)) {
      return createFailure('invalid_value');
    }
    transfer.bytes.set(chunk, offset);
    transfer.offset += chunk.length;
    return createSuccess(transfer.offset);
  }

  function endTransfer(target: string): ReplyBody {
    if (transfer?.target !== target) return createFailure('no_transfer');
    const isIntact = !getFaults().failsChecksum && sha256(transfer.bytes) === transfer.checksum;
    verifiedTransfer = isIntact ? transfer : null;
    transfer = null;
    return isIntact ? createSuccess() : createFailure('checksum_mismatch');
  }

  return {
    getVersion: (target) => versions[target],
    executeCommand({ op, key, value }) {
      if (op === 'fw_begin') return beginTransfer(key, String(value));
      return op === 'fw_chunk' ? storeChunk(Number(key), String(value)) : endTransfer(key);
    },
    bootVerifiedImage() {
      if (verifiedTransfer && !getFaults().bootsOldFirmware) {
        versions[verifiedTransfer.target] = verifiedTransfer.version;
      }
      verifiedTransfer = null;
    },
  };
}
