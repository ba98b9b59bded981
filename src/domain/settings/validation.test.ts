import { SA_100 } from '@dev/module/amplifierProfiles';

import { parseSettings } from './validation';

test.each([
  { masterVolume: 101 },
  { masterVolume: 40.5 },
  { masterVolume: '40' },
  { masterVolume: null },
  { 'userEq.3': 1.25 },
  { input: 'optical' },
  { 'sub.slopeDbOct': '12' },
  { 'power.autoOn': 1 },
  { 'power.sourcePriority': 'analog1' },
  { 'power.sourcePriority': 'analog1,analog1' },
  { 'sub.crossoverHz': 45, 'sub.subsonicHz': 35 },
])('rejects %j', (values) => {
  expect(parseSettings(values, SA_100.inputs)).toBeNull();
});

test('ignores unknown keys', () => {
  const values = { masterVolume: 40, loudness: true, 'userEq.10': 1, constructor: 1 };

  expect(parseSettings(values, SA_100.inputs)).toEqual({ masterVolume: 40 });
});
