import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo, runInTemporaryDirectory } from './temporaryCopy.mjs';

export const MAX_BYTECODE_BYTES = 5_500_000;

const PLATFORMS = ['ios', 'android'];

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function readPlatformExport(outputDirectory, platform) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  if (!bundle.endsWith('.hbc')) throw new Error(`Bundle ${bundle} is not Hermes bytecode`);

  const firmwareAssets = assets.filter(({ ext }) => ext === 'bin');
  return {
    platform,
    bytecodeBytes: (await stat(bundlePath)).size,
    sourcePaths: (await readJson(`${bundlePath}.map`)).sources,
    firmwareImages: await Promise.all(
      firmwareAssets.map((asset) => readFile(path.join(outputDirectory, asset.path))),
    ),
  };
}

/**
 * Exports the production bundles of `projectDirectory` to a temporary directory, and returns
 * `{ platform, bytecodeBytes, sourcePaths, firmwareImages }` for iOS and for Android.
 */
export function measureProductionExport(projectDirectory = PROJECT_DIRECTORY) {
  return runInTemporaryDirectory(async (outputDirectory) => {
    await runExpo(projectDirectory, [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    return Promise.all(PLATFORMS.map((platform) => readPlatformExport(outputDirectory, platform)));
  });
}
