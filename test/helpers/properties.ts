import * as fc from 'fast-check';

import { getSettingDefinition } from '@/domain/settings/definitions';
import { TUNED_SA_250 } from '@dev/module/amplifierProfiles';

const { inputs, factorySettings, initialOverrides } = TUNED_SA_250;

export const TUNED_SETTINGS = { ...factorySettings, ...initialOverrides };

export function createValueArbitrary(key) {
  const definition = getSettingDefinition(key, inputs);
  const { kind, min, max, step, options } = definition;
  if (kind === 'toggle') return fc.boolean();
  if (kind === 'choice') return fc.constantFrom(...options.map(({ value }) => value));
  if (kind === 'number') {
    return fc.integer({ min: min / step, max: max / step }).map((stepCount) => stepCount * step);
  }
  const inputIds = inputs.map(({ id }) => id);
  return fc.shuffledSubarray(inputIds, { minLength: inputIds.length }).map((ids) => ids.join(','));
}

export function hasValidFilters(settings) {
  return settings['sub.subsonicHz'] < settings['sub.crossoverHz'] - 10;
}

const VALUE_ARBITRARIES = {
  ...Object.fromEntries(
    Object.keys(factorySettings).map((key) => [key, createValueArbitrary(key)]),
  ),
  // Half of the crossovers are low enough for the subsonic rule to matter.
  'sub.crossoverHz': fc.oneof(fc.integer({ min: 40, max: 50 }), fc.integer({ min: 40, max: 200 })),
};

/** Complete, valid settings of an SA-250. */
export const settingsArbitrary = fc
  .record(VALUE_ARBITRARIES, { noNullPrototype: true })
  .filter(hasValidFilters);
