import { fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, pressControl, renderConnectedApp } from '@test/helpers/app';
import { runAccessibilityAction } from '@test/helpers/controls';

let app;

beforeEach(async () => {
  app = await renderConnectedApp('Power');
});

test.each([
  ['moveUp', 'bluetooth,optical,analog1,analog2'],
  ['moveDown', 'optical,analog1,bluetooth,analog2'],
])('a screen reader’s %s on the second row gives %s', async (actionName, expectedOrder) => {
  await runAccessibilityAction(screen.getByLabelText('Bluetooth, priority 2 of 4'), actionName);

  expect(app.getAmplifierSettings()['power.sourcePriority']).toBe(expectedOrder);
});

test('dropping the first row at the end writes the new order', async () => {
  fireEvent(screen.getByLabelText('Optical, priority 1 of 4'), 'dragEnd', {
    fromIndex: 0,
    toIndex: 3,
    indexToKey: ['bluetooth', 'analog1', 'analog2', 'optical'],
    keyToIndex: { bluetooth: 0, analog1: 1, analog2: 2, optical: 3 },
  });
  await advanceApp();

  expect(app.getAmplifierSettings()['power.sourcePriority']).toBe(
    'bluetooth,analog1,analog2,optical',
  );
});

test.each([
  ['Auto-detect', 'Optical, priority 1 of 4'],
  ['Auto on', 'Mid'],
  ['Auto off', 'Delay'],
])('switching %s off disables "%s"', async (toggleName, controlLabel) => {
  await pressControl('switch', toggleName);

  expect(screen.getByLabelText(controlLabel)).toBeDisabled();
});
