import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import manifest from '../../assets/firmware/manifest.json';

const FIRMWARE_DIRECTORY = path.resolve(__dirname, '../../assets/firmware');

function measureImage(fileName) {
  const bytes = readFileSync(path.join(FIRMWARE_DIRECTORY, fileName));
  const checksum = createHash('sha256').update(bytes).digest('hex');
  return { fileName, sizeBytes: bytes.length, checksum };
}

test('the manifest lists the size and checksum of exactly the bundled images', () => {
  const fileNames = readdirSync(FIRMWARE_DIRECTORY).filter((name) => name.endsWith('.bin'));
  const listedImages = manifest.map(({ fileName, sizeBytes, checksum }) => ({
    fileName,
    sizeBytes,
    checksum,
  }));

  expect(new Set(listedImages)).toEqual(new Set(fileNames.map(measureImage)));
});
