import type { AmpInput, Amplifier, EqCurve } from '../amplifier';
import type { AmpSettings } from '../settings/ampSettings';
import { getEffectiveCurve } from '../settings/equalizer';

/** Android's AsyncStorage database holds 6 MB, and a record is under 3 kB. */
export const MAX_PRESET_COUNT = 2000;

/** An amplifier's settings, with the context that displays them without a connection. */
export interface Tuning {
  ampModel: string;
  settings: AmpSettings;
  eqCurve: EqCurve;
  inputs: AmpInput[];
}

export interface PresetDetails {
  name: string;
  notes: string;
}

export interface PresetProgram extends Tuning, PresetDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export function createTuning(amplifier: Amplifier, settings: AmpSettings): Tuning {
  const { ampModel, inputs, factoryEq } = amplifier;
  return { ampModel, settings, eqCurve: getEffectiveCurve(settings, factoryEq), inputs };
}

export function sortByNewestUpdate(presets: PresetProgram[]): PresetProgram[] {
  return presets
    .map((preset) => ({ preset, updatedAtMs: Date.parse(preset.updatedAt) }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ preset }) => preset);
}
