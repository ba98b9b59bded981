import { SA_100 } from '@dev/module/amplifierProfiles';

import { formatSettingValue } from './formatting';

test.each([
  ['balance', -5, '−5'],
  ['userEq.0', 3, '+3.0 dB'],
  ['userEq.0', 0, '0.0 dB'],
  ['limiterPct', 85, '85%'],
  ['sub.phaseDeg', 180, '180°'],
  ['sub.enabled', false, 'Off'],
  ['input', 'analog1', 'Analog 1'],
  ['power.sourcePriority', 'bluetooth,analog1', 'Bluetooth, Analog 1'],
])('formats %s %j as "%s"', (key, value, expectedText) => {
  expect(formatSettingValue(key, value, SA_100.inputs)).toBe(expectedText);
});
