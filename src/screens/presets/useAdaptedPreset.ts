import { adaptPresetSettings } from '@/domain/presets/adaptation';
import type { PresetProgram } from '@/domain/presets/preset';
import { useConfirmedSettings, useInputs } from '@/hooks/settingHooks';
import { useSession } from '@/hooks/storeHooks';

/** Adapts `preset` to the connected amplifier. */
export function useAdaptedPreset(preset: PresetProgram) {
  const adapted = adaptPresetSettings(preset.settings, useConfirmedSettings(), useInputs());
  const isOtherModel = useSession(({ amplifier }) => amplifier?.ampModel !== preset.ampModel);
  return { ...adapted, isOtherModel, hasMismatch: isOtherModel || adapted.skippedKeys.length > 0 };
}
