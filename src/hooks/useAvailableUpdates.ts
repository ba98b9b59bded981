import { findAvailableUpdate, FIRMWARE_TARGETS, type FirmwareImage } from '@/domain/firmware';

import { useServices } from './appContext';
import { useSession } from './storeHooks';

/** Returns at most one image per target: the newest that is newer than the installed version. */
export function useAvailableUpdates(): FirmwareImage[] {
  const { images } = useServices().firmware;
  const amplifier = useSession((session) => session.amplifier);
  if (!amplifier) return [];
  return FIRMWARE_TARGETS.flatMap((target) => findAvailableUpdate(images, amplifier, target) ?? []);
}
