import type { AmpIdentity } from './amplifier';

export const FIRMWARE_TARGETS = ['module', 'gateway'] as const;
export type FirmwareTarget = (typeof FIRMWARE_TARGETS)[number];

export const MIN_BATTERY_PERCENT = 30;

export interface FirmwareImage {
  target: FirmwareTarget;
  version: string;
  sizeBytes: number;
  /** SHA-256 in lowercase hexadecimal. */
  checksum: string;
  source: 'bundled';
}

function parseVersion(version: string): number[] {
  const numericPart = /\d+(\.\d+)*/.exec(version)?.[0] ?? '0';
  return numericPart.split('.').map(Number);
}

/** Compares numerically. The result is positive when `first` is newer than `second`. */
function compareVersions(first: string, second: string): number {
  const firstParts = parseVersion(first);
  const secondParts = parseVersion(second);
  for (let index = 0; index < Math.max(firstParts.length, secondParts.length); index += 1) {
    const difference = (firstParts[index] ?? 0) - (secondParts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

export function getInstalledVersion(identity: AmpIdentity, target: FirmwareTarget): string {
  return target === 'module' ? identity.moduleFw : identity.gatewayFw;
}

export function isImageInstalled(image: FirmwareImage, identity: AmpIdentity): boolean {
  return compareVersions(image.version, getInstalledVersion(identity, image.target)) === 0;
}

/** Returns the newest image for `target`, provided that it is newer than the installed version. */
export function findAvailableUpdate(
  images: FirmwareImage[],
  identity: AmpIdentity,
  target: FirmwareTarget,
): FirmwareImage | undefined {
  const installedVersion = getInstalledVersion(identity, target);
  return images
    .filter((image) => image.target === target)
    .sort((first, second) => compareVersions(second.version, first.version))
    .find((image) => compareVersions(image.version, installedVersion) > 0);
}

export function isBatterySufficient(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent >= MIN_BATTERY_PERCENT;
}
