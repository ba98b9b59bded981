import { z } from 'zod';

import { parseJson } from '@/domain/parseJson';
import type { PresetProgram } from '@/domain/presets/preset';
import { eqCurveSchema, inputsSchema, rawSettingsSchema } from '@/domain/schemas';
import { parseSettings } from '@/domain/settings/validation';
import type { KeyValueStorage } from '@/services/services';

const KEY_PREFIX = 'faceplate.preset.';
const SCHEMA_VERSION = 1;
/** AsyncStorage's `multiGet` takes quadratic time in the number of keys. */
const READ_BATCH_SIZE = 100;

const newerRecordSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

const recordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  preset: z.object({
    id: z.string(),
    name: z.string().min(1),
    notes: z.string(),
    ampModel: z.string(),
    settings: rawSettingsSchema,
    eqCurve: eqCurveSchema,
    inputs: inputsSchema,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  }),
});

export interface StoredPresets {
  presets: PresetProgram[];
  corruptCount: number;
  newerCount: number;
}

function getStorageKey(presetId: string): string {
  return `${KEY_PREFIX}${presetId}`;
}

function parseRecord(key: string, record: unknown): PresetProgram | null {
  const preset = recordSchema.safeParse(record).data?.preset;
  // Saving a preset whose id does not match its key would overwrite another record.
  if (!preset || getStorageKey(preset.id) !== key) return null;
  const settings = parseSettings(preset.settings, preset.inputs);
  return settings && { ...preset, settings };
}

async function listStorageKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function readRecords(storage: KeyValueStorage) {
  const keys = await listStorageKeys(storage);
  const records = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    records.push(...(await storage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
  }
  return records;
}

export async function readPresets(storage: KeyValueStorage): Promise<StoredPresets> {
  const result: StoredPresets = { presets: [], corruptCount: 0, newerCount: 0 };
  for (const [key, json] of await readRecords(storage)) {
    const record = parseJson(json ?? '');
    const preset = parseRecord(key, record);
    if (preset) result.presets.push(preset);
    else if (newerRecordSchema.safeParse(record).success) result.newerCount += 1;
    else result.corruptCount += 1;
  }
  return result;
}

export function writePreset(storage: KeyValueStorage, preset: PresetProgram): Promise<void> {
  return storage.setItem(
    getStorageKey(preset.id),
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, preset }),
  );
}

export function removePreset(storage: KeyValueStorage, presetId: string): Promise<void> {
  return storage.multiRemove([getStorageKey(presetId)]);
}

export async function removeAllPresets(storage: KeyValueStorage): Promise<void> {
  const keys = await listStorageKeys(storage);
  if (keys.length > 0) await storage.multiRemove(keys);
}
