import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderConnectedApp } from '@test/helpers/app';
import { dragKnob, dragSlider } from '@test/helpers/controls';

const BAND_NAMES = [
  '31 Hz',
  '63 Hz',
  '125 Hz',
  '250 Hz',
  '500 Hz',
  '1 kHz',
  '2 kHz',
  '4 kHz',
  '8 kHz',
  '16 kHz',
];

const OPERATIONS = {
  knob: (name) => dragKnob(name, -30),
  slider: (name) => dragSlider(name, 24),
  radio: (name) => pressControl('radio', name),
  switch: (name) => pressControl('switch', name),
};

test.each([
  ['Volume', 'radio', 'Bluetooth', 'input', 'bluetooth'],
  ['Volume', 'knob', 'Master volume', 'masterVolume', 22],
  ['Volume', 'radio', 'By source', 'channelMode', 'bySource'],
  ['Volume', 'knob', 'Left', 'leftLevel', 72],
  ['Volume', 'knob', 'Right', 'rightLevel', 68],
  ['Volume', 'knob', 'Subwoofer', 'subOutLevel', 50],
  ['Volume', 'knob', 'Max output', 'limiterPct', 80],
  ['Equalizer', 'radio', 'Factory 3', 'eqMode', 'factory3'],
  ...BAND_NAMES.map((name, bandIndex) => ['Equalizer', 'slider', name, `userEq.${bandIndex}`, 12]),
  ['Power', 'switch', 'Auto-detect', 'power.autoDetect', false],
  ['Power', 'switch', 'Auto on', 'power.autoOn', false],
  ['Power', 'radio', 'High', 'power.autoOnThreshold', 'high'],
  ['Power', 'switch', 'Auto off', 'power.autoOff', false],
  ['Power', 'knob', 'Delay', 'power.autoOffMinutes', 9],
  ['Power', 'switch', 'Clipping protection', 'power.clipProtection', false],
  ['Power', 'radio', 'Power off', 'power.irMode', 'off'],
  ['Subwoofer', 'switch', 'Subwoofer output', 'sub.enabled', false],
  ['Subwoofer', 'radio', 'LFE', 'sub.mode', 'lfe'],
  ['Subwoofer', 'knob', 'Crossover', 'sub.crossoverHz', 64],
  ['Subwoofer', 'knob', 'Subsonic', 'sub.subsonicHz', 22],
  ['Subwoofer', 'radio', '12 dB/oct', 'sub.slopeDbOct', 12],
  ['Subwoofer', 'radio', '180°', 'sub.phaseDeg', 180],
  ['Subwoofer', 'switch', 'Main speaker high-pass', 'sub.mainsHighPass', false],
])('on %s, the %s "%s" writes %s', async (tabName, operation, controlName, key, expectedValue) => {
  const { getAmplifierSettings } = await renderConnectedApp(tabName);
  const initialSettings = getAmplifierSettings();

  await OPERATIONS[operation](controlName);

  expect(getAmplifierSettings()).toEqual({ ...initialSettings, [key]: expectedValue });
});

test('Balance writes its own key and keeps the Level values', async () => {
  const { getAmplifierSettings } = await renderConnectedApp('Volume');
  await pressControl('radio', 'Balance');

  await dragKnob('Balance', -30);

  expect(getAmplifierSettings()).toMatchObject({ balance: -10, leftLevel: 82, rightLevel: 78 });
});

test.each([
  ['Left', 'sourceLevels.bluetooth.left'],
  ['Right', 'sourceLevels.bluetooth.right'],
])('By source, %s writes %s without switching to that input', async (knobName, key) => {
  const { getAmplifierSettings } = await renderConnectedApp('Volume');
  await pressControl('radio', 'By source');
  await pressButton('Next source');

  await dragKnob(knobName, -30);

  expect(getAmplifierSettings()).toMatchObject({ [key]: 90, input: 'optical' });
});

test.each([
  [['Undo'], 32],
  [['Undo', 'Redo'], 22],
])('after a drag, pressing %j sets the volume to %d', async (buttonNames, expectedVolume) => {
  const { getAmplifierSettings } = await renderConnectedApp('Volume');
  await dragKnob('Master volume', -30);

  for (const name of buttonNames) await pressButton(name);

  expect(getAmplifierSettings().masterVolume).toBe(expectedVolume);
});

describe('on the SA-100', () => {
  test('Volume offers no subwoofer knob', async () => {
    await renderConnectedApp('Volume', { moduleName: 'PM-1 0B3E' });

    expect(screen.getAllByRole('adjustable')).toHaveLength(4);
    expect(screen.queryByRole('adjustable', { name: 'Subwoofer' })).toBeNull();
  });

  test('Subwoofer says that the model lacks one', async () => {
    await renderConnectedApp('Subwoofer', { moduleName: 'PM-1 0B3E' });

    expect(screen.getByText('The SA-100 has no subwoofer output')).toBeOnTheScreen();
  });
});
