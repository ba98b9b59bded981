import { screen } from '@testing-library/react-native';

import {
  applyPreset,
  getPresetStatus,
  listPresetNames,
  openTab,
  pressButton,
  renderApp,
  renderConnectedApp,
  runAction,
  runPresetAction,
  submitPresetName,
  typeText,
} from '@test/helpers/app';

const PRESETS = [
  { name: 'Patio', ageDays: 2 },
  { name: 'Café', ageDays: 1 },
];

async function openPresetsOffline(options) {
  const app = await renderApp({ presets: PRESETS, ...options });
  await pressButton('Saved presets');
  return app;
}

function readStoredPreset({ records }, name) {
  return JSON.parse(records.get(`faceplate.preset.sample-${name}`)).preset;
}

test('the newest update is listed first', async () => {
  await openPresetsOffline();

  expect(listPresetNames()).toEqual(['Café', 'Patio']);
});

test('search filters the list', async () => {
  await openPresetsOffline();

  await runAction(() => typeText('Search presets', 'cafe'));

  expect(listPresetNames()).toEqual(['Café']);
});

test('without a connection, a preset shows its summary and cannot be applied', async () => {
  await openPresetsOffline();

  expect(screen.getByLabelText('Input: Optical')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('Rename stores a new name and notes without a connection', async () => {
  const app = await openPresetsOffline();
  await runPresetAction('Rename');

  typeText('Notes', '<b>Terrace</b>');
  await submitPresetName('  居間 🎸 ');

  expect(readStoredPreset(app, 'Café')).toMatchObject({ name: '居間 🎸', notes: '<b>Terrace</b>' });
});

test('Duplicate adds a copy', async () => {
  await openPresetsOffline();

  await runPresetAction('Duplicate');

  expect(listPresetNames().sort()).toEqual(['Café', 'Café copy', 'Patio']);
});

test.each([
  ['  ', 'Give the preset a name.'],
  ['x'.repeat(41), 'Shorten the name to 40 characters or fewer.'],
  ['PATIO', 'You already have a preset called “Patio”.'],
])('the name "%s" gets an inline message and is kept', async (name, expectedMessage) => {
  await openPresetsOffline();
  await runPresetAction('Rename');

  await submitPresetName(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Name')).toHaveProp('value', name);
});

test('Overwrite with current stores the amplifier’s settings after a confirmation', async () => {
  const app = await renderConnectedApp('Presets', { presets: PRESETS, moduleName: 'PM-1 91C7' });
  await runPresetAction('Overwrite with current');

  await pressButton('Overwrite');

  expect(readStoredPreset(app, 'Café').settings).toEqual(app.getAmplifierSettings());
});

describe('the header’s Save', () => {
  async function editActivePreset(moduleName) {
    const app = await renderConnectedApp('Presets', { presets: PRESETS, moduleName });
    await applyPreset('Patio');
    await openTab('Volume');
    await pressButton('Decrease Master volume');
    return app;
  }

  test('overwrites the active preset and clears the marker', async () => {
    const app = await editActivePreset('PM-1 4F2A');

    await pressButton('Save');
    await pressButton('Overwrite');

    expect(readStoredPreset(app, 'Patio').settings.masterVolume).toBe(31);
    expect(getPresetStatus()).toHaveAccessibleName('Patio');
  });

  test('saves a new preset if the active one is of another model', async () => {
    await editActivePreset('PM-1 0B3E');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'New preset' })).toBeOnTheScreen();
  });
});

describe('with a full store', () => {
  let app;

  beforeEach(async () => {
    app = await openPresetsOffline({ initialConditions: { failsStorageWrites: true } });
    await runPresetAction('Rename');
    await submitPresetName('Bistro');
  });

  test('the change stays listed as not saved, with a toast', () => {
    expect(screen.getByRole('button', { name: /^Bistro.*Not saved/ })).toBeOnTheScreen();
    expect(screen.getByText(/^“Bistro” isn’t saved/)).toBeOnTheScreen();
  });

  test('Retry stores the change', async () => {
    app.setConditions({ failsStorageWrites: false });

    await pressButton('Retry');

    expect(readStoredPreset(app, 'Café').name).toBe('Bistro');
  });
});

describe.each([
  ['{"schemaVersion":1,"pre', '1 damaged preset can’t be opened.'],
  ['{"schemaVersion":2}', '1 preset from a newer Faceplate can’t be opened.'],
])('the record %s', (record, expectedMessage) => {
  let records;

  beforeEach(() => {
    records = new Map([['faceplate.preset.unreadable', record]]);
    return openPresetsOffline({ records });
  });

  test('is reported while the others load', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listPresetNames()).toHaveLength(2);
  });

  test('stays in storage when another preset is written', async () => {
    await runPresetAction('Duplicate');

    expect(records.get('faceplate.preset.unreadable')).toBe(record);
  });
});

test('a failed read is not shown as an empty list', async () => {
  await openPresetsOffline({ initialConditions: { failsStorageReads: true } });

  expect(screen.getByText('Your presets couldn’t be read')).toBeOnTheScreen();
});
