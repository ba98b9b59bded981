// Adds a firmware image to a temporary copy, exports it for production and checks the bundles.
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_BYTECODE_BYTES, measureProductionExport } from './lib/productionExport.mjs';
import { reportCheck } from './lib/reportCheck.mjs';
import { runInTemporaryCopy, runNode } from './lib/temporaryCopy.mjs';

const IMAGE_SIZE_BYTES = 256 * 1024;
// A source map path starts at the project root.
const ENTRY_SOURCE_PATH = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

async function addGeneratedImage(projectDirectory) {
  const imageBytes = randomBytes(IMAGE_SIZE_BYTES);
  const imagePath = path.join(projectDirectory, 'generated.bin');
  await writeFile(imagePath, imageBytes);
  await runNode(projectDirectory, ['scripts/add-firmware.mjs', 'module', '999.0.0', imagePath]);
  return imageBytes;
}

function checkPlatformExport(platformExport, imageBytes) {
  const { platform, bytecodeBytes, sourcePaths, firmwareImages } = platformExport;
  reportCheck(
    `${platform} export contains the added firmware image`,
    firmwareImages.some((bytes) => bytes.equals(imageBytes)),
    true,
  );
  reportCheck(
    `${platform} source map lists the production entry point`,
    sourcePaths.includes(ENTRY_SOURCE_PATH),
    true,
  );
  reportCheck(
    `${platform} bundle contains nothing from dev/, test/ or bench/`,
    sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    [],
  );
  reportCheck(
    `${platform} Hermes bytecode of ${bytecodeBytes} bytes is at most ${MAX_BYTECODE_BYTES}`,
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    true,
  );
}

await runInTemporaryCopy(async (projectDirectory) => {
  const imageBytes = await addGeneratedImage(projectDirectory);
  for (const platformExport of await measureProductionExport(projectDirectory)) {
    checkPlatformExport(platformExport, imageBytes);
  }
});
