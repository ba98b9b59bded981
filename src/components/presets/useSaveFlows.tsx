import type { PresetDetails, PresetProgram } from '@/domain/presets/preset';
import { useActions, useStores } from '@/hooks/appContext';
import { useDialogs } from '@/hooks/useDialogs';
import { selectPreset } from '@/store/presets/presetStore';
import { selectHasUnsavedTuning } from '@/store/session/sessionStore';
import { selectHasPendingValues } from '@/store/settings/settingsStore';

import { PresetSheet } from './PresetSheet';
import { usePrompts } from '../feedback/usePrompts';

/** The dialog sequences that save the current tuning. Each resolves with whether it completed. */
export function useSaveFlows() {
  const { presets, save } = useActions();
  const { presetStore, sessionStore, settingsStore } = useStores();
  const { showDialog } = useDialogs();
  const { requestChoice } = usePrompts();

  /** Overwriting a preset of another model would drop the settings that this model lacks. */
  function findOverwritablePreset(): PresetProgram | undefined {
    const { activePresetId, amplifier } = sessionStore.getState();
    const preset = selectPreset(presetStore.getState(), activePresetId);
    return preset?.ampModel === amplifier?.ampModel ? preset : undefined;
  }

  async function saveAsNew(): Promise<boolean> {
    if (!presets.checkCapacity()) return false;
    const details = await showDialog<PresetDetails | null>((onClose) => (
      <PresetSheet onClose={onClose} />
    ));
    return details !== null && save.saveCurrentAsNew(details);
  }

  /** Overwrites the active preset after a question, or saves a new one. */
  async function saveTuning(): Promise<boolean> {
    const preset = findOverwritablePreset();
    if (!preset) return saveAsNew();
    const choice = await requestChoice({
      title: `Overwrite “${preset.name}”?`,
      message: 'Its saved settings will be replaced with the current ones.',
      choices: [
        { value: 'saveAsNew', label: 'Save as new' },
        { value: 'overwrite', label: 'Overwrite', variant: 'primary' },
      ],
    });
    if (choice === 'saveAsNew') return saveAsNew();
    return choice === 'overwrite' && save.overwriteWithCurrent(preset);
  }

  /**
   * Offers to save unsaved edits before they are replaced, and resolves with whether to proceed.
   * `incomingPreset`, which is about to be applied, is never overwritten.
   */
  async function offerToSave(incomingPreset?: PresetProgram): Promise<boolean> {
    const hasPendingValues = selectHasPendingValues(settingsStore.getState());
    if (!hasPendingValues && !selectHasUnsavedTuning(sessionStore.getState())) return true;
    const activePreset = findOverwritablePreset();
    const preset = activePreset?.id === incomingPreset?.id ? undefined : activePreset;
    const choice = await requestChoice({
      title: 'Save your tuning first?',
      message: preset
        ? `Saving overwrites “${preset.name}” with your changes.`
        : 'Saving keeps it as a new preset.',
      choices: [
        { value: 'discard', label: 'Don’t save' },
        { value: 'save', label: 'Save', variant: 'primary' },
      ],
    });
    if (choice !== 'save') return choice === 'discard';
    return preset ? save.overwriteWithCurrent(preset) : saveAsNew();
  }

  return { saveAsNew, saveTuning, offerToSave };
}
