export type Channel = 'left' | 'right';
export type ChannelMode = 'level' | 'balance' | 'bySource';
export type EqMode = 'flat' | 'factory1' | 'factory2' | 'factory3' | 'user';
export type FilterSlope = 12 | 24;

export type BandKey = `userEq.${number}`;
export type SourceLevelKey = `sourceLevels.${string}.${Channel}`;

export type StaticNumberKey =
  | 'masterVolume'
  | 'leftLevel'
  | 'rightLevel'
  | 'balance'
  | 'subOutLevel'
  | 'limiterPct'
  | 'power.autoOffMinutes'
  | 'sub.crossoverHz'
  | 'sub.subsonicHz';
export type NumberKey = StaticNumberKey | BandKey | SourceLevelKey;

export type ToggleKey =
  | 'power.autoDetect'
  | 'power.autoOn'
  | 'power.autoOff'
  | 'power.clipProtection'
  | 'sub.enabled'
  | 'sub.mainsHighPass';

interface ChoiceValues {
  input: string;
  channelMode: ChannelMode;
  eqMode: EqMode;
  'power.autoOnThreshold': 'low' | 'mid' | 'high';
  'power.irMode': 'standby' | 'off';
  'sub.mode': 'sub' | 'lfe';
  'sub.slopeDbOct': FilterSlope;
  'sub.phaseDeg': 0 | 180;
}
export type ChoiceKey = keyof ChoiceValues;

/** Its value is the comma-separated input ids, highest priority first. */
export type InputOrderKey = 'power.sourcePriority';

export type SettingKey = NumberKey | ToggleKey | ChoiceKey | InputOrderKey;
export type SettingValue = number | string | boolean;

/** Setting values by path. A key is absent when the amplifier does not support it. */
export type AmpSettings = Partial<
  Record<NumberKey, number> &
    Record<ToggleKey, boolean> &
    Record<InputOrderKey, string> &
    ChoiceValues
>;

export interface SettingEntry {
  key: SettingKey;
  value: SettingValue;
}

export interface SettingChange extends SettingEntry {
  previousValue: SettingValue;
}

export function getBandKey(bandIndex: number): BandKey {
  return `userEq.${bandIndex}`;
}

export function getSourceLevelKey(inputId: string, channel: Channel): SourceLevelKey {
  return `sourceLevels.${inputId}.${channel}`;
}

export function isBandKey(key: string): key is BandKey {
  return /^userEq\.\d$/.test(key);
}

export function isSourceLevelKey(key: string): key is SourceLevelKey {
  return /^sourceLevels\.[^.]+\.(left|right)$/.test(key);
}

export function getBandIndex(key: BandKey): number {
  return Number(key.slice('userEq.'.length));
}

export function getSourceInputId(key: SourceLevelKey): string {
  return key.slice(key.indexOf('.') + 1, key.lastIndexOf('.'));
}

export function parseInputOrder(value: string): string[] {
  return value.split(',');
}

export function serializeInputOrder(inputIds: string[]): string {
  return inputIds.join(',');
}

export function moveInput(inputOrder: string, fromIndex: number, toIndex: number): string {
  const inputIds = parseInputOrder(inputOrder);
  inputIds.splice(toIndex, 0, ...inputIds.splice(fromIndex, 1));
  return serializeInputOrder(inputIds);
}
