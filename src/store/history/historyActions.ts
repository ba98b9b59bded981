import { createSettings } from '@/domain/settings/operations';
import { satisfiesSubsonicRule } from '@/domain/settings/subsonicRule';

import type { HistoryState, HistoryStep } from './historyStore';
import { selectPreset } from '../presets/presetStore';
import { selectCanStartOperation } from '../session/sessionStore';
import type { PlanRunner } from '../settings/planRunner';
import type { ActionContext } from '../stores';

type StackName = keyof HistoryState;

function invertStep({ changes, presetChange }: HistoryStep): HistoryStep {
  return {
    changes: changes.map(({ key, value, previousValue }) => ({
      key,
      value: previousValue,
      previousValue: value,
    })),
    presetChange: presetChange && { previousId: presetChange.id, id: presetChange.previousId },
  };
}

export function createHistoryActions(
  context: ActionContext,
  { runExclusive, writeSettings }: PlanRunner,
) {
  const { historyStore, presetStore, sessionStore, settingsStore, showToast } = context;

  function removeLastStep(stackName: StackName) {
    historyStore.setState((history) => ({ [stackName]: history[stackName].slice(0, -1) }));
  }

  /** Reverts the last step of `sourceStack`, and pushes its inverse onto `destinationStack`. */
  async function revertStep(sourceStack: StackName, destinationStack: StackName) {
    const step = historyStore.getState()[sourceStack].at(-1);
    if (!step || !selectCanStartOperation(sessionStore.getState())) return;

    const inverseStep = invertStep(step);
    const target = createSettings(inverseStep.changes);
    if (!satisfiesSubsonicRule({ ...settingsStore.getState().confirmedSettings, ...target })) {
      removeLastStep(sourceStack);
      showToast('info', 'That step was skipped: subsonic and crossover would be too close.');
      return;
    }

    const { isComplete, appliedChanges } = await writeSettings(target);
    if (appliedChanges.length > 0) sessionStore.setState({ dirty: true });
    if (!isComplete) {
      showToast('error', 'The amplifier didn’t take the whole step. Try again.');
      return;
    }
    removeLastStep(sourceStack);
    historyStore.setState((history) => ({
      [destinationStack]: [...history[destinationStack], inverseStep],
    }));
    if (inverseStep.presetChange) {
      const preset = selectPreset(presetStore.getState(), inverseStep.presetChange.id);
      sessionStore.setState({ activePresetId: preset?.id ?? null });
    }
  }

  return {
    undoStep: () => runExclusive(() => revertStep('undoSteps', 'redoSteps')),
    redoStep: () => runExclusive(() => revertStep('redoSteps', 'undoSteps')),
  };
}
