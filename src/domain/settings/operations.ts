import type { AmpSettings, SettingChange, SettingEntry, SettingKey } from './ampSettings';
import { isSettingKey } from './definitions';

export function listSettingKeys(settings: AmpSettings): SettingKey[] {
  return Object.keys(settings).filter(isSettingKey);
}

export function listSettings(settings: AmpSettings): SettingEntry[] {
  return listSettingKeys(settings).flatMap((key) => {
    const value = settings[key];
    return value === undefined ? [] : [{ key, value }];
  });
}

export function mergeSettings(settings: AmpSettings, entries: SettingEntry[]): AmpSettings {
  return { ...settings, ...Object.fromEntries(entries.map(({ key, value }) => [key, value])) };
}

export function createSettings(entries: SettingEntry[]): AmpSettings {
  return mergeSettings({}, entries);
}

export function pickSettings(settings: AmpSettings, keys: readonly SettingKey[]): AmpSettings {
  return createSettings(listSettings(settings).filter(({ key }) => keys.includes(key)));
}

export function omitSettings(settings: AmpSettings, keys: readonly SettingKey[]): AmpSettings {
  return createSettings(listSettings(settings).filter(({ key }) => !keys.includes(key)));
}

/** Lists the keys that `current` and `target` both contain, with different values. */
export function diffSettings(current: AmpSettings, target: AmpSettings): SettingChange[] {
  return listSettings(current).flatMap(({ key, value: previousValue }) => {
    const value = target[key];
    return value === undefined || value === previousValue ? [] : [{ key, value, previousValue }];
  });
}

export function hasDifferences(current: AmpSettings, target: AmpSettings): boolean {
  return diffSettings(current, target).length > 0;
}

export function invertChanges(changes: SettingChange[]): SettingChange[] {
  return changes.map((change) => ({
    key: change.key,
    value: change.previousValue,
    previousValue: change.value,
  }));
}

/** Returns the net effect of `earlier` followed by `later`. */
export function combineChanges(earlier: SettingChange[], later: SettingChange[]): SettingChange[] {
  const initialSettings = createSettings(invertChanges([...later, ...earlier]));
  return diffSettings(initialSettings, createSettings([...earlier, ...later]));
}
