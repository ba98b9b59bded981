import { sha256 } from 'js-sha256';

import type { FirmwareImage, FirmwareTarget } from '@/domain/firmware';
import type { FirmwareLibrary } from '@/services/services';

import type { ConditionStore } from './conditions';

function generateImageBytes(target: FirmwareTarget, sizeBytes: number) {
  const seed = target.charCodeAt(0);
  return new Uint8Array(sizeBytes).map((_, offset) => (offset * seed) % 251);
}

function createSampleImage(
  target: FirmwareTarget,
  version: string,
  sizeBytes: number,
): FirmwareImage {
  const checksum = sha256(generateImageBytes(target, sizeBytes));
  return { target, version, sizeBytes, checksum, source: 'bundled' };
}

/** Generated images that only the fake module can run. */
export function createSampleFirmware(
  conditions: ConditionStore,
  sizeBytes: number,
): FirmwareLibrary {
  const images = [
    createSampleImage('module', '2.4.0', sizeBytes),
    createSampleImage('gateway', '1.10.0', sizeBytes),
  ];
  return {
    get images() {
      return conditions.getState().hasNoImages ? [] : images;
    },
    loadImage({ target }) {
      const bytes = generateImageBytes(target, sizeBytes);
      return Promise.resolve(conditions.getState().hasDamagedImages ? bytes.reverse() : bytes);
    },
  };
}
