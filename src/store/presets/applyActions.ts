import type { PresetProgram } from '@/domain/presets/preset';
import { omitSettings } from '@/domain/settings/operations';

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
    if (isComplete) {
      activatePreset(context, preset.id, appliedChanges);
      showToast('success', `Applied “${preset.name}”.`);
    } else if (appliedChanges.length > 0) {
      recordStep(historyStore, { changes: appliedChanges });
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
