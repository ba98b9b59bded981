import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/feedback/Notice';
import type { PresetProgram } from '@/domain/presets/preset';
import { getSettingLabel } from '@/domain/settings/definitions';

import { useAdaptedPreset } from './useAdaptedPreset';

export function MismatchWarning({ preset }: { preset: PresetProgram }) {
  const { hasMismatch, isOtherModel, skippedKeys } = useAdaptedPreset(preset);
  if (!hasMismatch) return null;
  const skippedLabels = skippedKeys.map((key) => getSettingLabel(key, preset.inputs));
  return (
    <Notice
      title={
        isOtherModel
          ? `This preset was made for the ${preset.ampModel}.`
          : 'This amplifier lacks some of the preset’s settings.'
      }
    >
      <AppText variant="caption">
        {skippedLabels.length > 0
          ? `Skipped: ${skippedLabels.join(', ')}.`
          : 'Settings that the preset doesn’t have stay as they are.'}
      </AppText>
    </Notice>
  );
}
