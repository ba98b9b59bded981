import type { AmpSettings, SettingChange, SettingKey } from './ampSettings';
import { diffSettings } from './operations';

const PRESET_RISE_WARNING_THRESHOLD = 10;
const TYPED_RISE_WARNING_THRESHOLD = 20;

/** Returns the signed size of a numeric change. */
export function getChangeDelta({ value, previousValue }: SettingChange): number {
  return Number(value) - Number(previousValue);
}

export function isProtectionKey(key: SettingKey): boolean {
  return key === 'limiterPct' || key === 'power.clipProtection';
}

export function loosensProtection(change: SettingChange): boolean {
  if (change.key === 'limiterPct') return getChangeDelta(change) > 0;
  return change.key === 'power.clipProtection' && change.value === false;
}

/** Lists the changes from `current` to `target` that require a warning before they are written. */
export function findLoudChanges(current: AmpSettings, target: AmpSettings): SettingChange[] {
  return diffSettings(current, target).filter((change) =>
    change.key === 'masterVolume'
      ? getChangeDelta(change) > PRESET_RISE_WARNING_THRESHOLD
      : loosensProtection(change),
  );
}

export function requiresTypedConfirmation(change: SettingChange): boolean {
  return change.key === 'masterVolume' && getChangeDelta(change) > TYPED_RISE_WARNING_THRESHOLD;
}
