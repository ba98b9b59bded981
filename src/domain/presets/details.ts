import type { PresetDetails } from './preset';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 200;

/** The user's message for each invalid field. */
export type DetailErrors = Record<keyof PresetDetails, string | null>;

/** Counts code points after composition, so that an emoji or an accented letter counts once. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC')].length;
}

function getComparableName(name: string): string {
  return name.trim().normalize('NFC').replace(/\s+/g, ' ').toUpperCase();
}

export function trimDetails({ name, notes }: PresetDetails): PresetDetails {
  return { name: name.trim(), notes: notes.trim() };
}

function findNameError(name: string, otherPresets: PresetDetails[]): string | null {
  if (name === '') return 'Give the preset a name.';
  if (countCharacters(name) > MAX_NAME_LENGTH) {
    return `Shorten the name to ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  const comparableName = getComparableName(name);
  const duplicate = otherPresets.find((other) => getComparableName(other.name) === comparableName);
  return duplicate ? `You already have a preset called “${duplicate.name}”.` : null;
}

function findNotesError(notes: string): string | null {
  if (countCharacters(notes) <= MAX_NOTES_LENGTH) return null;
  return `Shorten the notes to ${MAX_NOTES_LENGTH} characters or fewer.`;
}

export function validateDetails(
  details: PresetDetails,
  otherPresets: PresetDetails[],
): DetailErrors {
  const { name, notes } = trimDetails(details);
  return { name: findNameError(name, otherPresets), notes: findNotesError(notes) };
}

/** Returns the first unused name of "<name> copy", "<name> copy 2" and so on, within the limit. */
export function createCopyName(name: string, presets: PresetDetails[]): string {
  const usedNames = new Set(presets.map((preset) => getComparableName(preset.name)));
  const characters = [...name.replace(/ copy( \d+)?$/, '').normalize('NFC')];
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidate = `${prefix.trimEnd()}${suffix}`;
    if (!usedNames.has(getComparableName(candidate))) return candidate;
  }
}
