import {
  clickButton,
  clickControl,
  connectToModule,
  dragVertically,
  getSlider,
  openTab,
  pressPanelControls,
  waitForText,
  waitForTextToDisappear,
} from '../preview/pageActions.mjs';

export async function captureMainScreens(page, saveScreenshot) {
  await pressPanelControls(page, 'Add sample presets');
  await waitForText(page, 'PM-1 0B3E');
  await saveScreenshot('connect');

  await connectToModule(page);
  await openTab(page, 'Presets');
  await clickButton(page, 'Apply');
  await waitForText(page, 'already has these settings');
  await clickButton(page, 'Apply');
  await waitForTextToDisappear(page, 'Applied “Living room”');
  await openTab(page, 'Volume');
  await dragVertically(getSlider(page, 'Master volume'), -24);

  for (const tabName of ['Volume', 'Equalizer', 'Power', 'Subwoofer', 'Reset', 'Update', 'About']) {
    await openTab(page, tabName);
    await saveScreenshot(tabName.toLowerCase());
  }
  await openTab(page, 'Presets');
  await clickButton(page, /^Movie night/);
  await saveScreenshot('presets');
  await clickButton(page, 'Compare A/B');
  await saveScreenshot('presets-compare');
  await openTab(page, 'Volume');
  await saveScreenshot('volume-compare');
  await clickButton(page, 'Back to A');

  await openTab(page, 'Update');
  await clickButton(page, 'Start update: Programming module');
  await waitForText(page, 'seconds left');
  await saveScreenshot('update-transfer');
}

export async function captureEightInputs(page, saveScreenshot) {
  await pressPanelControls(page, 'Move to another amplifier');
  await connectToModule(page);
  await clickControl(page, 'radio', 'By source');
  await clickButton(page, 'Save');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Conference room, ceiling speakers, north');
  await saveScreenshot('save-sheet');
  await clickButton(page, 'Save preset');
  await waitForTextToDisappear(page, 'Saved “Conference');
  await clickButton(page, 'Increase Master volume');
  await page.getByRole('radiogroup', { name: 'Input' }).scrollIntoViewIfNeeded();
  await saveScreenshot('volume-eight-inputs');
  await openTab(page, 'Power');
  await saveScreenshot('power-eight-inputs');
}
