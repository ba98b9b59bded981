import { type ComparisonSide, createComparison } from '@/domain/presets/comparison';
import type { PresetProgram } from '@/domain/presets/preset';
import { diffSettings, hasDifferences } from '@/domain/settings/operations';

import { activatePreset } from './activatePreset';
import { selectCanStartOperation, selectInputs, selectIsWritable } from '../session/sessionStore';
import type { PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

export function createComparisonActions(
  context: ActionContext,
  { runExclusive, writeSettings }: PlanRunner,
) {
  const { sessionStore, settingsStore, showToast } = context;

  async function writeSide(side: ComparisonSide, shouldVerify: boolean): Promise<boolean> {
    const session = sessionStore.getState();
    if (!session.comparison || !selectIsWritable(session)) return false;
    const { isComplete } = await writeSettings(session.comparison.settings[side], { shouldVerify });
    if (!isComplete) {
      showToast('error', `The amplifier didn’t finish switching to ${side.toUpperCase()}.`);
    }
    return isComplete;
  }

  /** Reads the request when it runs, so that only the latest of several queued taps is written. */
  async function writeRequestedSide() {
    const side = sessionStore.getState().requestedSide;
    if (!side) return;
    await writeSide(side, false);
    if (sessionStore.getState().requestedSide === side) {
      sessionStore.setState({ requestedSide: null });
    }
  }

  function selectSide(side: ComparisonSide): Promise<void> {
    sessionStore.setState({ requestedSide: side });
    return runExclusive(writeRequestedSide);
  }

  /** Captures the amplifier's settings as side A, and switches to `preset` as side B. */
  function startComparison(preset: PresetProgram): Promise<void> {
    return runExclusive(async () => {
      const session = sessionStore.getState();
      if (!selectCanStartOperation(session)) return;
      const { confirmedSettings } = settingsStore.getState();
      const comparison = createComparison(preset, confirmedSettings, selectInputs(session));
      if (!hasDifferences(comparison.settings.a, comparison.settings.b)) {
        showToast('info', `Apart from volume and input, “${preset.name}” matches the amplifier.`);
        return;
      }
      sessionStore.setState({ comparison, requestedSide: 'b' });
      await writeRequestedSide();
    });
  }

  /** Ends the comparison once a re-read proves that the amplifier holds `side`. */
  function endComparison(side: ComparisonSide): Promise<void> {
    return runExclusive(async () => {
      const { comparison } = sessionStore.getState();
      if (!comparison || !(await writeSide(side, true))) return;
      sessionStore.setState({ comparison: null });
      const { preset, settings } = comparison;
      if (side === 'b') activatePreset(context, preset.id, diffSettings(settings.a, settings.b));
    });
  }

  return { startComparison, selectSide, endComparison };
}
