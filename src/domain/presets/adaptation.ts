import type { AmpInput } from '../amplifier';
import {
  type AmpSettings,
  parseInputOrder,
  serializeInputOrder,
  type SettingKey,
} from '../settings/ampSettings';
import { listSettings, omitSettings } from '../settings/operations';
import { isValidSettingValue } from '../settings/validation';

export interface AdaptedSettings {
  /** The preset's values that the amplifier accepts. */
  target: AmpSettings;
  /** The preset's keys that the amplifier lacks, and `input` if it lacks the preset's input. */
  skippedKeys: SettingKey[];
}

/** Drops the ids that are not in `inputs` and appends the missing ones. */
function adaptInputOrder(inputOrder: string, inputs: AmpInput[]): string {
  const availableIds = inputs.map(({ id }) => id);
  const knownIds = parseInputOrder(inputOrder).filter((id) => availableIds.includes(id));
  return serializeInputOrder([...new Set([...knownIds, ...availableIds])]);
}

/** Adapts `presetSettings` to the amplifier that reports `current` and has `inputs`. */
export function adaptPresetSettings(
  presetSettings: AmpSettings,
  current: AmpSettings,
  inputs: AmpInput[],
): AdaptedSettings {
  const settings = { ...presetSettings };
  const inputOrder = settings['power.sourcePriority'];
  if (inputOrder) settings['power.sourcePriority'] = adaptInputOrder(inputOrder, inputs);

  const skippedKeys = listSettings(settings)
    .filter(({ key, value }) => !(key in current) || !isValidSettingValue(key, value, inputs))
    .map(({ key }) => key);
  return { target: omitSettings(settings, skippedKeys), skippedKeys };
}
