import { type AmpInput, getInputLabel } from '../amplifier';
import { parseInputOrder, type SettingKey, type SettingValue } from './ampSettings';
import { getSettingDefinition, type NumberDefinition } from './definitions';

type NumberFormat = Pick<NumberDefinition, 'min' | 'max' | 'step' | 'unit'>;

/** Formats `value` with a plus or a typographic minus sign, unless it rounds to zero. */
export function formatSigned(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

export function formatNumber(value: number, { min, step }: NumberFormat): string {
  const fractionDigits = Number.isInteger(step) ? 0 : 1;
  return min < 0 ? formatSigned(value, fractionDigits) : value.toFixed(fractionDigits);
}

export function formatNumberWithUnit(value: number, format: NumberFormat): string {
  const separator = format.unit === '' || format.unit === '%' ? '' : ' ';
  return `${formatNumber(value, format)}${separator}${format.unit}`;
}

export function formatRange(format: NumberFormat): string {
  return `${formatNumber(format.min, format)} to ${formatNumberWithUnit(format.max, format)}`;
}

export function formatSettingValue(
  key: SettingKey,
  value: SettingValue,
  inputs: AmpInput[],
): string {
  const definition = getSettingDefinition(key, inputs);
  switch (definition.kind) {
    case 'number':
      return formatNumberWithUnit(Number(value), definition);
    case 'choice':
      return definition.options.find((option) => option.value === value)?.label ?? String(value);
    case 'toggle':
      return value ? 'On' : 'Off';
    case 'inputOrder':
      return parseInputOrder(String(value))
        .map((inputId) => getInputLabel(inputs, inputId))
        .join(', ');
  }
}
