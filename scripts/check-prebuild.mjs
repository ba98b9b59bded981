// Generates the native projects in a temporary copy and checks the settings that a release needs.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { checkAndroidProject } from './lib/checkAndroidProject.mjs';
import { checkIosProject } from './lib/checkIosProject.mjs';
import { runExpo, runInTemporaryCopy } from './lib/temporaryCopy.mjs';

await runInTemporaryCopy(async (projectDirectory) => {
  await runExpo(projectDirectory, ['prebuild', '--no-install']);

  const assetNames = await readdir(path.join(projectDirectory, 'assets/fonts'));
  const fontFileNames = assetNames.filter((name) => name.endsWith('.ttf')).sort();
  await checkAndroidProject(path.join(projectDirectory, 'android'), fontFileNames);
  await checkIosProject(path.join(projectDirectory, 'ios'), fontFileNames);
});
