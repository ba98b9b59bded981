import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { z } from 'zod';

import { FIRMWARE_TARGETS } from '@/domain/firmware';
import type { FirmwareLibrary } from '@/services/services';

const manifestSchema = z.array(
  z.object({
    target: z.enum(FIRMWARE_TARGETS),
    version: z.string().regex(/^\d+(\.\d+)+$/),
    fileName: z.string(),
    sizeBytes: z.int().positive(),
    checksum: z.string().regex(/^[0-9a-f]{64}$/),
  }),
);

interface Dependencies {
  /** The content of `assets/firmware/manifest.json`. */
  manifest: unknown;
  /** Returns the Metro asset id of a file in `assets/firmware/`. */
  getAssetId: (fileName: string) => number;
}

export function createFirmwareLibrary({ manifest, getAssetId }: Dependencies): FirmwareLibrary {
  const entries = manifestSchema.parse(manifest);

  return {
    images: entries.map(({ target, version, sizeBytes, checksum }) => ({
      target,
      version,
      sizeBytes,
      checksum,
      source: 'bundled',
    })),

    async loadImage({ target, version }) {
      const entry = entries.find((item) => item.target === target && item.version === version);
      if (!entry) throw new Error(`Firmware manifest has no ${target} image ${version}`);

      // A release build makes no network request here: Android copies a raw resource to the cache
      // directory, and iOS returns the path inside the app bundle.
      const { localUri } = await Asset.fromModule(getAssetId(entry.fileName)).downloadAsync();
      if (localUri === null) throw new Error(`Asset ${entry.fileName} has no localUri`);
      return new File(localUri).bytes();
    },
  };
}
