import { screen } from '@testing-library/react-native';

import {
  advanceApp,
  applyPreset,
  getPresetStatus,
  openTab,
  pressButton,
  pressControl,
  renderConnectedApp,
  submitPresetName,
} from '@test/helpers/app';

const MOVIE_NIGHT = { name: 'Movie night', changes: { masterVolume: 62, eqMode: 'factory2' } };
const UNPROTECTED = { name: 'Party', changes: { limiterPct: 100, 'power.clipProtection': false } };

function openPreset(preset, options) {
  return renderConnectedApp('Presets', { presets: [preset], ...options });
}

async function openPresetAfterEdit(preset) {
  const app = await renderConnectedApp('Volume', { presets: [preset] });
  await pressButton('Decrease Left');
  await openTab('Presets');
  return app;
}

function listChanges() {
  return screen.getAllByLabelText(/: .* to /).map(({ props }) => props['aria-label']);
}

test('the Apply dialog lists what will change', async () => {
  await openPreset(MOVIE_NIGHT);

  await pressButton('Apply');

  expect(listChanges()).toEqual(['Master volume: 32 to 62', 'Equalizer: User to Factory 2']);
});

test.each([
  ['Apply', MOVIE_NIGHT, 'This will be much louder than it is now.'],
  ['Apply', UNPROTECTED, 'Max output rises to 100%. Clipping protection turns off.'],
  ['Compare A/B', UNPROTECTED, 'Max output rises to 100%. Clipping protection turns off.'],
])('%s warns about %j before it writes', async (buttonName, preset, expectedWarning) => {
  const { listWrites } = await openPreset(preset);

  await pressButton(buttonName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedWarning);
  expect(listWrites()).toEqual([]);
});

test('keeping the volume applies the rest and marks the preset edited', async () => {
  const { listWrites } = await openPreset(MOVIE_NIGHT);
  await pressButton('Apply');
  await pressControl('switch', 'Keep the master volume at 32');

  await pressButton('Apply');

  expect(listWrites()).toEqual([['eqMode', 'factory2']]);
  expect(getPresetStatus()).toHaveAccessibleName('Movie night, edited');
});

test('another model gets a warning with the skipped settings', async () => {
  await openPreset(MOVIE_NIGHT, { moduleName: 'PM-1 0B3E' });

  await pressButton('Apply');

  expect(screen.getByText('This preset was made for the SA-250.')).toBeOnTheScreen();
  expect(screen.getByText(/^Skipped: Input, Analog 2 left level.*Crossover/)).toBeOnTheScreen();
});

describe('after a failure halfway', () => {
  beforeEach(async () => {
    const { injectFault } = await openPreset(MOVIE_NIGHT);
    injectFault('dropCommand', { key: 'masterVolume' }, 3);
    await applyPreset('Movie night');
    await advanceApp(3000);
  });

  test('the dialog lists what was not applied', () => {
    expect(screen.getByText('“Movie night” isn’t fully applied')).toBeOnTheScreen();
    expect(listChanges()).toEqual(['Master volume: 32 to 62']);
  });

  test('Retry completes the preset', async () => {
    await pressButton('Retry');

    expect(getPresetStatus()).toHaveAccessibleName('Movie night');
  });
});

describe('with unsaved edits', () => {
  beforeEach(() => openPresetAfterEdit(MOVIE_NIGHT));

  test.each([
    ['Apply', 'Don’t save', 'Apply “Movie night”?'],
    ['Change module', 'Don’t save', 'Choose a module'],
    ['Change module', 'Cancel', 'Connected · SA-250 amplifier'],
  ])('%s followed by %s shows "%s"', async (actionName, answer, expectedText) => {
    await pressButton(actionName);

    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Apply continues after they are saved', async () => {
    await pressButton('Apply');
    await pressButton('Save');

    await submitPresetName('Den');

    expect(screen.getByText('Apply “Movie night”?')).toBeOnTheScreen();
  });
});

describe('during a comparison', () => {
  let app;

  beforeEach(async () => {
    app = await openPresetAfterEdit(MOVIE_NIGHT);
    await pressButton('Compare A/B');
  });

  test('one tap on another tab switches sides', async () => {
    await openTab('Equalizer');

    await pressControl('radio', 'A Your settings');

    expect(app.getAmplifierSettings()).toMatchObject({ eqMode: 'user', leftLevel: 81 });
  });

  test.each([
    ['Presets', 'Undo'],
    ['Presets', 'Save'],
    ['Presets', 'Apply'],
    ['Presets', 'Change module'],
    ['Reset', 'Reset amplifier'],
    ['Update', 'Start update: Gateway'],
  ])('on %s, %s is disabled', async (tabName, name) => {
    await openTab(tabName);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('Keep B saves the edits of side A, not what is playing', async () => {
    await pressButton('Keep B');
    await pressButton('Save');

    await submitPresetName('Den');

    const { preset } = JSON.parse([...app.records.values()].at(-1));
    expect(preset).toMatchObject({ name: 'Den', settings: { eqMode: 'user', leftLevel: 81 } });
  });
});
