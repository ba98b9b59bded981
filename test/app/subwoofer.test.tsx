import { screen } from '@testing-library/react-native';

import { pressControl, renderConnectedApp } from '@test/helpers/app';
import { dragKnob, submitValue } from '@test/helpers/controls';

let app;

beforeEach(async () => {
  app = await renderConnectedApp('Subwoofer');
});

test('LFE disables only the crossover knob', async () => {
  await pressControl('radio', 'LFE');

  expect(screen.getByRole('adjustable', { disabled: true })).toHaveAccessibleName('Crossover');
});

test('switching the subwoofer off with the high-pass on warns that bass is cut', async () => {
  await pressControl('switch', 'Subwoofer output');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Bass is being cut/);
});

test('the subsonic knob stops below the crossover and says why', async () => {
  await submitValue('Crossover', '45');

  await dragKnob('Subsonic', 300);

  expect(app.getAmplifierSettings()).toMatchObject({ 'sub.subsonicHz': 34, 'sub.crossoverHz': 45 });
  expect(screen.getByText(/^Subsonic must stay.*10 to 34 Hz/)).toBeOnTheScreen();
});

test('the crossover knob stops above the subsonic filter and says why', async () => {
  await submitValue('Subsonic', '40');

  await dragKnob('Crossover', -300);

  expect(app.getAmplifierSettings()).toMatchObject({ 'sub.subsonicHz': 40, 'sub.crossoverHz': 51 });
  expect(screen.getByText(/^Crossover must stay.*51 to 200 Hz/)).toBeOnTheScreen();
});
