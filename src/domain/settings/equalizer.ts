import type { EqCurve, FactoryEqCurves } from '../amplifier';
import { type AmpSettings, getBandKey } from './ampSettings';
import { BAND_LABELS } from './definitions';

export const FLAT_CURVE: EqCurve = BAND_LABELS.map(() => 0);
export const BAND_KEYS = BAND_LABELS.map((_, bandIndex) => getBandKey(bandIndex));

/** Returns the audible curve. An amplifier that does not report `eqMode` plays the User curve. */
export function getEffectiveCurve(settings: AmpSettings, factoryEq: FactoryEqCurves): EqCurve {
  const { eqMode = 'user' } = settings;
  if (eqMode === 'flat') return FLAT_CURVE;
  if (eqMode === 'user') return BAND_KEYS.map((key) => settings[key] ?? 0);
  return factoryEq[eqMode];
}

export function isUserCurveActive({ eqMode = 'user' }: AmpSettings): boolean {
  return eqMode === 'user';
}
