import { screen } from '@testing-library/react-native';

import { FACTORY_SA_250 } from '@dev/module/amplifierProfiles';
import {
  advanceApp,
  openTab,
  pressButton,
  renderConnectedApp,
  runAction,
  submitPresetName,
} from '@test/helpers/app';
import { dragKnob, getControlValue } from '@test/helpers/controls';

const RECONNECT_DURATION_MS = 6000;
let app;

beforeEach(async () => {
  app = await renderConnectedApp('Volume');
});

function readLastSavedPreset() {
  return JSON.parse([...app.records.values()].at(-1)).preset;
}

test('the banner counts down to the next attempt', async () => {
  await runAction(app.fakeModule.dropLink, 0);
  await advanceApp(2000);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Connection lost. Trying again in 3 seconds. Controls are locked until it is back.',
  );
});

test('every control is read-only', async () => {
  await runAction(app.fakeModule.dropLink);

  expect(screen.queryAllByRole(/^(adjustable|radio)$/, { disabled: false })).toEqual([]);
});

test('the banner confirms the recovery', async () => {
  await runAction(app.fakeModule.dropLink);

  await pressButton('Try now');

  expect(screen.getByRole('alert')).toHaveTextContent('Connected again.');
});

test('the banner leaves after the recovery', async () => {
  await runAction(app.fakeModule.dropLink, RECONNECT_DURATION_MS);

  await advanceApp(3000);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('controls work after a reconnect', async () => {
  await runAction(app.fakeModule.dropLink, RECONNECT_DURATION_MS);

  await dragKnob('Master volume', 24);

  expect(app.getAmplifierSettings().masterVolume).toBe(40);
});

test.each([
  ['Try again', 'Connected again.'],
  ['Choose a module', 'Nearby'],
])('after a minute of attempts, %s leads to "%s"', async (buttonName, expectedText) => {
  await runAction(() => app.setConditions({ isOutOfRange: true }), 61_000);
  app.setConditions({ isOutOfRange: false });

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('with Bluetooth switched off', () => {
  beforeEach(() => runAction(() => app.setConditions({ adapterState: 'off' }), 90_000));

  test('the banner names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Bluetooth is off/);
  });

  test('switching it on reconnects at once', async () => {
    await runAction(() => app.setConditions({ adapterState: 'on' }));

    expect(screen.getByText('Connected again.')).toBeOnTheScreen();
  });
});

test('the last confirmed settings can be saved while the link is lost', async () => {
  await dragKnob('Master volume', 24);
  await runAction(() => app.setConditions({ isOutOfRange: true }));

  await pressButton('Save');
  await submitPresetName('Den');

  expect(readLastSavedPreset().settings.masterVolume).toBe(40);
});

describe('after the amplifier changed during the outage', () => {
  beforeEach(async () => {
    await runAction(app.fakeModule.dropLink);
    await runAction(() => app.changeByRemote({ masterVolume: 10 }), RECONNECT_DURATION_MS);
  });

  test('the differences are listed before anything is written', () => {
    expect(screen.getByLabelText('Master volume: 10 to 32')).toBeOnTheScreen();
    expect(app.listWrites()).toEqual([]);
  });

  test('a much louder restore carries a warning', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/much louder/);
  });

  test.each([
    ['Use the amplifier’s', 10],
    ['Restore mine', 32],
  ])('%s leaves the volume at %d', async (buttonName, expectedVolume) => {
    await pressButton(buttonName);

    expect(app.getAmplifierSettings().masterVolume).toBe(expectedVolume);
    expect(getControlValue('Master volume')).toBe(String(expectedVolume));
  });
});

describe('after the module was moved to another amplifier', () => {
  beforeEach(async () => {
    await dragKnob('Master volume', 24);
    await runAction(() => app.fakeModule.moveToAmplifier(FACTORY_SA_250), RECONNECT_DURATION_MS);
  });

  test('the app says so and writes nothing', () => {
    expect(screen.getByText('This is another amplifier')).toBeOnTheScreen();
    expect(app.getAmplifierSettings()).toEqual(FACTORY_SA_250.factorySettings);
  });

  test('the previous amplifier’s tuning can be saved', async () => {
    await pressButton('Save as preset');
    await submitPresetName('Den');

    expect(readLastSavedPreset().settings).toMatchObject({ masterVolume: 40, eqMode: 'user' });
  });
});

test('a question about one amplifier closes when another is connected', async () => {
  await openTab('Reset');
  await pressButton('Reset amplifier');
  await runAction(() => app.fakeModule.moveToAmplifier(FACTORY_SA_250), RECONNECT_DURATION_MS);

  await pressButton('Continue');

  expect(screen.queryByText('Reset the SA-250?')).toBeNull();
});
