import { adaptPresetSettings } from '@/domain/presets/adaptation';
import type { PresetProgram } from '@/domain/presets/preset';
import type { AmpSettings, SettingChange } from '@/domain/settings/ampSettings';
import { hasDifferences } from '@/domain/settings/operations';

import { selectPreset } from './presetStore';
import { recordStep } from '../history/historyStore';
import { selectInputs } from '../session/sessionStore';
import type { Stores } from '../stores';

export function getPresetTarget(
  { sessionStore, settingsStore }: Stores,
  preset: PresetProgram,
): AmpSettings {
  const { confirmedSettings } = settingsStore.getState();
  return adaptPresetSettings(
    preset.settings,
    confirmedSettings,
    selectInputs(sessionStore.getState()),
  ).target;
}

/** Makes a preset active after `changes` have applied it, and records them as one undo step. */
export function activatePreset(stores: Stores, presetId: string, changes: SettingChange[]) {
  const { historyStore, presetStore, sessionStore, settingsStore } = stores;
  const previousPresetId = sessionStore.getState().activePresetId;
  recordStep(historyStore, { changes, previousPresetId });

  // The preset can have been deleted during a comparison.
  const preset = selectPreset(presetStore.getState(), presetId);
  const { confirmedSettings } = settingsStore.getState();
  sessionStore.setState({
    activePresetId: preset?.id ?? null,
    dirty: !preset || hasDifferences(confirmedSettings, getPresetTarget(stores, preset)),
  });
}
