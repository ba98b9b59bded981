import type { AmpSettings, NumberKey, SettingKey } from './ampSettings';
import { getNumberDefinition, type NumberRange } from './definitions';

const SUBSONIC_MARGIN_HZ = 10;

export function isFilterKey(key: SettingKey): boolean {
  return key === 'sub.subsonicHz' || key === 'sub.crossoverHz';
}

export function satisfiesSubsonicRule(settings: AmpSettings): boolean {
  const { 'sub.subsonicHz': subsonicHz, 'sub.crossoverHz': crossoverHz } = settings;
  if (subsonicHz === undefined || crossoverHz === undefined) return true;
  return subsonicHz < crossoverHz - SUBSONIC_MARGIN_HZ;
}

/** Returns the range of `key`, narrowed to the values that satisfy the rule. */
export function getAllowedRange(key: NumberKey, settings: AmpSettings): NumberRange {
  const { min, max, step } = getNumberDefinition(key);
  const { 'sub.subsonicHz': subsonicHz, 'sub.crossoverHz': crossoverHz } = settings;
  if (key === 'sub.subsonicHz' && crossoverHz !== undefined) {
    return { min, max: Math.min(max, crossoverHz - SUBSONIC_MARGIN_HZ - step) };
  }
  if (key === 'sub.crossoverHz' && subsonicHz !== undefined) {
    return { min: Math.max(min, subsonicHz + SUBSONIC_MARGIN_HZ + step), max };
  }
  return { min, max };
}

/** Returns the user's message if setting `key` to the unclamped `value` breaks the rule. */
export function findRuleViolation(
  key: NumberKey,
  value: number,
  settings: AmpSettings,
): string | null {
  if (!isFilterKey(key)) return null;
  if (satisfiesSubsonicRule({ ...settings, [key]: value })) return null;
  const rule =
    key === 'sub.subsonicHz'
      ? `Subsonic must stay more than ${SUBSONIC_MARGIN_HZ} Hz below the crossover.`
      : `Crossover must stay more than ${SUBSONIC_MARGIN_HZ} Hz above the subsonic filter.`;
  const { min, max } = getAllowedRange(key, settings);
  return `${rule} Choose ${min} to ${max} Hz.`;
}
