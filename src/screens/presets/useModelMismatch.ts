import { adaptPresetSettings } from '@/domain/presets/adaptation';
import type { PresetProgram } from '@/domain/presets/preset';
import { getSettingLabel } from '@/domain/settings/definitions';
import { useConfirmedSettings } from '@/hooks/settingHooks';
import { useSession } from '@/hooks/storeHooks';

/** Returns the user's warning if `preset` is for another model or has settings to be skipped. */
export function useModelMismatch(preset: PresetProgram): { title: string; message: string } | null {
  const amplifier = useSession((session) => session.amplifier);
  const confirmedSettings = useConfirmedSettings();
  if (!amplifier) return null;

  const { skippedKeys } = adaptPresetSettings(preset.settings, confirmedSettings, amplifier.inputs);
  const isSameModel = preset.ampModel === amplifier.ampModel;
  if (isSameModel && skippedKeys.length === 0) return null;

  const skippedLabels = skippedKeys.map((key) => getSettingLabel(key, preset.inputs));
  return {
    title: isSameModel
      ? 'This amplifier lacks some of the preset’s settings.'
      : `This preset was made for the ${preset.ampModel}.`,
    message:
      skippedLabels.length > 0
        ? `Skipped: ${skippedLabels.join(', ')}.`
        : `Settings that only the ${amplifier.ampModel} has stay as they are.`,
  };
}
