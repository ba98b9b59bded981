import { createTuning, type Tuning } from '@/domain/presets/preset';

import type { Stores } from '../stores';

/**
 * Returns the settings that the user made. They differ from the amplifier's while a conflict or an
 * amplifier change is unresolved, and during a comparison, where they are side A.
 */
export function getUserTuning({ sessionStore, settingsStore }: Stores): Tuning | null {
  const { amplifier, amplifierChange, conflict, comparison } = sessionStore.getState();
  if (amplifierChange) return amplifierChange.previousTuning;
  if (!amplifier) return null;
  const settings = conflict?.sessionSettings ?? settingsStore.getState().confirmedSettings;
  return createTuning(amplifier, { ...settings, ...comparison?.settings.a });
}
