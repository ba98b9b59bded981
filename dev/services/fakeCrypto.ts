import { sha256 } from 'js-sha256';

import type { CryptoService } from '@/services/services';

function createRandomHexDigit(): string {
  return Math.floor(Math.random() * 16).toString(16);
}

export const fakeCrypto: CryptoService = {
  createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createRandomHexDigit),
  computeSha256: (bytes) => Promise.resolve(sha256(bytes)),
};
