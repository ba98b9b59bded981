import { screen } from '@testing-library/react-native';

import { pressButton, renderConnectedApp } from '@test/helpers/app';

test('after a rendering error, the way back keeps the connection', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderConnectedApp('About', { initialConditions: { failsAppVersion: true } });

  await pressButton('Back to Faceplate');

  expect(screen.getByText('Connected · SA-250 amplifier')).toBeOnTheScreen();
});
