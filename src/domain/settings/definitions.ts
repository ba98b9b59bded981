import { type AmpInput, getInputLabel } from '../amplifier';
import {
  type BandKey,
  type ChoiceKey,
  getBandIndex,
  getSourceInputId,
  isBandKey,
  isSourceLevelKey,
  type NumberKey,
  type SettingKey,
  type SourceLevelKey,
  type StaticNumberKey,
  type ToggleKey,
} from './ampSettings';

export interface NumberRange {
  min: number;
  max: number;
}

export interface NumberDefinition extends NumberRange {
  kind: 'number';
  /** Identifies the setting in messages and lists of changes. */
  label: string;
  /** Identifies the setting on its own control, where the screen provides context. */
  shortLabel: string;
  step: number;
  unit: '' | '%' | 'dB' | 'Hz' | 'min';
}

export interface ChoiceOption<Value = string | number> {
  value: Value;
  label: string;
}

export interface ChoiceDefinition {
  kind: 'choice';
  label: string;
  options: readonly ChoiceOption[];
}

export type SettingDefinition =
  | NumberDefinition
  | ChoiceDefinition
  | { kind: 'toggle'; label: string }
  | { kind: 'inputOrder'; label: string };

/** The nominal band frequencies in Hz. */
export const BAND_LABELS = ['31', '63', '125', '250', '500', '1k', '2k', '4k', '8k', '16k'];
export const BAND_COUNT = BAND_LABELS.length;
export const BAND_GAIN = { kind: 'number', min: -12, max: 12, step: 0.5, unit: 'dB' } as const;

const LEVEL = { kind: 'number', min: 0, max: 100, step: 1, unit: '' } as const;
const FREQUENCY = { kind: 'number', step: 1, unit: 'Hz' } as const;

const NUMBER_DEFINITIONS: Record<StaticNumberKey, NumberDefinition> = {
  masterVolume: { ...LEVEL, label: 'Master volume', shortLabel: 'Master volume' },
  leftLevel: { ...LEVEL, label: 'Left level', shortLabel: 'Left' },
  rightLevel: { ...LEVEL, label: 'Right level', shortLabel: 'Right' },
  balance: { ...LEVEL, label: 'Balance', shortLabel: 'Balance', min: -50, max: 50 },
  subOutLevel: { ...LEVEL, label: 'Subwoofer level', shortLabel: 'Subwoofer' },
  limiterPct: { ...LEVEL, label: 'Max output', shortLabel: 'Max output', min: 50, unit: '%' },
  'power.autoOffMinutes': {
    kind: 'number',
    label: 'Auto off delay',
    shortLabel: 'Delay',
    min: 1,
    max: 60,
    step: 1,
    unit: 'min',
  },
  'sub.crossoverHz': {
    ...FREQUENCY,
    label: 'Crossover',
    shortLabel: 'Crossover',
    min: 40,
    max: 200,
  },
  'sub.subsonicHz': { ...FREQUENCY, label: 'Subsonic', shortLabel: 'Subsonic', min: 10, max: 40 },
};

const TOGGLE_LABELS: Record<ToggleKey, string> = {
  'power.autoDetect': 'Auto-detect',
  'power.autoOn': 'Auto on',
  'power.autoOff': 'Auto off',
  'power.clipProtection': 'Clipping protection',
  'sub.enabled': 'Subwoofer output',
  'sub.mainsHighPass': 'Main speaker high-pass',
};

export const EQ_MODE_OPTIONS = [
  { value: 'flat', label: 'Flat' },
  { value: 'factory1', label: 'Factory 1' },
  { value: 'factory2', label: 'Factory 2' },
  { value: 'factory3', label: 'Factory 3' },
  { value: 'user', label: 'User' },
] as const;

