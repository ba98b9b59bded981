import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderConnectedApp, runAction, TAB_ROLE } from '@test/helpers/app';
import { dragKnob } from '@test/helpers/controls';

const UPDATE_DURATION_MS = 8000;

test('the tab shows how many updates are available', async () => {
  await renderConnectedApp('Volume');

  expect(screen.getByRole(TAB_ROLE, { name: 'Update, 2 available' })).toBeOnTheScreen();
});

test.each([
  [{ hasNoImages: true }, 'No update included'],
  [{ batteryLevel: null }, 'The battery level can’t be read.'],
])('with %j, Update says "%s" and offers no start', async (initialConditions, expectedText) => {
  await renderConnectedApp('Update', { initialConditions });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start update/, disabled: false })).toBeNull();
});

test('Start update is enabled once the battery has charged', async () => {
  const app = await renderConnectedApp('Update', { initialConditions: { batteryLevel: 0.29 } });

  await runAction(() => app.setConditions({ batteryLevel: 0.3 }), 5000);

  expect(screen.getByRole('button', { name: 'Start update: Gateway' })).toBeEnabled();
});

describe('during the transfer', () => {
  beforeEach(async () => {
    await renderConnectedApp('Update', { imageSizeBytes: 256 * 1024 });
    await pressButton('Start update: Gateway', 2000);
  });

  test('the amount sent and the time left are shown', () => {
    expect(screen.getByText(/^\d+ of 256 KB · about 4 seconds left$/)).toBeOnTheScreen();
  });

  test('the only way to leave is Cancel update', () => {
    const enabledControls = screen.getAllByRole(/^(tab|button)$/, { disabled: false });

    expect(enabledControls.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Update',
      'Cancel update',
    ]);
  });

  test('cancelling says that the old version is installed', async () => {
    await pressButton('Cancel update');

    expect(screen.getByText('Version 1.8.0 is still installed.')).toBeOnTheScreen();
  });
});

describe('after both targets were updated', () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedApp('Update');
    await pressButton('Start update: Programming module', UPDATE_DURATION_MS);
    await pressButton('Start update: Gateway', UPDATE_DURATION_MS);
  });

  test('About shows the new versions', async () => {
    await openTab('About');

    expect(screen.getByLabelText('Programming module version 2.4.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gateway version 1.10.0')).toBeOnTheScreen();
  });

  test('controls work', async () => {
    await openTab('Volume');

    await dragKnob('Master volume', 24);

    expect(app.getAmplifierSettings().masterVolume).toBe(40);
  });
});

describe('after a checksum mismatch', () => {
  let app;

  beforeEach(async () => {
    app = await renderConnectedApp('Update', { initialConditions: { failsChecksum: true } });
    await pressButton('Start update: Gateway', UPDATE_DURATION_MS);
  });

  test('the failed step and the old version are shown', () => {
    expect(screen.getByLabelText('Verify: failed')).toBeOnTheScreen();
    expect(screen.getByText(/Version 1.8.0 is still installed/)).toBeOnTheScreen();
  });

  test('Retry updates the same target', async () => {
    app.setConditions({ failsChecksum: false });

    await pressButton('Retry', UPDATE_DURATION_MS);

    expect(screen.getByText('Gateway updated')).toBeOnTheScreen();
  });
});
