import { subDays } from 'date-fns/subDays';

import type { PresetProgram } from '@/domain/presets/preset';
import type { AmpSettings } from '@/domain/settings/ampSettings';
import { getEffectiveCurve } from '@/domain/settings/equalizer';

import {
  type AmplifierProfile,
  createUserCurveSettings,
  FACTORY_EQ,
  SA_100,
  TUNED_SA_250,
} from '../module/amplifierProfiles';

export interface SampleOptions {
  name: string;
  notes?: string;
  ageDays?: number;
  amplifier?: AmplifierProfile;
  /** The values that differ from those with which `amplifier` starts. */
  changes?: AmpSettings;
}

export function createSamplePreset(options: SampleOptions): PresetProgram {
  const { name, notes = '', ageDays = 0, amplifier = TUNED_SA_250, changes } = options;
  const settings = { ...amplifier.factorySettings, ...amplifier.initialOverrides, ...changes };
  const updatedAt = subDays(new Date(), ageDays).toISOString();
  return {
    id: `sample-${name}`,
    name,
    notes,
    ampModel: amplifier.ampModel,
    settings,
    eqCurve: getEffectiveCurve(settings, FACTORY_EQ),
    inputs: amplifier.inputs,
    createdAt: updatedAt,
    updatedAt,
  };
}

export const SAMPLE_PRESETS: SampleOptions[] = [
  { name: 'Living room', notes: 'Bookshelf pair, sub by the sofa' },
  {
    name: 'Movie night',
    notes: 'Clear voices, more bass',
    ageDays: 1,
    changes: { masterVolume: 62, eqMode: 'factory2', 'sub.crossoverHz': 100, subOutLevel: 72 },
  },
  {
    name: 'Kitchen ceiling pair',
    notes: '8-inch in-ceiling speakers',
    ageDays: 4,
    changes: { eqMode: 'factory1', 'sub.enabled': false, 'sub.mainsHighPass': false },
  },
  {
    name: 'Café Müller, terrace and garden speakers',
    notes: 'Full power for summer evenings',
    ageDays: 21,
    changes: {
      ...createUserCurveSettings([4, 3, 1, -2.5, -4, -4, -1, 2, 4.5, 5]),
      limiterPct: 100,
      'power.clipProtection': false,
      'power.sourcePriority': 'bluetooth,analog1,analog2,optical',
    },
  },
  { name: 'Meeting room', notes: 'Speech only', ageDays: 37, amplifier: SA_100 },
];
