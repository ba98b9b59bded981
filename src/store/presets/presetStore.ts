import { createStore } from 'zustand/vanilla';

import { MAX_PRESET_COUNT, type PresetProgram } from '@/domain/presets/preset';

export interface PresetState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Ordered by newest update. */
  presets: PresetProgram[];
  /** The presets whose latest version exists only in memory, because its write failed. */
  failedWriteIds: string[];
  /** Stored records that could not be parsed. They are left in storage. */
  corruptCount: number;
  /** Stored records with a newer schema version. They are left in storage. */
  newerCount: number;
}

export function createPresetStore() {
  return createStore<PresetState>(() => ({
    loadStatus: 'loading',
    presets: [],
    failedWriteIds: [],
    corruptCount: 0,
    newerCount: 0,
  }));
}

export function selectPreset(
  { presets }: PresetState,
  id: string | null,
): PresetProgram | undefined {
  return presets.find((preset) => preset.id === id);
}

export function selectRecordCount({ presets, corruptCount, newerCount }: PresetState): number {
  return presets.length + corruptCount + newerCount;
}

export function selectIsFull(state: PresetState): boolean {
  return selectRecordCount(state) >= MAX_PRESET_COUNT;
}
