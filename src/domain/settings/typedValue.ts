import type { AmpSettings, NumberKey } from './ampSettings';
import { getNumberDefinition, type NumberDefinition } from './definitions';
import { formatRange } from './formatting';
import { findRuleViolation } from './subsonicRule';
import { clampToRange, roundToStep } from './validation';

export type ValueResult = { isValid: true; value: number } | { isValid: false; message: string };

const NUMBER_WITH_UNIT = /^([+-]?)\s*(\d+\.?\d*|\.\d+)\s*([a-z%]*)$/;

const UNIT_SPELLINGS: Record<NumberDefinition['unit'], string[]> = {
  '': ['%'],
  '%': ['%'],
  dB: ['db'],
  Hz: ['hz'],
  min: ['m', 'min', 'mins', 'minute', 'minutes'],
};

function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase().replace(/[−–—]/, '-').replace(',', '.');
}

/** Rounds `requestedValue` to the step, checks the subsonic rule, and only then clamps it. */
export function resolveRequestedValue(
  key: NumberKey,
  requestedValue: number,
  settings: AmpSettings,
): ValueResult {
  const definition = getNumberDefinition(key);
  const roundedValue = roundToStep(requestedValue, definition.step);
  const message = findRuleViolation(key, roundedValue, settings);
  if (message) return { isValid: false, message };
  return { isValid: true, value: clampToRange(roundedValue, definition) };
}

export function parseTypedValue(key: NumberKey, text: string, settings: AmpSettings): ValueResult {
  const definition = getNumberDefinition(key);
  const hint = `Type a number from ${formatRange(definition)}.`;
  const match = NUMBER_WITH_UNIT.exec(normalizeText(text));
  if (!match) return { isValid: false, message: hint };

  const [, sign, digits, unit] = match;
  if (unit && !UNIT_SPELLINGS[definition.unit].includes(unit)) {
    return { isValid: false, message: `This setting doesn’t use that unit. ${hint}` };
  }
  return resolveRequestedValue(key, Number(`${sign}${digits}`), settings);
}

/** Inverts the sign of partially typed text, for number pads that lack a minus key. */
export function toggleSign(text: string): string {
  const magnitude = text.trim().replace(/^[-+−–—]\s*/, '');
  return normalizeText(text).startsWith('-') ? magnitude : `-${magnitude}`;
}
