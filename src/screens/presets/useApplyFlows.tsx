import { LoudnessWarning } from '@/components/feedback/LoudnessWarning';
import { usePrompts } from '@/components/feedback/usePrompts';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { COMPARISON_SHARED_KEYS } from '@/domain/presets/comparison';
import type { PresetProgram } from '@/domain/presets/preset';
import { findLoudChanges } from '@/domain/settings/loudness';
import { omitSettings } from '@/domain/settings/operations';
import { useActions } from '@/hooks/appContext';
import { useConfirmedSettings } from '@/hooks/settingHooks';
import { useDialogs } from '@/hooks/useDialogs';

import { ApplyDialog } from './ApplyDialog';
import { MismatchWarning } from './MismatchWarning';
import { useAdaptedPreset } from './useAdaptedPreset';

/** The dialog sequences that send `preset` to the amplifier. */
export function useApplyFlows(preset: PresetProgram) {
  const { startComparison } = useActions().comparison;
  const { showDialog } = useDialogs();
  const { requestConfirmation } = usePrompts();
  const { offerToSave } = useSaveFlows();
  const confirmedSettings = useConfirmedSettings();
  const { target, hasMismatch } = useAdaptedPreset(preset);

  async function applyPreset() {
    if (!(await offerToSave(preset))) return;
    await showDialog((onClose) => <ApplyDialog preset={preset} onClose={onClose} />);
  }

  async function confirmComparison() {
    const sideBTarget = omitSettings(target, COMPARISON_SHARED_KEYS);
    const loudChanges = findLoudChanges(confirmedSettings, sideBTarget);
    if (loudChanges.length === 0 && !hasMismatch) return true;
    return requestConfirmation({
      title: `Compare with “${preset.name}”?`,
      message: 'The master volume and the input stay as they are. On side B:',
      content: (
        <>
          <MismatchWarning preset={preset} />
          <LoudnessWarning loudChanges={loudChanges} />
        </>
      ),
      confirmLabel: 'Compare',
    });
  }

  async function comparePreset() {
    if (await confirmComparison()) await startComparison(preset);
  }

  return { applyPreset, comparePreset };
}
