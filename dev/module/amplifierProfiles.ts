import type { AmpInput, EqCurve, FactoryEqCurves } from '@/domain/amplifier';
import {
  type AmpSettings,
  getBandKey,
  getSourceLevelKey,
  serializeInputOrder,
} from '@/domain/settings/ampSettings';
import { FLAT_CURVE } from '@/domain/settings/equalizer';
import { createSettings } from '@/domain/settings/operations';

export interface AmplifierProfile {
  ampModel: string;
  ampSerial: string;
  ampFw: string;
  inputs: AmpInput[];
  factorySettings: AmpSettings;
  /** The values that differ from `factorySettings` at startup. */
  initialOverrides: AmpSettings;
}

export const FACTORY_EQ: FactoryEqCurves = {
  factory1: [6, 5, 3, 1, 0, 0, 0, 0, 0, 0],
  factory2: [-3, -2, -1, 0, 1, 3, 4, 3, 1, 0],
  factory3: [5, 4, 2, 0, -1.5, -1.5, 0, 2, 3.5, 4.5],
};

const ANALOG_1: AmpInput = { id: 'analog1', label: 'Analog 1', kind: 'analog' };
const ANALOG_2: AmpInput = { id: 'analog2', label: 'Analog 2', kind: 'analog' };
const OPTICAL: AmpInput = { id: 'optical', label: 'Optical', kind: 'digital' };
const BLUETOOTH: AmpInput = { id: 'bluetooth', label: 'Bluetooth', kind: 'bluetooth' };

const FACTORY_SUBWOOFER_SETTINGS: AmpSettings = {
  'sub.enabled': false,
  'sub.mode': 'sub',
  'sub.crossoverHz': 80,
  'sub.subsonicHz': 20,
  'sub.slopeDbOct': 12,
  'sub.phaseDeg': 0,
  'sub.mainsHighPass': false,
  subOutLevel: 50,
};

export function createUserCurveSettings(curve: EqCurve): AmpSettings {
  return createSettings(curve.map((value, bandIndex) => ({ key: getBandKey(bandIndex), value })));
}

function createFactorySettings(inputs: AmpInput[]): AmpSettings {
  const inputIds = inputs.map(({ id }) => id);
  const sourceLevels = inputIds.flatMap((id) => [
    { key: getSourceLevelKey(id, 'left'), value: 100 },
    { key: getSourceLevelKey(id, 'right'), value: 100 },
  ]);
  return {
    input: inputIds[0],
    masterVolume: 25,
    channelMode: 'level',
    leftLevel: 100,
    rightLevel: 100,
    balance: 0,
    ...createSettings(sourceLevels),
    limiterPct: 100,
    eqMode: 'flat',
    ...createUserCurveSettings(FLAT_CURVE),
    'power.autoDetect': false,
    'power.sourcePriority': serializeInputOrder(inputIds),
    'power.autoOn': true,
    'power.autoOnThreshold': 'mid',
    'power.autoOff': true,
    'power.autoOffMinutes': 20,
    'power.clipProtection': true,
    'power.irMode': 'standby',
  };
}

const SA_250_INPUTS = [ANALOG_1, ANALOG_2, OPTICAL, BLUETOOTH];

export const FACTORY_SA_250: AmplifierProfile = {
  ampModel: 'SA-250',
  ampSerial: 'SA250-204817',
  ampFw: '3.1.4',
  inputs: SA_250_INPUTS,
  factorySettings: { ...createFactorySettings(SA_250_INPUTS), ...FACTORY_SUBWOOFER_SETTINGS },
  initialOverrides: {},
};

export const TUNED_SA_250: AmplifierProfile = {
  ...FACTORY_SA_250,
  ampSerial: 'SA250-104392',
  initialOverrides: {
    input: 'optical',
    masterVolume: 32,
    leftLevel: 82,
    rightLevel: 78,
    subOutLevel: 60,
    limiterPct: 85,
    eqMode: 'user',
    ...createUserCurveSettings([4, 5.5, 2, -2.5, -1, 0, 1.5, 3, 4.5, 2]),
    'power.autoDetect': true,
    'power.sourcePriority': 'optical,bluetooth,analog1,analog2',
    'power.autoOffMinutes': 15,
    'sub.enabled': true,
    'sub.subsonicHz': 25,
    'sub.slopeDbOct': 24,
    'sub.mainsHighPass': true,
  },
};

export const SA_100: AmplifierProfile = {
  ampModel: 'SA-100',
  ampSerial: 'SA100-077310',
  ampFw: '1.6.2',
  inputs: [ANALOG_1, BLUETOOTH],
  factorySettings: createFactorySettings([ANALOG_1, BLUETOOTH]),
  initialOverrides: {},
};

const SA_800_INPUTS: AmpInput[] = [
  ANALOG_1,
  ANALOG_2,
  { id: 'phono', label: 'Phono', kind: 'analog' },
  { id: 'balanced', label: 'Balanced XLR', kind: 'analog' },
  OPTICAL,
  { id: 'coaxial', label: 'Coaxial', kind: 'digital' },
  { id: 'hdmi', label: 'HDMI ARC', kind: 'digital' },
  BLUETOOTH,
];

/** Has the protocol's maximum input count, to exercise the layouts. */
export const SA_800: AmplifierProfile = {
  ampModel: 'SA-800',
  ampSerial: 'SA800-000512',
  ampFw: '4.0.0',
  inputs: SA_800_INPUTS,
  factorySettings: { ...createFactorySettings(SA_800_INPUTS), ...FACTORY_SUBWOOFER_SETTINGS },
  initialOverrides: { 'power.autoDetect': true },
};
