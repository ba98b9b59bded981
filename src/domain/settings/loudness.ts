import type { AmpSettings, SettingChange, SettingKey } from './ampSettings';
import { diffSettings } from './operations';

const MAX_UNCONFIRMED_PRESET_RISE = 10;
const MAX_UNCONFIRMED_TYPED_RISE = 20;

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
      ? getChangeDelta(change) > MAX_UNCONFIRMED_PRESET_RISE
      : loosensProtection(change),
  );
}

export function requiresTypedConfirmation(change: SettingChange): boolean {
  return change.key === 'masterVolume' && getChangeDelta(change) > MAX_UNCONFIRMED_TYPED_RISE;
}
