// Copies a firmware image into assets/firmware/ and records its size and SHA-256 in the manifest.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const USAGE = 'Usage: npm run firmware:add -- <module|gateway> <version> <file>';
const TARGETS = ['module', 'gateway'];
const VERSION_PATTERN = /^\d+(\.\d+)+$/;
const FIRMWARE_DIRECTORY = 'assets/firmware';
const MANIFEST_PATH = `${FIRMWARE_DIRECTORY}/manifest.json`;

function parseArguments(commandArguments) {
  if (commandArguments.length !== 3) throw new Error(USAGE);
  const [target, version, file] = commandArguments;
  if (!TARGETS.includes(target)) {
    throw new Error(`Invalid target "${target}": expected ${TARGETS.join(' or ')}`);
  }
  if (!VERSION_PATTERN.test(version)) {
    throw new Error(`Invalid version "${version}": expected dot-separated integers, as in 1.10.0`);
  }
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  return { target, version, sourcePath: path.resolve(process.env.INIT_CWD ?? '.', file) };
}

/** Maps versions that the app treats as equal, such as 1.02 and 1.2.0, to one string. */
function normalizeVersion(version) {
  const withoutLeadingZeros = version.split('.').map(Number).join('.');
  return withoutLeadingZeros.replace(/(\.0)+$/, '');
}

async function readImage(sourcePath) {
  const bytes = await readFile(sourcePath).catch((error) => {
    throw new Error(`Cannot read image ${sourcePath}: ${error.code}`);
  });
  if (bytes.length === 0) throw new Error(`Image ${sourcePath} is empty`);
  return bytes;
}

async function readManifest() {
  try {
    const entries = JSON.parse(await readFile(MANIFEST_PATH, 'utf8'));
    if (!Array.isArray(entries)) throw new Error('expected an array');
    return entries;
  } catch (error) {
    throw new Error(`Cannot read ${MANIFEST_PATH}: ${error.message}`);
  }
}

/** The rename is atomic, so an interrupted write leaves the previous manifest intact. */
async function writeManifest(entries) {
  const temporaryPath = `${MANIFEST_PATH}.tmp`;
  await writeFile(temporaryPath, `${JSON.stringify(entries, null, 2)}\n`);
  await rename(temporaryPath, MANIFEST_PATH);
}

async function addImage({ target, version, sourcePath }) {
  const bytes = await readImage(sourcePath);
  const entries = await readManifest();
  const duplicate = entries.find(
    (entry) =>
      entry.target === target && normalizeVersion(entry.version) === normalizeVersion(version),
  );
  if (duplicate) throw new Error(`${MANIFEST_PATH} already lists ${target} ${duplicate.version}`);

  // Android resource names omit dots and hyphens, so 1.1.10 and 1.11.0 need another separator.
  const fileName = `${target}_${version.replaceAll('.', '_')}.bin`;
  const imagePath = `${FIRMWARE_DIRECTORY}/${fileName}`;
  if (existsSync(imagePath)) throw new Error(`${imagePath} exists but is not in the manifest`);

  const checksum = createHash('sha256').update(bytes).digest('hex');
  try {
    await writeFile(imagePath, bytes);
    await writeManifest([
      ...entries,
      { target, version, fileName, sizeBytes: bytes.length, checksum },
    ]);
  } catch (error) {
    await rm(imagePath, { force: true });
    throw error;
  }
  console.log(`Added ${imagePath}: ${bytes.length} bytes, SHA-256 ${checksum}`);
}

try {
  await addImage(parseArguments(process.argv.slice(2)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
