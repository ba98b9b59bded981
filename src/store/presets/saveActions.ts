import type { PresetDetails, PresetProgram } from '@/domain/presets/preset';

import type { PresetActions } from './presetActions';
import { getUserTuning } from '../session/userTuning';
import type { PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

/** Each action resolves with whether the preset was written to storage. */
export function createSaveActions(
  context: ActionContext,
  { runExclusive }: PlanRunner,
  presets: PresetActions,
) {
  const { sessionStore, showToast } = context;

  function captureTuning() {
    return runExclusive(() => getUserTuning(context));
  }

  function markTuningSaved({ id }: PresetProgram) {
    const { amplifierChange, conflict } = sessionStore.getState();
    if (amplifierChange) {
      sessionStore.setState({ amplifierChange: { ...amplifierChange, hasUnsavedTuning: false } });
      return;
    }
    sessionStore.setState({
      activePresetId: id,
      dirty: false,
      conflict: conflict && { ...conflict, wasDirty: false },
    });
  }

  function reportSave({ name }: PresetProgram, isStored: boolean) {
    if (isStored) showToast('success', `Saved “${name}”.`);
    return isStored;
  }

  async function saveCurrentAsNew(details: PresetDetails) {
    const tuning = await captureTuning();
    const preset = tuning && presets.createPreset(details, tuning);
    if (!preset) return false;
    markTuningSaved(preset);
    return reportSave(preset, await presets.storePreset(preset));
  }

  async function overwriteWithCurrent(preset: PresetProgram) {
    const tuning = await captureTuning();
    if (!tuning) return false;
    markTuningSaved(preset);
    return reportSave(preset, await presets.updatePreset(preset.id, tuning));
  }

  return { saveCurrentAsNew, overwriteWithCurrent };
}
