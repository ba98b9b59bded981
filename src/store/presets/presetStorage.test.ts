import { createMemoryStorage } from '@dev/services/fakeStorage';
import version1Records from '@test/fixtures/storage-v1.json';

import { readPresets } from './presetStorage';
import { readPreferences } from '../preferences/preferenceStorage';

const RECORD_KEY = 'faceplate.preset.0f8fad5b-d9cb-469f-a165-70867728950e';
const { preset: VALID_PRESET } = version1Records[RECORD_KEY];

function createStorage(records) {
  return createMemoryStorage(
    new Map(Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)])),
  );
}

test('the presets of format version 1 load unchanged', async () => {
  const expectedPresets = Object.values(version1Records).flatMap((record) => record.preset ?? []);

  const result = await readPresets(createStorage(version1Records));

  expect(result).toEqual({ presets: expectedPresets, corruptCount: 0, newerCount: 0 });
});

test('the preferences of format version 1 load unchanged', async () => {
  expect(await readPreferences(createStorage(version1Records))).toEqual({
    appearance: 'dark',
    hasHaptics: false,
    lastModule: {
      id: 'C4:7F:51:0A:4F:2A',
      name: 'PM-1 4F2A',
      lastConnectedAt: '2027-01-07T16:20:00.000Z',
    },
  });
});

test.each([
  ['an out-of-range value', { settings: { masterVolume: 400 } }],
  ['an id that differs from its key', { id: 'other' }],
  ['an invalid date', { updatedAt: 'yesterday' }],
  ['no inputs', { inputs: [] }],
])('a record with %s counts as corrupt', async (_description, changes) => {
  const record = { schemaVersion: 1, preset: { ...VALID_PRESET, ...changes } };

  const result = await readPresets(createStorage({ [RECORD_KEY]: record }));

  expect(result).toEqual({ presets: [], corruptCount: 1, newerCount: 0 });
});
