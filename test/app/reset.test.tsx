import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
  submitPresetName,
} from '@test/helpers/app';

describe('resetting the app without a connection', () => {
  let records;

  beforeEach(async () => {
    records = new Map([
      ['faceplate.appearance', '"dark"'],
      ['library.cache', '1'],
    ]);
    await renderApp({ records, presets: [{ name: 'Patio' }] });
    await pressButton('Reset');
    await pressButton('Reset app');
  });

  test('removes only its preferences', async () => {
    await pressButton('Reset app');

    expect([...records.keys()]).toEqual(['library.cache', 'faceplate.preset.sample-Patio']);
  });

  test('also removes the presets if the box is ticked', async () => {
    await pressControl('checkbox', 'Also delete presets');

    await pressButton('Reset app');

    expect([...records.keys()]).toEqual(['library.cache']);
  });
});

describe('the amplifier’s confirmation', () => {
  beforeEach(async () => {
    await renderConnectedApp('Reset');
    await pressButton('Reset amplifier');
  });

  test('says that the volume and the limiter return to factory values', () => {
    expect(screen.getByText(/volume and the max output limiter return/)).toBeOnTheScreen();
  });

  test('can save the tuning first', async () => {
    await pressButton('Save first');

    await submitPresetName('Before reset');

    expect(screen.getByText('Saved “Before reset”.')).toBeOnTheScreen();
  });
});
