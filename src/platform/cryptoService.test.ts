import { digest } from 'expo-crypto';
import { subtle } from 'node:crypto';

import { createCryptoService } from './cryptoService';

// The preset's mock of the native module returns a digest of zeros.
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));

test('computeSha256 returns zero-padded lowercase hexadecimal', async () => {
  digest.mockImplementation((algorithm, bytes) => subtle.digest(algorithm, bytes));

  const checksum = await createCryptoService().computeSha256(Uint8Array.of(97, 98, 99));

  expect(checksum).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
