import { createStore } from 'zustand/vanilla';

import type { LastModule } from '@/domain/moduleDevice';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Preferences {
  appearance: Appearance;
  hasHaptics: boolean;
  lastModule: LastModule | null;
}

export interface PreferenceState extends Preferences {
  isLoaded: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  hasHaptics: true,
  lastModule: null,
};

export function createPreferenceStore() {
  return createStore<PreferenceState>(() => ({ ...DEFAULT_PREFERENCES, isLoaded: false }));
}
