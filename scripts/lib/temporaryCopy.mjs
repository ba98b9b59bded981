import { execFile } from 'node:child_process';
import { cp, mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXCLUDED_PATHS = [
  '.expo',
  '.git',
  'android',
  'coverage',
  'dist',
  'ios',
  'node_modules',
  'screenshots',
].map((name) => path.join(PROJECT_DIRECTORY, name));

/** Calls `callback` with the path of an empty directory, which is deleted afterwards. */
export async function runInTemporaryDirectory(callback) {
  const directory = await realpath(await mkdtemp(path.join(tmpdir(), 'faceplate-')));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Calls `callback` with the path of a copy of the project that shares its `node_modules`. */
export function runInTemporaryCopy(callback) {
  return runInTemporaryDirectory(async (copyDirectory) => {
    await cp(PROJECT_DIRECTORY, copyDirectory, {
      recursive: true,
      filter: (sourcePath) => !EXCLUDED_PATHS.includes(sourcePath),
    });
    await symlink(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(copyDirectory, 'node_modules'),
      'junction',
    );
    return callback(copyDirectory);
  });
}

/** Runs a Node script without output. A failure rejects with the script's stdout and stderr. */
export async function runNode(projectDirectory, nodeArguments) {
  await promisify(execFile)(process.execPath, nodeArguments, {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runExpo(projectDirectory, expoArguments) {
  return runNode(projectDirectory, ['node_modules/expo/bin/cli', ...expoArguments]);
}
