import { LoudnessWarning } from '@/components/feedback/LoudnessWarning';
import { Notice } from '@/components/feedback/Notice';
import { usePrompts } from '@/components/feedback/usePrompts';
import { useSaveFlows } from '@/components/presets/useSaveFlows';
import { createComparison } from '@/domain/presets/comparison';
import type { PresetProgram } from '@/domain/presets/preset';
import { findLoudChanges } from '@/domain/settings/loudness';
import { useActions } from '@/hooks/appContext';
import { useConfirmedSettings, useInputs } from '@/hooks/settingHooks';
import { useDialogs } from '@/hooks/useDialogs';

import { ApplyDialog } from './ApplyDialog';
import { useModelMismatch } from './useModelMismatch';

/** The dialog sequences that send `preset` to the amplifier. */
export function useApplyFlows(preset: PresetProgram) {
  const { startComparison } = useActions().comparison;
  const { showDialog } = useDialogs();
  const { requestConfirmation } = usePrompts();
  const { offerToSave } = useSaveFlows();
  const confirmedSettings = useConfirmedSettings();
  const inputs = useInputs();
  const mismatch = useModelMismatch(preset);

  async function applyPreset() {
    if (!(await offerToSave(preset))) return;
    await showDialog((onClose) => <ApplyDialog preset={preset} onClose={onClose} />);
  }

  async function confirmComparison() {
    const { settings } = createComparison(preset, confirmedSettings, inputs);
    const loudChanges = findLoudChanges(settings.a, settings.b);
    if (loudChanges.length === 0 && !mismatch) return true;
    return requestConfirmation({
      title: `Compare with “${preset.name}”?`,
      message: 'The master volume and the input stay as they are. On side B:',
      content: (
        <>
          {mismatch && <Notice {...mismatch} />}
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
