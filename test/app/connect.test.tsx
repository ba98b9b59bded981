import { screen } from '@testing-library/react-native';

import {
  advanceApp,
  connectToModule,
  openTab,
  pressButton,
  renderApp,
  renderConnectedApp,
  restartApp,
  runAction,
} from '@test/helpers/app';

function listModuleRows() {
  return screen.queryAllByRole('button', { name: /^PM-1/ });
}

test('nearby modules are listed with their signal strength', async () => {
  await renderApp();

  expect(listModuleRows()).toHaveLength(3);
  expect(listModuleRows()[2]).toHaveTextContent(/PM-1 0B3E.*−88 dBm/);
});

test.each([
  [{ adapterState: 'unknown' }, 'Looking for modules'],
  [{ adapterState: 'unsupported' }, 'This tablet can’t reach the module'],
  [{ adapterState: 'unauthorized' }, 'Bluetooth access is turned off'],
  [{ permission: 'denied' }, 'Faceplate needs your permission'],
  [{ permission: 'blocked' }, 'Bluetooth access is turned off'],
  [{ isLocationOff: true }, 'Location is off'],
  [{ failsScan: true }, 'The search stopped'],
])('with %j, Connect says "%s"', async (initialConditions, expectedTitle) => {
  await renderApp({ initialConditions });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

describe.each([
  [{ adapterState: 'off' }, { adapterState: 'on' }, 'bluetooth'],
  [{ permission: 'blocked' }, { permission: 'granted' }, 'app'],
  [{ isLocationOff: true }, { isLocationOff: false }, 'location'],
])('with %j', (initialConditions, fixedConditions, expectedPage) => {
  test(`Open settings opens the ${expectedPage} page`, async () => {
    const { deviceEffects } = await renderApp({ initialConditions });

    await pressButton('Open settings');

    expect(deviceEffects.openedSettingsPages).toEqual([expectedPage]);
  });

  test('the scan recovers when the user returns from the settings', async () => {
    const { setConditions } = await renderApp({ initialConditions });
    await runAction(() => setConditions({ isForeground: false }));

    await runAction(() => setConditions({ ...fixedConditions, isForeground: true }));

    expect(listModuleRows()).toHaveLength(3);
  });
});

test('Try again requests a denied permission again', async () => {
  const { setConditions } = await renderApp({ initialConditions: { permission: 'denied' } });
  setConditions({ permission: 'granted' });

  await pressButton('Try again');

  expect(listModuleRows()).toHaveLength(3);
});

test.each([
  [14_000, 'Looking for modules'],
  [15_000, 'No module found yet'],
])('after %d ms without a module, Connect says "%s"', async (durationMs, expectedTitle) => {
  await renderApp({ initialConditions: { isOutOfRange: true } });

  await advanceApp(durationMs);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the scan continues after the hint', async () => {
  const { setConditions } = await renderApp({ initialConditions: { isOutOfRange: true } });
  await advanceApp(20_000);

  await runAction(() => setConditions({ isOutOfRange: false }));

  expect(listModuleRows()).toHaveLength(3);
});

test.each([
  [{ ignoresReads: true }, 'Reading the amplifier’s settings'],
  [{ failsConnect: true }, 'Couldn’t connect'],
  [{ isAmpOffline: true }, 'The amplifier isn’t responding'],
  [{ hasNewerProtocol: true }, 'This module isn’t supported'],
  [{ reportsInvalidSettings: true }, 'The settings couldn’t be read'],
])('connecting with %j says "%s"', async (initialConditions, expectedTitle) => {
  await renderApp({ initialConditions });

  await connectToModule();

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a failed connection can be retried', async () => {
  const { setConditions } = await renderApp({ initialConditions: { failsConnect: true } });
  await connectToModule();
  setConditions({ failsConnect: false });

  await pressButton('Try again');

  expect(screen.getByText('Connected · SA-250 amplifier')).toBeOnTheScreen();
});

test('cancelling a connection returns to the list', async () => {
  await renderApp();
  await pressButton(/PM-1 4F2A/, 100);

  await pressButton('Cancel');

  expect(listModuleRows()).toHaveLength(3);
});

test('after a restart, the last module is first and labelled, and is not connected', async () => {
  const environment = await renderConnectedApp('Volume', { moduleName: 'PM-1 91C7' });

  await restartApp(environment);
  await advanceApp(5000);

  expect(listModuleRows()[0]).toHaveAccessibleName(/^PM-1 91C7, Last connected /);
});

test('a tab that needs an amplifier leads back to Connect', async () => {
  await renderApp();
  await pressButton('About');
  await openTab('Equalizer');

  await pressButton('Choose a module', 0);
  await advanceApp();

  expect(listModuleRows()).toHaveLength(3);
});

test('a phone shows only the tablet-required screen', async () => {
  await renderApp({ initialConditions: { isPhone: true } });

  expect(screen.getByRole('heading')).toHaveTextContent('Tablet required');
  expect(screen.queryByRole('button')).toBeNull();
});
