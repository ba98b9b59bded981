import type { CryptoService } from '@/services/services';

import { computeSha256 } from '../module/sha256';

function createRandomHexDigit(): string {
  return Math.floor(Math.random() * 16).toString(16);
}

export const fakeCrypto: CryptoService = {
  createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createRandomHexDigit),
  computeSha256: (bytes) => Promise.resolve(computeSha256(bytes)),
};
