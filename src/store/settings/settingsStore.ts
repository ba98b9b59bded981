import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FactoryEqCurves } from '@/domain/amplifier';
import {
  type AmpSettings,
  getBandIndex,
  isBandKey,
  type NumberKey,
  type SettingEntry,
} from '@/domain/settings/ampSettings';
import { getEffectiveCurve } from '@/domain/settings/equalizer';
import { mergeSettings } from '@/domain/settings/operations';

export interface SettingsState {
  /** The values that the amplifier last reported or acknowledged. */
  confirmedSettings: AmpSettings;
  /** The last value sent for each key whose final write has no result yet. */
  pendingValues: AmpSettings;
}

export function createSettingsStore() {
  return createStore<SettingsState>(() => ({ confirmedSettings: {}, pendingValues: {} }));
}

export function selectDisplayedSettings(state: SettingsState): AmpSettings {
  return { ...state.confirmedSettings, ...state.pendingValues };
}

export function selectHasPendingValues(state: SettingsState): boolean {
  return Object.keys(state.pendingValues).length > 0;
}

/** Returns the value that a knob or slider shows. A slider shows the audible curve in any mode. */
export function selectDisplayedNumber(
  state: SettingsState,
  key: NumberKey,
  factoryEq: FactoryEqCurves | undefined,
): number | undefined {
  const settings = selectDisplayedSettings(state);
  if (!isBandKey(key) || !factoryEq || !(key in settings)) return settings[key];
  return getEffectiveCurve(settings, factoryEq)[getBandIndex(key)];
}

export function confirmSetting(settingsStore: StoreApi<SettingsState>, entry: SettingEntry) {
  settingsStore.setState(({ confirmedSettings }) => ({
    confirmedSettings: mergeSettings(confirmedSettings, [entry]),
  }));
}
