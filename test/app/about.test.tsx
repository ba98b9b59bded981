import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
  renderConnectedApp,
  restartApp,
} from '@test/helpers/app';

let app;

beforeEach(async () => {
  app = await renderConnectedApp('About');
});

test('About lists the four versions', () => {
  const labels = screen.getAllByLabelText(/ version /).map(({ props }) => props['aria-label']);

  expect(labels).toEqual([
    'App version 1.0.0',
    'Programming module version 2.3.1',
    'Gateway version 1.8.0',
    'Amplifier version 3.1.4',
  ]);
});

test('the dark appearance is in effect after a restart', async () => {
  await pressControl('radio', 'Dark');

  await restartApp(app);

  expect(screen.getByText('Choose a module')).toHaveStyle({ color: '#fafafa' });
});

test('with haptics off, a step plays no tick', async () => {
  await pressControl('switch', 'Haptics');
  await openTab('Volume');

  await pressButton('Increase Master volume');

  expect(app.deviceEffects.hapticTickCount).toBe(0);
});
