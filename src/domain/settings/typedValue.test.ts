import { parseTypedValue, toggleSign } from './typedValue';

test.each([
  ['userEq.0', '3.5', 3.5],
  ['userEq.0', '3,5', 3.5],
  ['userEq.0', '+3', 3],
  ['userEq.0', '−3', -3],
  ['userEq.0', '-2.5dB', -2.5],
  ['userEq.0', '- .5', -0.5],
  ['userEq.0', '3.3', 3.5],
  ['userEq.0', '-0.1', 0],
  ['userEq.0', '-40', -12],
  ['sub.crossoverHz', ' 80 ', 80],
  ['sub.crossoverHz', '80 Hz', 80],
  ['sub.crossoverHz', '８０\u00a0hz', 80],
  ['limiterPct', '85%', 85],
  ['limiterPct', '10', 50],
  ['masterVolume', '40%', 40],
  ['masterVolume', '9'.repeat(400), 100],
  ['power.autoOffMinutes', '15 minutes', 15],
])('%s typed as "%s" is %d', (key, text, expectedValue) => {
  expect(parseTypedValue(key, text, {})).toEqual({ isValid: true, value: expectedValue });
});

test.each(['', '  ', 'loud', '-', '1.2.3', '4 0', '1e2', 'Infinity'])(
  '"%s" gets the range as its message',
  (text) => {
    expect(parseTypedValue('userEq.0', text, {})).toEqual({
      isValid: false,
      message: 'Type a number from −12.0 to +12.0 dB.',
    });
  },
);

test('the unit of another setting gets a message that names the cause', () => {
  expect(parseTypedValue('masterVolume', '80 dB', {}).message).toBe(
    'This setting doesn’t use that unit. Type a number from 0 to 100.',
  );
});

test.each([
  [80, '75', { isValid: false }],
  [80, '55', { value: 40 }],
  [45, '35', { isValid: false }],
  [45, '34.6', { isValid: false }],
  [45, '34', { value: 34 }],
])('with the crossover at %d, subsonic "%s" gives %j', (crossoverHz, text, expectedResult) => {
  const settings = { 'sub.crossoverHz': crossoverHz, 'sub.subsonicHz': 20, 'sub.mode': 'lfe' };

  expect(parseTypedValue('sub.subsonicHz', text, settings)).toMatchObject(expectedResult);
});

test('a crossover too close to the subsonic filter gets its own message', () => {
  const settings = { 'sub.crossoverHz': 80, 'sub.subsonicHz': 35 };

  expect(parseTypedValue('sub.crossoverHz', '45', settings).message).toBe(
    'Crossover must stay more than 10 Hz above the subsonic filter. Choose 46 to 200 Hz.',
  );
});

test.each([
  ['3', '-3'],
  ['+3', '-3'],
  ['−3', '3'],
  ['', '-'],
])('toggling the sign of "%s" gives "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
