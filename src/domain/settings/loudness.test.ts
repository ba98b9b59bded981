import { findLoudChanges } from './loudness';

test.each([
  ['masterVolume', 40, 50, 0],
  ['masterVolume', 40, 51, 1],
  ['limiterPct', 80, 81, 1],
  ['limiterPct', 80, 79, 0],
  ['power.clipProtection', true, false, 1],
  ['power.clipProtection', false, true, 0],
])('%s from %j to %j has %d warnings', (key, currentValue, targetValue, expectedCount) => {
  expect(findLoudChanges({ [key]: currentValue }, { [key]: targetValue })).toHaveLength(
    expectedCount,
  );
});
