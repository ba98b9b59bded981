import { SA_100 } from '@dev/module/amplifierProfiles';

import { adaptPresetSettings } from './adaptation';

function adaptToSmallAmplifier(presetSettings) {
  return adaptPresetSettings(presetSettings, SA_100.factorySettings, SA_100.inputs);
}

test('skips a key that the amplifier does not report', () => {
  expect(adaptToSmallAmplifier({ masterVolume: 40, subOutLevel: 60 })).toEqual({
    target: { masterVolume: 40 },
    skippedKeys: ['subOutLevel'],
  });
});

test('skips an input that the amplifier lacks', () => {
  expect(adaptToSmallAmplifier({ input: 'optical' })).toEqual({
    target: {},
    skippedKeys: ['input'],
  });
});

test('drops unknown inputs from the priority list and appends missing ones', () => {
  const { target } = adaptToSmallAmplifier({ 'power.sourcePriority': 'optical,bluetooth' });

  expect(target).toEqual({ 'power.sourcePriority': 'bluetooth,analog1' });
});
