import {
  type AmpSettings,
  isSourceLevelKey,
  type SettingChange,
  type SettingKey,
} from './ampSettings';
import { isAudible } from './audibility';
import { getChangeDelta, isProtectionKey, loosensProtection } from './loudness';
import { diffSettings } from './operations';

/** Phases in execution order. The writes of one phase are safe in any order. */
export type WritePlan = SettingChange[][];

const PHASES = ['attenuation', 'values', 'modes', 'deferred', 'masterRise'] as const;
type Phase = (typeof PHASES)[number];

const LEVEL_KEYS: SettingKey[] = ['masterVolume', 'leftLevel', 'rightLevel', 'subOutLevel'];
const MODE_KEYS: SettingKey[] = ['input', 'channelMode', 'eqMode', 'sub.mode', 'sub.enabled'];

function isFallingLevel(change: SettingChange): boolean {
  const isLevel = LEVEL_KEYS.includes(change.key) || isSourceLevelKey(change.key);
  return isLevel && getChangeDelta(change) < 0;
}

/** Returns the filter whose write keeps the subsonic rule satisfied before the other moves. */
function getFirstFilterKey(current: AmpSettings, target: AmpSettings): SettingKey {
  const isCrossoverRising = (target['sub.crossoverHz'] ?? 0) > (current['sub.crossoverHz'] ?? 0);
  return isCrossoverRising ? 'sub.crossoverHz' : 'sub.subsonicHz';
}

function getPhase(change: SettingChange, current: AmpSettings, target: AmpSettings): Phase {
  const { key } = change;
  if (isFallingLevel(change) || key === getFirstFilterKey(current, target)) return 'attenuation';
  if (isProtectionKey(key)) return loosensProtection(change) ? 'deferred' : 'attenuation';
  if (key === 'masterVolume') return 'masterRise';
  if (MODE_KEYS.includes(key)) return 'modes';
  if (isAudible(key, current) && !isAudible(key, target)) return 'deferred';
  return 'values';
}

/**
 * Orders the writes from `current` to `target` so that the amplifier accepts each one and the
 * output does not peak in between. A key absent from `target` keeps its current value.
 */
export function buildWritePlan(current: AmpSettings, target: AmpSettings): WritePlan {
  const changes = diffSettings(current, target);
  const fullTarget = { ...current, ...target };
  return PHASES.map((phase) =>
    changes.filter((change) => getPhase(change, current, fullTarget) === phase),
  ).filter((phaseChanges) => phaseChanges.length > 0);
}
