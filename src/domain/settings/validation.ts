import type { AmpInput } from '../amplifier';
import {
  type AmpSettings,
  parseInputOrder,
  type SettingEntry,
  type SettingKey,
  type SettingValue,
} from './ampSettings';
import { getSettingDefinition, isSettingKey, type NumberRange } from './definitions';
import { createSettings } from './operations';
import { satisfiesSubsonicRule } from './subsonicRule';

export function roundToStep(value: number, step: number): number {
  'worklet';
  // Adding 0 converts -0 to 0.
  return Math.round(value / step) * step + 0;
}

export function clampToRange(value: number, range: NumberRange): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}

function listsEveryInputOnce(inputOrder: string, inputs: AmpInput[]): boolean {
  const inputIds = parseInputOrder(inputOrder);
  return inputIds.length === inputs.length && inputs.every(({ id }) => inputIds.includes(id));
}

export function isValidSettingValue(
  key: SettingKey,
  value: unknown,
  inputs: AmpInput[],
): value is SettingValue {
  const definition = getSettingDefinition(key, inputs);
  switch (definition.kind) {
    case 'number':
      return (
        typeof value === 'number' &&
        value === clampToRange(roundToStep(value, definition.step), definition)
      );
    case 'choice':
      return definition.options.some((option) => option.value === value);
    case 'toggle':
      return typeof value === 'boolean';
    case 'inputOrder':
      return typeof value === 'string' && listsEveryInputOnce(value, inputs);
  }
}

/** Ignores unknown keys. Returns null when a known key has an invalid value or breaks a rule. */
export function parseSettings(
  values: Record<string, unknown>,
  inputs: AmpInput[],
): AmpSettings | null {
  const entries: SettingEntry[] = [];
  for (const [key, value] of Object.entries(values)) {
    if (!isSettingKey(key)) continue;
    if (!isValidSettingValue(key, value, inputs)) return null;
    entries.push({ key, value });
  }
  const settings = createSettings(entries);
  return satisfiesSubsonicRule(settings) ? settings : null;
}
