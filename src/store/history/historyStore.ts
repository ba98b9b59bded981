import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingChange } from '@/domain/settings/ampSettings';

const MAX_STEP_COUNT = 100;

export interface HistoryStep {
  changes: SettingChange[];
  /** If the step activated a preset, the active preset before it. */
  previousPresetId?: string | null;
  /** Set if the step is the part of a preset that a failed Apply wrote. */
  partialPresetId?: string;
}

/** In both stacks, the last step is the next to be reverted. */
export interface HistoryState {
  undoSteps: HistoryStep[];
  redoSteps: HistoryStep[];
}

export function createHistoryStore() {
  return createStore<HistoryState>(() => ({ undoSteps: [], redoSteps: [] }));
}

export function recordStep(historyStore: StoreApi<HistoryState>, step: HistoryStep) {
  if (step.changes.length === 0) return;
  historyStore.setState(({ undoSteps }) => ({
    undoSteps: [...undoSteps, step].slice(-MAX_STEP_COUNT),
    redoSteps: [],
  }));
}

export function clearHistory(historyStore: StoreApi<HistoryState>) {
  historyStore.setState(historyStore.getInitialState());
}
