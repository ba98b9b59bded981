import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { pressButton, renderApp, renderConnectedApp, runAction } from '@test/helpers/app';
import { submitValue } from '@test/helpers/controls';

function pressBackButton() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'), 0);
}

test('Back closes only the top dialog', async () => {
  await renderConnectedApp('Volume');
  await submitValue('Master volume', '90');

  await pressBackButton();

  expect(screen.getByDisplayValue('90')).toBeOnTheScreen();
});

test('Back returns from the offline tabs to Connect', async () => {
  await renderApp();
  await pressButton('About');

  await pressBackButton();

  expect(screen.getByText('Nearby')).toBeOnTheScreen();
});

test('Back does not leave the app during an update', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderConnectedApp('Update');
  await pressButton('Start update: Gateway', 300);

  await pressBackButton();

  expect(exitApp).not.toHaveBeenCalled();
});
