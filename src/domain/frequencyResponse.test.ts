import {
  computeEqualizerGainDb,
  computeMainsGainDb,
  computeSubwooferGainDb,
  findHighestBoostDb,
  getGainAxisLimitDb,
  sampleEqualizerResponse,
} from './frequencyResponse';

const SINGLE_BOOST = [0, 0, 0, 0, 0, 12, 0, 0, 0, 0];
const FULL_BOOST = Array(10).fill(12);

test.each([
  [1000, 12],
  [1414.21, 6],
  [2000, 2.52],
  [4000, 0.54],
])('+12 dB at 1 kHz gives, at %d Hz, %d dB', (frequencyHz, expectedDb) => {
  expect(computeEqualizerGainDb(SINGLE_BOOST, frequencyHz)).toBeCloseTo(expectedDb, 2);
});

test('all bands at +12 dB peak at 18.4 dB', () => {
  expect(findHighestBoostDb(sampleEqualizerResponse(FULL_BOOST))).toBeCloseTo(18.4, 1);
});

test('a curve with only cuts has no boost', () => {
  expect(findHighestBoostDb(sampleEqualizerResponse(Array(10).fill(-3)))).toBe(0);
});

test.each([
  [12, SINGLE_BOOST],
  [24, FULL_BOOST],
  [24, Array(10).fill(-12)],
])('the gain axis extends to %d dB for %j', (expectedLimitDb, curve) => {
  expect(getGainAxisLimitDb(sampleEqualizerResponse(curve))).toBe(expectedLimitDb);
});

test.each([
  [12, 40, -0.26],
  [12, 80, -3.01],
  [12, 160, -12.3],
  [24, 40, -0.53],
  [24, 80, -6.02],
  [24, 160, -24.61],
])('a %d dB/oct low-pass at 80 Hz gives, at %d Hz, %d dB', (slope, frequencyHz, expectedDb) => {
  const settings = { 'sub.crossoverHz': 80, 'sub.slopeDbOct': slope };

  expect(computeSubwooferGainDb(settings, frequencyHz)).toBeCloseTo(expectedDb, 2);
});

test.each([
  [10, -24.1],
  [20, -3.01],
  [640, 0],
])('LFE with a 20 Hz subsonic filter gives, at %d Hz, %d dB', (frequencyHz, expectedDb) => {
  const settings = { 'sub.mode': 'lfe', 'sub.crossoverHz': 80, 'sub.subsonicHz': 20 };

  expect(computeSubwooferGainDb(settings, frequencyHz)).toBeCloseTo(expectedDb, 2);
});

test.each([
  [true, -24.61],
  [false, 0],
])(
  'with mainsHighPass %j, the main speakers give %d dB an octave below the crossover',
  (hasHighPass, expectedDb) => {
    const settings = {
      'sub.crossoverHz': 80,
      'sub.slopeDbOct': 24,
      'sub.mainsHighPass': hasHighPass,
    };

    expect(computeMainsGainDb(settings, 40)).toBeCloseTo(expectedDb, 2);
  },
);
