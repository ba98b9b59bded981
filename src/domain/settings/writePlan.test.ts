import * as fc from 'fast-check';

import { TUNED_SA_250 } from '@dev/module/amplifierProfiles';
import { createFakeAmplifier } from '@dev/module/fakeAmplifier';
import { settingsArbitrary, TUNED_SETTINGS } from '@test/helpers/properties';

import { buildWritePlan } from './writePlan';

function executeWrites(initialSettings, writes) {
  const amplifier = createFakeAmplifier({ ...TUNED_SA_250, initialOverrides: initialSettings });
  const rejectedWrites = writes.filter(
    ({ key, value }) => !amplifier.executeCommand({ op: 'set', key, value }).ok,
  );
  return { settings: amplifier.getSettings(), rejectedWrites };
}

function assertForSettingsPairs(predicate) {
  fc.assert(fc.property(settingsArbitrary, settingsArbitrary, predicate));
}

test('the plan reaches the target', () => {
  assertForSettingsPairs((current, target) => {
    const { settings } = executeWrites(current, buildWritePlan(current, target).flat());

    expect(settings).toEqual(target);
  });
});

test.each([
  ['in order', (phase) => phase],
  ['when retries reverse each phase', (phase) => phase.toReversed()],
])('the amplifier accepts every write %s', (_description, orderPhase) => {
  assertForSettingsPairs((current, target) => {
    const writes = buildWritePlan(current, target).flatMap(orderPhase);

    expect(executeWrites(current, writes).rejectedWrites).toEqual([]);
  });
});

test('a rising master volume is alone in the last phase', () => {
  assertForSettingsPairs((current, target) => {
    fc.pre(target.masterVolume > current.masterVolume);

    expect(buildWritePlan(current, target).at(-1)).toMatchObject([{ key: 'masterVolume' }]);
  });
});

test.each([
  ['nothing for equal values', { masterVolume: 32 }, []],
  [
    'a falling volume before the input',
    { input: 'analog1', masterVolume: 10 },
    [['masterVolume'], ['input']],
  ],
  [
    'a tighter limiter before a rising level',
    { leftLevel: 100, limiterPct: 60 },
    [['limiterPct'], ['leftLevel']],
  ],
  [
    'looser protection after the modes',
    { 'power.clipProtection': false, eqMode: 'flat' },
    [['eqMode'], ['power.clipProtection']],
  ],
  [
    'a rising crossover before subsonic',
    { 'sub.crossoverHz': 90, 'sub.subsonicHz': 40 },
    [['sub.crossoverHz'], ['sub.subsonicHz']],
  ],
  [
    'subsonic before a falling crossover',
    { 'sub.crossoverHz': 40, 'sub.subsonicHz': 10 },
    [['sub.subsonicHz'], ['sub.crossoverHz']],
  ],
  [
    'the new mode’s values, the mode, then the old mode’s',
    { channelMode: 'balance', balance: 5, leftLevel: 100 },
    [['balance'], ['channelMode'], ['leftLevel']],
  ],
  [
    'the User curve after leaving User',
    { eqMode: 'flat', 'userEq.0': 12 },
    [['eqMode'], ['userEq.0']],
  ],
  [
    'a rising subwoofer level after switching it off',
    { 'sub.enabled': false, subOutLevel: 100 },
    [['sub.enabled'], ['subOutLevel']],
  ],
])('writes %s', (_description, target, expectedPhases) => {
  const plan = buildWritePlan(TUNED_SETTINGS, target);

  expect(plan.map((phase) => phase.map(({ key }) => key))).toEqual(expectedPhases);
});
