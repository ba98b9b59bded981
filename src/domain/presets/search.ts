import type { PresetProgram } from './preset';

/** Removes case and accents. The iOS keyboard types a curly apostrophe, so that is folded too. */
function foldText(text: string): string {
  return text
    .toUpperCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}

/** Returns the presets whose name, notes or model contain every word of `query`. */
export function searchPresets(presets: PresetProgram[], query: string): PresetProgram[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return presets;
  return presets.filter(({ name, notes, ampModel }) => {
    const searchText = foldText(`${name} ${notes} ${ampModel}`);
    return terms.every((term) => searchText.includes(term));
  });
}
