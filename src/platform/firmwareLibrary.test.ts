import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createFirmwareLibrary } from './firmwareLibrary';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const CHECKSUM = 'ab'.repeat(32);
const MODULE_IMAGE = { target: 'module', version: '1.2', sizeBytes: 1, checksum: CHECKSUM };
const GATEWAY_IMAGE = { ...MODULE_IMAGE, target: 'gateway' };
const MANIFEST = [
  { ...MODULE_IMAGE, fileName: 'module_1_2.bin' },
  { ...GATEWAY_IMAGE, fileName: 'gateway_1_2.bin' },
];
const ASSET_IDS = { 'module_1_2.bin': 1, 'gateway_1_2.bin': 2 };
const BYTES_BY_URI = { 'file:///1.bin': Uint8Array.of(10), 'file:///2.bin': Uint8Array.of(20) };

function createLibrary(manifest = MANIFEST) {
  return createFirmwareLibrary({ manifest, getAssetId: (fileName) => ASSET_IDS[fileName] });
}

beforeEach(() => {
  Asset.fromModule.mockImplementation((assetId) => ({
    downloadAsync: async () => ({ localUri: `file:///${assetId}.bin` }),
  }));
  File.mockImplementation((uri) => ({ bytes: async () => BYTES_BY_URI[uri] }));
});

test('an empty manifest has no images', () => {
  expect(createLibrary([]).images).toEqual([]);
});

test('lists every manifest entry as a bundled image', () => {
  expect(createLibrary().images).toEqual([
    { ...MODULE_IMAGE, source: 'bundled' },
    { ...GATEWAY_IMAGE, source: 'bundled' },
  ]);
});

test.each([
  ['target', 'amplifier'],
  ['version', 'latest'],
  ['sizeBytes', 0],
  ['checksum', 'abc'],
])('refuses a manifest whose %s is %j', (field, value) => {
  expect(() => createLibrary([{ ...MANIFEST[0], [field]: value }])).toThrow(field);
});

test('loads the bytes of the requested image', async () => {
  expect(await createLibrary().loadImage(GATEWAY_IMAGE)).toEqual(Uint8Array.of(20));
});

test('rejects an image that the manifest does not list', async () => {
  await expect(createLibrary().loadImage({ ...MODULE_IMAGE, version: '9.9' })).rejects.toThrow(
    'Firmware manifest has no module image 9.9',
  );
});
