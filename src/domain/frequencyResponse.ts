import type { EqCurve } from './amplifier';
import type { AmpSettings, FilterSlope } from './settings/ampSettings';
import { BAND_COUNT } from './settings/definitions';

// The amplifier does not report its filter designs, so these functions model conventional ones.

const LOWEST_BAND_HZ = 31.25;
const BAND_Q = Math.SQRT2;
const SAMPLES_PER_OCTAVE = 16;

export interface ResponsePoint {
  frequencyHz: number;
  gainDb: number;
}

export interface FrequencyRange {
  minHz: number;
  maxHz: number;
}

export function getBandFrequencyHz(bandIndex: number): number {
  return LOWEST_BAND_HZ * 2 ** bandIndex;
}

/** Half an octave beyond the outer bands, so that each band is centered in an equal column. */
export const EQUALIZER_RANGE: FrequencyRange = {
  minHz: getBandFrequencyHz(-0.5),
  maxHz: getBandFrequencyHz(BAND_COUNT - 0.5),
};

/** Analog peaking filter. `ratio` is the frequency divided by the center frequency. */
function computePeakingGainDb(ratio: number, peakGainDb: number): number {
  const amplitude = 10 ** (peakGainDb / 40);
  const realPartSquared = (1 - ratio ** 2) ** 2;
  const numerator = realPartSquared + ((ratio * amplitude) / BAND_Q) ** 2;
  const denominator = realPartSquared + (ratio / (amplitude * BAND_Q)) ** 2;
  return 10 * Math.log10(numerator / denominator);
}

export function computeEqualizerGainDb(curve: EqCurve, frequencyHz: number): number {
  return curve.reduce(
    (totalDb, gainDb, bandIndex) =>
      totalDb + computePeakingGainDb(frequencyHz / getBandFrequencyHz(bandIndex), gainDb),
    0,
  );
}

/**
 * Butterworth at 12 dB per octave, Linkwitz-Riley at 24. `ratio` is the frequency divided by the
 * cutoff for a low-pass filter, and its reciprocal for a high-pass filter.
 */
function computeCrossoverGainDb(ratio: number, slope: FilterSlope = 12): number {
  return (slope === 12 ? -10 : -20) * Math.log10(1 + ratio ** 4);
}

/** The subsonic filter is a fourth-order Butterworth high-pass. LFE bypasses the crossover. */
export function computeSubwooferGainDb(settings: AmpSettings, frequencyHz: number): number {
  const { 'sub.subsonicHz': subsonicHz = 0, 'sub.crossoverHz': crossoverHz } = settings;
  const subsonicGainDb = -10 * Math.log10(1 + (subsonicHz / frequencyHz) ** 8);
  if (!crossoverHz || settings['sub.mode'] === 'lfe') return subsonicGainDb;
  return (
    subsonicGainDb + computeCrossoverGainDb(frequencyHz / crossoverHz, settings['sub.slopeDbOct'])
  );
}

export function computeMainsGainDb(settings: AmpSettings, frequencyHz: number): number {
  const crossoverHz = settings['sub.crossoverHz'];
  if (!crossoverHz || !settings['sub.mainsHighPass']) return 0;
  return computeCrossoverGainDb(crossoverHz / frequencyHz, settings['sub.slopeDbOct']);
}

/** Samples `computeGainDb` at logarithmically spaced frequencies, both ends included. */
export function sampleResponse(
  { minHz, maxHz }: FrequencyRange,
  computeGainDb: (frequencyHz: number) => number,
): ResponsePoint[] {
  const intervalCount = Math.round(Math.log2(maxHz / minHz) * SAMPLES_PER_OCTAVE);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const frequencyHz = minHz * (maxHz / minHz) ** (index / intervalCount);
    return { frequencyHz, gainDb: computeGainDb(frequencyHz) };
  });
}

export function sampleEqualizerResponse(curve: EqCurve): ResponsePoint[] {
  return sampleResponse(EQUALIZER_RANGE, (frequencyHz) =>
    computeEqualizerGainDb(curve, frequencyHz),
  );
}

export function findHighestBoostDb(points: ResponsePoint[]): number {
  return Math.max(0, ...points.map(({ gainDb }) => gainDb));
}

/** Returns the limit of a symmetric gain axis that contains `points`: 12, 18 or 24 dB. */
export function getGainAxisLimitDb(points: ResponsePoint[]): number {
  // The tolerance keeps a single band at 12 dB, plus floating-point error, on the 12 dB axis.
  const peakDb = Math.max(...points.map(({ gainDb }) => Math.abs(gainDb))) - 0.01;
  return Math.max(12, Math.ceil(peakDb / 6) * 6);
}
