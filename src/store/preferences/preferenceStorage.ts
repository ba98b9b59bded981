import { z } from 'zod';

import { parseJson } from '@/domain/parseJson';
import type { KeyValueStorage } from '@/services/services';

import { APPEARANCES, DEFAULT_PREFERENCES, type Preferences } from './preferenceStore';

/** Each preference has its own key, so that a write never replaces another, unread value. */
const STORAGE_KEYS: Record<keyof Preferences, string> = {
  appearance: 'faceplate.appearance',
  hasHaptics: 'faceplate.haptics',
  lastModule: 'faceplate.lastModule',
};

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch(DEFAULT_PREFERENCES.appearance),
  hasHaptics: z.boolean().catch(DEFAULT_PREFERENCES.hasHaptics),
  lastModule: z
    .object({ id: z.string(), name: z.string(), lastConnectedAt: z.iso.datetime() })
    .nullable()
    .catch(DEFAULT_PREFERENCES.lastModule),
});

/** A missing or invalid value reads as its default. */
export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const records = new Map(await storage.multiGet(Object.values(STORAGE_KEYS)));
  const entries = Object.entries(STORAGE_KEYS).map(([name, key]) => [
    name,
    parseJson(records.get(key) ?? ''),
  ]);
  return preferencesSchema.parse(Object.fromEntries(entries));
}

export function writePreference<Name extends keyof Preferences>(
  storage: KeyValueStorage,
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  return storage.setItem(STORAGE_KEYS[name], JSON.stringify(value));
}

export function removePreferences(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove(Object.values(STORAGE_KEYS));
}
