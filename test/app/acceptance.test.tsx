import { screen } from '@testing-library/react-native';

import { createUserCurveSettings, TUNED_SA_250 } from '@dev/module/amplifierProfiles';
import { createSamplePreset } from '@dev/services/samplePresets';
import {
  advanceApp,
  applyPreset,
  connectToModule,
  getPresetStatus,
  listPresetNames,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
  restartApp,
  runPresetAction,
  submitPresetName,
} from '@test/helpers/app';
import { dragKnob, dragSlider, getControlValue, submitValue } from '@test/helpers/controls';

test('with Bluetooth off, Connect shows a message and a settings button', async () => {
  await renderApp({ initialConditions: { adapterState: 'off' } });

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
});

test('tapping a module shows Volume with the values read from its amplifier', async () => {
  await renderApp();

  await connectToModule('PM-1 4F2A');

  const values = ['Master volume', 'Left', 'Right', 'Subwoofer', 'Max output'].map(getControlValue);
  expect(values).toEqual(['32', '82', '78', '60', '85%']);
  expect(screen.getByRole('radio', { name: 'Optical' })).toBeChecked();
});

test('turning the master volume to 40 changes the amplifier and marks the header edited', async () => {
  const { getAmplifierSettings } = await renderConnectedApp('Volume');

  await dragKnob('Master volume', 24);

  expect(getAmplifierSettings().masterVolume).toBe(40);
  expect(getControlValue('Master volume')).toBe('40');
  expect(getPresetStatus()).toHaveAccessibleName('No preset, edited');
});

test('dragging band 5 on Factory 2 switches to User and keeps the other bands', async () => {
  const { getAmplifierSettings } = await renderConnectedApp('Equalizer');
  await pressControl('radio', 'Factory 2');

  await dragSlider('500 Hz', 2);

  expect(screen.getByRole('radio', { name: 'User' })).toBeChecked();
  expect(getAmplifierSettings()).toMatchObject({
    eqMode: 'user',
    ...createUserCurveSettings([-3, -2, -1, 0, 3, 3, 4, 3, 1, 0]),
  });
});

test('with the subwoofer off, only its on/off switch is enabled', async () => {
  await renderConnectedApp('Subwoofer', { moduleName: 'PM-1 91C7' });

  const controlRoles = /^(adjustable|radio|switch)$/;
  expect(screen.getByRole(controlRoles, { disabled: false })).toHaveAccessibleName(
    'Subwoofer output',
  );
  expect(screen.getAllByRole(controlRoles, { disabled: true })).toHaveLength(9);
});

test('with the crossover at 80 Hz, a subsonic of 75 Hz is blocked with the range', async () => {
  const { listWrites } = await renderConnectedApp('Subwoofer');

  await submitValue('Subsonic', '75');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Subsonic must stay more than 10 Hz below the crossover. Choose 10 to 40 Hz.',
  );
  expect(listWrites()).toEqual([]);
});

describe('after saving the first preset', () => {
  let environment;

  beforeEach(async () => {
    environment = await renderConnectedApp('Presets');
    await pressButton('Save current');
    await submitPresetName('Living room');
  });

  test('the list shows it', () => {
    expect(listPresetNames()).toEqual(['Living room']);
  });

  test('it is still listed after a restart', async () => {
    await restartApp(environment);
    await pressButton('Saved presets');

    expect(listPresetNames()).toEqual(['Living room']);
  });
});

test('applying the second preset writes its values and names it in the header', async () => {
  const secondPreset = {
    name: 'Movie night',
    ageDays: 1,
    changes: { masterVolume: 38, eqMode: 'factory2', 'sub.crossoverHz': 100 },
  };
  const { getAmplifierSettings } = await renderConnectedApp('Presets', {
    presets: [{ name: 'Living room' }, secondPreset],
  });

  await applyPreset('Movie night');

  expect(getAmplifierSettings()).toEqual(createSamplePreset(secondPreset).settings);
  expect(getPresetStatus()).toHaveAccessibleName('Movie night');
});

test('deleting the last preset shows the empty state', async () => {
  const { records } = await renderConnectedApp('Presets', { presets: [{ name: 'Patio' }] });

  await runPresetAction('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
  expect([...records.keys()]).toEqual(['faceplate.lastModule']);
});

test('an unanswered write reverts the control after its retries and shows a toast', async () => {
  await renderConnectedApp('Volume', { initialConditions: { ignoresWrites: true } });

  await dragKnob('Master volume', 24);
  await advanceApp(2000);

  expect(getControlValue('Master volume')).toBe('32');
  expect(
    screen.getByText('The amplifier didn’t answer. Master volume is back at 32.'),
  ).toBeOnTheScreen();
});

test('with the battery at 20%, Start update is disabled with a note', async () => {
  await renderConnectedApp('Update', { initialConditions: { batteryLevel: 0.2 } });

  expect(screen.getAllByRole('button', { name: /^Start update/, disabled: true })).toHaveLength(2);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The battery is at 20%. The tablet needs at least 30% to start an update.',
  );
});

test('resetting the amplifier shows the factory values and no active preset', async () => {
  const { getAmplifierSettings } = await renderConnectedApp('Presets', {
    presets: [{ name: 'Living room' }],
  });
  await applyPreset('Living room');
  await openTab('Reset');

  await pressButton('Reset amplifier');
  await pressButton('Reset amplifier');

  await openTab('Volume');
  expect(getAmplifierSettings()).toEqual(TUNED_SA_250.factorySettings);
  expect(['Master volume', 'Max output'].map(getControlValue)).toEqual(['25', '100%']);
  expect(getPresetStatus()).toHaveAccessibleName('No preset');
});
