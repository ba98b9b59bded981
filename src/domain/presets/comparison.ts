import type { AmpInput } from '../amplifier';
import { adaptPresetSettings } from './adaptation';
import type { PresetProgram } from './preset';
import type { AmpSettings, SettingKey } from '../settings/ampSettings';
import { hasDifferences, omitSettings } from '../settings/operations';

export type ComparisonSide = 'a' | 'b';

export interface Comparison {
  /** The preset on side B. */
  preset: PresetProgram;
  /** Each side's values, without `COMPARISON_SHARED_KEYS`. */
  settings: Record<ComparisonSide, AmpSettings>;
}

/** Both sides play the same source at the same volume, and these controls stay adjustable. */
export const COMPARISON_SHARED_KEYS: SettingKey[] = ['masterVolume', 'input'];

export function createComparison(
  preset: PresetProgram,
  current: AmpSettings,
  inputs: AmpInput[],
): Comparison {
  const { target } = adaptPresetSettings(preset.settings, current, inputs);
  return {
    preset,
    settings: {
      a: omitSettings(current, COMPARISON_SHARED_KEYS),
      b: omitSettings({ ...current, ...target }, COMPARISON_SHARED_KEYS),
    },
  };
}

/** Returns the side that `settings` match, or null after an interrupted switch. */
export function findMatchingSide(
  comparison: Comparison,
  settings: AmpSettings,
): ComparisonSide | null {
  if (!hasDifferences(settings, comparison.settings.a)) return 'a';
  return hasDifferences(settings, comparison.settings.b) ? null : 'b';
}