const STATIC_CHOICES: Record<Exclude<ChoiceKey, 'input'>, Omit<ChoiceDefinition, 'kind'>> = {
  channelMode: {
    label: 'Channels',
    options: [
      { value: 'level', label: 'Level' },
      { value: 'balance', label: 'Balance' },
      { value: 'bySource', label: 'By source' },
    ],
  },
  eqMode: { label: 'Equalizer', options: EQ_MODE_OPTIONS },
  'power.autoOnThreshold': {
    label: 'Signal threshold',
    options: [
      { value: 'low', label: 'Low' },
      { value: 'mid', label: 'Mid' },
      { value: 'high', label: 'High' },
    ],
  },
  'power.irMode': {
    label: 'Remote’s power button',
    options: [
      { value: 'standby', label: 'Standby' },
      { value: 'off', label: 'Power off' },
    ],
  },
  'sub.mode': {
    label: 'Subwoofer mode',
    options: [
      { value: 'sub', label: 'Sub' },
      { value: 'lfe', label: 'LFE' },
    ],
  },
  'sub.slopeDbOct': {
    label: 'Slope',
    options: [
      { value: 12, label: '12 dB/oct' },
      { value: 24, label: '24 dB/oct' },
    ],
  },
  'sub.phaseDeg': {
    label: 'Phase',
    options: [
      { value: 0, label: '0°' },
      { value: 180, label: '180°' },
    ],
  },
};

export function isNumberKey(key: string): key is NumberKey {
  return Object.hasOwn(NUMBER_DEFINITIONS, key) || isBandKey(key) || isSourceLevelKey(key);
}

function isToggleKey(key: string): key is ToggleKey {
  return Object.hasOwn(TOGGLE_LABELS, key);
}

function isChoiceKey(key: string): key is ChoiceKey {
  return key === 'input' || Object.hasOwn(STATIC_CHOICES, key);
}

export function isSettingKey(key: string): key is SettingKey {
  return isToggleKey(key) || isChoiceKey(key) || isNumberKey(key) || key === 'power.sourcePriority';
}

function getBandDefinition(key: BandKey): NumberDefinition {
  const shortLabel = `${BAND_LABELS[getBandIndex(key)]} Hz`.replace('k Hz', ' kHz');
  return { ...BAND_GAIN, label: `User curve at ${shortLabel}`, shortLabel };
}

function getSourceLevelDefinition(key: SourceLevelKey, inputs: AmpInput[]): NumberDefinition {
  const channel = NUMBER_DEFINITIONS[key.endsWith('.left') ? 'leftLevel' : 'rightLevel'];
  const inputLabel = getInputLabel(inputs, getSourceInputId(key));
  return { ...channel, label: `${inputLabel} ${channel.label.toLowerCase()}` };
}

/** `inputs` affects only the label of a source level. */
export function getNumberDefinition(key: NumberKey, inputs: AmpInput[] = []): NumberDefinition {
  if (isBandKey(key)) return getBandDefinition(key);
  if (isSourceLevelKey(key)) return getSourceLevelDefinition(key, inputs);
  return NUMBER_DEFINITIONS[key];
}

export function getChoiceDefinition(key: ChoiceKey, inputs: AmpInput[]): ChoiceDefinition {
  if (key !== 'input') return { kind: 'choice', ...STATIC_CHOICES[key] };
  const options = inputs.map(({ id, label }) => ({ value: id, label }));
  return { kind: 'choice', label: 'Input', options };
}

export function getSettingDefinition(key: SettingKey, inputs: AmpInput[]): SettingDefinition {
  if (isToggleKey(key)) return { kind: 'toggle', label: TOGGLE_LABELS[key] };
  if (isChoiceKey(key)) return getChoiceDefinition(key, inputs);
  if (isNumberKey(key)) return getNumberDefinition(key, inputs);
  return { kind: 'inputOrder', label: 'Turn-on priority' };
}

export function getSettingLabel(key: SettingKey, inputs: AmpInput[] = []): string {
  return getSettingDefinition(key, inputs).label;
}
