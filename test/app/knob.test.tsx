import { fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, pressButton, renderConnectedApp } from '@test/helpers/app';
import {
  dragKnob,
  fireTapGesture,
  getControl,
  getControlValue,
  getKnobCenter,
  MASTER_KNOB_CENTER,
  runAccessibilityAction,
  startDrag,
  submitValue,
} from '@test/helpers/controls';

const RING_RADIUS = 80;
let app;

beforeEach(async () => {
  app = await renderConnectedApp('Volume');
});

/** `degrees` is measured clockwise from the top. */
function getRingPoint(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: MASTER_KNOB_CENTER + RING_RADIUS * Math.sin(radians),
    y: MASTER_KNOB_CENTER - RING_RADIUS * Math.cos(radians),
  };
}

test.each([
  ['clockwise raises it relative to its value', [100, 127], 42],
  ['across the gap at the bottom continues smoothly', [170, 197], 42],
  ['past the minimum does not wrap', [0, -80, -160, -240, -320, -400], 0],
  ['back after passing the minimum responds at once', [0, -80, -160, -133], 10],
  ['straight across the center does not jump', [-80, 80], 32],
])('turning the ring %s', async (_description, [startDegrees, ...pathDegrees], expectedVolume) => {
  const drag = startDrag('Master volume', getRingPoint(startDegrees));

  for (const degrees of pathDegrees) await drag.moveFinger(getRingPoint(degrees));
  await drag.releaseFinger();

  expect(app.getAmplifierSettings().masterVolume).toBe(expectedVolume);
});

test('touching the ring sends nothing', async () => {
  await startDrag('Master volume', getRingPoint(130)).releaseFinger();

  expect(app.listWrites()).toEqual([]);
});

test('the amplifier follows before the finger is released', async () => {
  const drag = startDrag('Master volume', getRingPoint(0));

  await drag.moveFinger(getRingPoint(27), 50);

  expect(app.getAmplifierSettings().masterVolume).toBe(42);
});

test('a detent plays a haptic tick', async () => {
  await dragKnob('Master volume', 3);

  expect(app.deviceEffects.hapticTickCount).toBe(1);
});

test.each([
  ['Increase', 33],
  ['Decrease', 31],
])('the %s button steps to %d', async (verb, expectedVolume) => {
  await pressButton(`${verb} Master volume`);

  expect(app.getAmplifierSettings().masterVolume).toBe(expectedVolume);
});

test('a held step button repeats until it is released', async () => {
  const button = screen.getByRole('button', { name: 'Increase Master volume' });

  fireEvent(button, 'longPress');
  for (let repeatIndex = 0; repeatIndex < 3; repeatIndex += 1) await advanceApp(100);
  fireEvent(button, 'pressOut');
  await advanceApp();

  expect(app.getAmplifierSettings().masterVolume).toBe(35);
});

test.each([
  ['increment', '86%'],
  ['decrement', '84%'],
])('a screen reader’s %s gives %s', async (actionName, expectedValue) => {
  await runAccessibilityAction(getControl('Max output'), actionName);

  expect(getControlValue('Max output')).toBe(expectedValue);
});

test('tapping the number opens typed entry', async () => {
  await fireTapGesture('Master volume tap', getKnobCenter('Master volume'));

  expect(screen.getByText('Now 32. The range is 0 to 100.')).toBeOnTheScreen();
});

test('non-numeric text gets a message and sends nothing', async () => {
  await submitValue('Master volume', 'loud');

  expect(screen.getByRole('alert')).toHaveTextContent('Type a number from 0 to 100.');
  expect(app.listWrites()).toEqual([]);
});

test.each([
  ['52', 52],
  ['53', 32],
])('without a confirmation, typing %s leaves the volume at %d', async (text, expectedVolume) => {
  await submitValue('Master volume', text);

  expect(app.getAmplifierSettings().masterVolume).toBe(expectedVolume);
});

test('a much louder typed volume is sent once it is confirmed', async () => {
  await submitValue('Master volume', '400');

  await pressButton('Turn it up');

  expect(getControlValue('Master volume')).toBe('100');
});
