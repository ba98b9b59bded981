import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';

import { App } from '@/app/App';

import { createTestEnvironment } from './environment';
import { advanceTime } from './time';

/** Longer than a preset takes to apply on the slowest link. */
const ACTION_DURATION_MS = 1500;
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// sonner-native keeps its toasts in a module-level store.
beforeEach(() => void toast.dismiss());

export function advanceApp(durationMs = ACTION_DURATION_MS) {
  return act(() => advanceTime(durationMs));
}

/** Runs `action`, which changes state outside React, and then advances the clock. */
export async function runAction(action, durationMs) {
  await act(async () => void action());
  await advanceApp(durationMs);
}

/** Renders the whole app on the Connect screen. `options` are those of `createTestEnvironment`. */
export async function renderApp(options) {
  const environment = createTestEnvironment(options);
  render(<App services={environment.services} />);
  await advanceApp(0);
  await advanceApp(600);
  return environment;
}

export function restartApp({ records }) {
  screen.unmount();
  return renderApp({ records });
}

export async function pressControl(role, name, durationMs) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp(durationMs);
}

export function pressButton(name, durationMs) {
  return pressControl('button', name, durationMs);
}

export async function openTab(name) {
  await pressControl(TAB_ROLE, new RegExp(`^${name}(, .*)?$`), 50);
}

export function connectToModule(moduleName = 'PM-1 4F2A') {
  return pressButton(new RegExp(moduleName));
}

/** Renders the whole app, connects to `options.moduleName`, and opens `tabName`. */
export async function renderConnectedApp(tabName, options = {}) {
  const environment = await renderApp(options);
  await connectToModule(options.moduleName);
  await openTab(tabName);
  return environment;
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}

export async function submitPresetName(name) {
  typeText('Name', name);
  await pressButton('Save preset');
}

export function getPresetStatus() {
  return screen.getByHintText('Opens Presets');
}

function selectPreset(name) {
  return pressButton(new RegExp(`^${name}, SA-`), 0);
}

export async function runPresetAction(label) {
  await pressButton('More actions', 0);
  await pressButton(label, 0);
}

export async function applyPreset(name) {
  await selectPreset(name);
  await pressButton('Apply', 0);
  await pressButton('Apply');
}

export function listPresetNames() {
  return screen
    .queryAllByHintText('Shows this preset')
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}
