import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve(__dirname, '../../scripts/add-firmware.mjs');
const MANIFEST_PATH = 'assets/firmware/manifest.json';

let projectDirectory;

function resolvePath(relativePath) {
  return path.join(projectDirectory, relativePath);
}

function runNode(nodeArguments, callerDirectory = '.') {
  return spawnSync(process.execPath, nodeArguments, {
    cwd: projectDirectory,
    env: { ...process.env, INIT_CWD: resolvePath(callerDirectory) },
    encoding: 'utf8',
  });
}

function addFirmware(...commandArguments) {
  return runNode([SCRIPT_PATH, ...commandArguments]);
}

function readFirmwareFiles() {
  const directory = resolvePath('assets/firmware');
  return Object.fromEntries(
    readdirSync(directory, { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => [name, readFileSync(path.join(directory, name), 'utf8')]),
  );
}

function readManifest() {
  return JSON.parse(readFirmwareFiles()['manifest.json']);
}

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'faceplate-test-'));
  mkdirSync(resolvePath('assets/firmware'), { recursive: true });
  writeFileSync(resolvePath(MANIFEST_PATH), '[]\n');
  writeFileSync(resolvePath('image.bin'), 'abc');
  writeFileSync(resolvePath('empty.bin'), '');
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

test('copies the image', () => {
  addFirmware('module', '1.10.0', 'image.bin');

  expect(readFirmwareFiles()['module_1_10_0.bin']).toBe('abc');
});

test('records the size and the checksum', () => {
  addFirmware('module', '1.10.0', 'image.bin');

  expect(readManifest()).toEqual([
    {
      target: 'module',
      version: '1.10.0',
      fileName: 'module_1_10_0.bin',
      sizeBytes: 3,
      checksum: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    },
  ]);
});

test('keeps earlier entries', () => {
  addFirmware('module', '1.2.0', 'image.bin');

  addFirmware('gateway', '1.2.0', 'image.bin');

  expect(readManifest().map(({ target }) => target)).toEqual(['module', 'gateway']);
});

test("resolves a relative path against the caller's directory", () => {
  const result = runNode([SCRIPT_PATH, 'module', '1.2.0', '../image.bin'], 'assets');

  expect(result.status).toBe(0);
});

test('writes a manifest that passes the format check', () => {
  addFirmware('module', '1.2.0', 'image.bin');

  const result = runNode([require.resolve('prettier/bin/prettier.cjs'), '--check', MANIFEST_PATH]);

  expect(result.status).toBe(0);
});

test.each([
  [['module', '1.2.0'], 'Usage: npm run firmware:add'],
  [['amplifier', '1.2.0', 'image.bin'], 'Invalid target "amplifier"'],
  [['module', '1.2.0-beta', 'image.bin'], 'Invalid version "1.2.0-beta"'],
  [['module', '1.2.0', 'missing.bin'], 'missing.bin: ENOENT'],
  [['module', '1.2.0', 'assets'], 'assets: EISDIR'],
  [['module', '1.2.0', 'empty.bin'], 'empty.bin is empty'],
])('refuses the arguments %j without a change', (commandArguments, expectedMessage) => {
  const result = addFirmware(...commandArguments);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(readFirmwareFiles()).toEqual({ 'manifest.json': '[]\n' });
});

test.each(['1.2.0', '1.2', '1.02.0'])('refuses %s as a duplicate of 1.2.0', (version) => {
  addFirmware('module', '1.2.0', 'image.bin');

  const result = addFirmware('module', version, 'image.bin');

  expect(result.stderr).toContain('already lists module 1.2.0');
});

test.each(['[{', '{}'])('does not overwrite the malformed manifest %s', (content) => {
  writeFileSync(resolvePath(MANIFEST_PATH), content);

  addFirmware('module', '1.2.0', 'image.bin');

  expect(readFirmwareFiles()).toEqual({ 'manifest.json': content });
});

test('does not overwrite an image that the manifest does not list', () => {
  writeFileSync(resolvePath('assets/firmware/module_1_2_0.bin'), 'existing');

  addFirmware('module', '1.2.0', 'image.bin');

  expect(readFirmwareFiles()['module_1_2_0.bin']).toBe('existing');
});

test('removes the copied image when the manifest write fails', () => {
  mkdirSync(resolvePath(`${MANIFEST_PATH}.tmp`));

  addFirmware('module', '1.2.0', 'image.bin');

  expect(readFirmwareFiles()).toEqual({ 'manifest.json': '[]\n' });
});
