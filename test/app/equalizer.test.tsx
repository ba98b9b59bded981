import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderConnectedApp } from '@test/helpers/app';
import {
  dragSlider,
  enterValue,
  fireTapGesture,
  getControlValue,
  SLIDER_POINTS_PER_DB,
  startDrag,
} from '@test/helpers/controls';

let app;

beforeEach(async () => {
  app = await renderConnectedApp('Equalizer');
});

test('a factory mode shows the curve that the amplifier reported', async () => {
  await pressControl('radio', 'Factory 1');

  expect(getControlValue('31 Hz')).toBe('+6.0 dB');
});

test('two fingers move two sliders', async () => {
  await pressControl('radio', 'Flat');
  const drags = [startDrag('63 Hz'), startDrag('8 kHz')];

  await drags[0].moveFinger({ y: -3 * SLIDER_POINTS_PER_DB }, 0);
  await drags[1].moveFinger({ y: 4 * SLIDER_POINTS_PER_DB }, 0);
  for (const drag of drags) await drag.releaseFinger();

  expect(app.getAmplifierSettings()).toMatchObject({
    eqMode: 'user',
    'userEq.0': 0,
    'userEq.1': 3,
    'userEq.8': -4,
  });
});

test('a slider snaps to zero near it', async () => {
  await dragSlider('31 Hz', -3.6);

  expect(app.getAmplifierSettings()['userEq.0']).toBe(0);
});

test('a double tap returns a band to zero', async () => {
  await fireTapGesture('63 Hz double tap');

  expect(app.getAmplifierSettings()['userEq.1']).toBe(0);
});

test('a negative gain can be typed without a minus key', async () => {
  await enterValue('1 kHz', '2,5');

  await pressButton('Switch sign');
  await pressButton('Set');

  expect(app.getAmplifierSettings()['userEq.5']).toBe(-2.5);
});

test('the graph follows before the finger is released', async () => {
  await pressControl('radio', 'Flat');

  await startDrag('1 kHz').moveFinger({ y: -9 * SLIDER_POINTS_PER_DB });

  expect(screen.getByRole('img')).toHaveAccessibleName('Equalizer curve, highest boost +9.0 dB');
});
