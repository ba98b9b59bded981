import type { AmpSettings, SettingChange, SettingKey } from '@/domain/settings/ampSettings';
import { getSettingLabel } from '@/domain/settings/definitions';
import {
  createSettings,
  invertChanges,
  mergeSettings,
  omitSettings,
} from '@/domain/settings/operations';
import { isFilterKey, satisfiesSubsonicRule } from '@/domain/settings/subsonicRule';

import type { HistoryState, HistoryStep } from './historyStore';
import { selectPreset } from '../presets/presetStore';
import { selectCanStartOperation } from '../session/sessionStore';
import type { PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

type StackName = keyof HistoryState;

/** Finds the changes that something outside the history, such as the remote, has made unsafe. */
function findUnsafeKeys(changes: SettingChange[], settings: AmpSettings): SettingKey[] {
  const breaksSubsonicRule = !satisfiesSubsonicRule(mergeSettings(settings, changes));
  const { masterVolume = 0 } = settings;
  return changes
    .filter(({ key, value, previousValue }) => {
      if (key === 'masterVolume') {
        return masterVolume !== previousValue && Number(value) > masterVolume;
      }
      return breaksSubsonicRule && isFilterKey(key);
    })
    .map(({ key }) => key);
}

export function createHistoryActions(
  context: ActionContext,
  { runExclusive, writeSettings }: PlanRunner,
) {
  const { historyStore, presetStore, sessionStore, settingsStore, showToast } = context;

  function getSafeTarget(step: HistoryStep): AmpSettings {
    const changes = invertChanges(step.changes);
    const unsafeKeys = findUnsafeKeys(changes, settingsStore.getState().confirmedSettings);
    for (const key of unsafeKeys) {
      const label = getSettingLabel(key);
      showToast('info', `${label} stays as it is, because the amplifier has changed since.`);
    }
    return omitSettings(createSettings(changes), unsafeKeys);
  }

  /** Activates `presetId` if that preset still exists, and returns the id that it replaces. */
  function swapActivePreset(presetId: string | null): string | null {
    const { activePresetId } = sessionStore.getState();
    const preset = selectPreset(presetStore.getState(), presetId);
    sessionStore.setState({ activePresetId: preset?.id ?? null });
    return activePresetId;
  }

  /** Reverts the last step of `sourceStack`, and pushes what that changed onto `destinationStack`. */
  async function moveLastStep(sourceStack: StackName, destinationStack: StackName) {
    const step = historyStore.getState()[sourceStack].at(-1);
    if (!step || !selectCanStartOperation(sessionStore.getState())) return;

    const { isComplete, appliedChanges } = await writeSettings(getSafeTarget(step));
    const inverseStep: HistoryStep = { changes: appliedChanges };
    if (isComplete) {
      historyStore.setState((history) => ({ [sourceStack]: history[sourceStack].slice(0, -1) }));
      if (step.previousPresetId !== undefined) {
        inverseStep.previousPresetId = swapActivePreset(step.previousPresetId);
      }
    } else {
      showToast('error', 'The amplifier didn’t take the whole step. Try again.');
    }

    if (appliedChanges.length === 0) return;
    sessionStore.setState({ dirty: true });
    historyStore.setState((history) => ({
      [destinationStack]: [...history[destinationStack], inverseStep],
    }));
  }

  return {
    undoStep: () => runExclusive(() => moveLastStep('undoSteps', 'redoSteps')),
    redoStep: () => runExclusive(() => moveLastStep('redoSteps', 'undoSteps')),
  };
}
