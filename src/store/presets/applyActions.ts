import type { PresetProgram } from '@/domain/presets/preset';
import type { SettingChange } from '@/domain/settings/ampSettings';
import { combineChanges, omitSettings } from '@/domain/settings/operations';

import { activatePreset, getPresetTarget } from './activatePreset';
import { recordStep } from '../history/historyStore';
import { selectCanStartOperation } from '../session/sessionStore';
import type { PlanProgress, PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

interface ApplyOptions {
  shouldKeepVolume?: boolean;
  onProgress?: (progress: PlanProgress) => void;
}

export function createApplyActions(
  context: ActionContext,
  { runExclusive, writeSettings }: PlanRunner,
) {
  const { historyStore, sessionStore, showToast } = context;

  /** Removes and returns the changes of a failed attempt, so that it and its retry are one step. */
  function takePartialChanges(presetId: string): SettingChange[] {
    const { undoSteps } = historyStore.getState();
    const lastStep = undoSteps.at(-1);
    if (lastStep?.partialPresetId !== presetId) return [];
    historyStore.setState({ undoSteps: undoSteps.slice(0, -1) });
    return lastStep.changes;
  }

  async function writePreset(
    preset: PresetProgram,
    { shouldKeepVolume, onProgress }: ApplyOptions,
  ) {
    if (!selectCanStartOperation(sessionStore.getState())) return false;
    const target = omitSettings(
      getPresetTarget(context, preset),
      shouldKeepVolume ? ['masterVolume'] : [],
    );
    const { isComplete, appliedChanges } = await writeSettings(target, {
      shouldVerify: true,
      onProgress,
    });
    const changes = combineChanges(takePartialChanges(preset.id), appliedChanges);
    if (isComplete) {
      activatePreset(context, preset.id, changes);
      showToast('success', `Applied “${preset.name}”.`);
    } else if (changes.length > 0) {
      recordStep(historyStore, { changes, partialPresetId: preset.id });
      sessionStore.setState({ dirty: true });
    }
    return isComplete;
  }

  /** Resolves with whether a re-read proved that the amplifier holds the preset's values. */
  function applyPreset(preset: PresetProgram, options: ApplyOptions = {}): Promise<boolean> {
    return runExclusive(() => writePreset(preset, options));
  }

  return { applyPreset };
}
