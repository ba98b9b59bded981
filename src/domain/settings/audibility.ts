import {
  type AmpSettings,
  getSourceInputId,
  isBandKey,
  isSourceLevelKey,
  type SettingKey,
} from './ampSettings';
import { isUserCurveActive } from './equalizer';

/** Returns whether `key` affects the output under the modes and the input of `settings`. */
export function isAudible(key: SettingKey, settings: AmpSettings): boolean {
  if (key === 'leftLevel' || key === 'rightLevel') return settings.channelMode === 'level';
  if (key === 'balance') return settings.channelMode === 'balance';
  if (isSourceLevelKey(key)) {
    return settings.channelMode === 'bySource' && settings.input === getSourceInputId(key);
  }
  if (isBandKey(key)) return isUserCurveActive(settings);
  if (key === 'sub.mainsHighPass') return true;

  const isSubwooferOn = settings['sub.enabled'] !== false;
  if (key === 'sub.crossoverHz' || key === 'sub.slopeDbOct') {
    const isLowPassOn = isSubwooferOn && settings['sub.mode'] !== 'lfe';
    return isLowPassOn || settings['sub.mainsHighPass'] === true;
  }
  if (key === 'subOutLevel' || key.startsWith('sub.')) return isSubwooferOn;
  return true;
}
