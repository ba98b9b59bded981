import {
  clickButton,
  clickControl,
  connectToModule,
  openTab,
  pressPanelControls,
  waitForText,
} from '../preview/pageActions.mjs';

async function openSamplePreset(page, presetName, moduleName) {
  await pressPanelControls(page, 'Add sample presets');
  await connectToModule(page, moduleName);
  await openTab(page, 'Presets');
  await clickButton(page, new RegExp(`^${presetName}`));
}

export async function captureSaving(page, saveScreenshot) {
  await connectToModule(page);
  await openTab(page, 'Presets');
  await saveScreenshot('presets-empty');
  await pressPanelControls(page, 'Storage full');
  await clickButton(page, 'Save current');
  await clickButton(page, 'Save preset');
  await saveScreenshot('save-sheet-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('Living room');
  await clickButton(page, 'Save preset');
  await waitForText(page, 'isn’t saved');
  await saveScreenshot('presets-not-saved');
}

export async function captureApplying(page, saveScreenshot) {
  await openSamplePreset(page, 'Movie night');
  await pressPanelControls(page, 'Writes unanswered');
  await clickButton(page, 'Apply');
  await saveScreenshot('apply');
  await clickButton(page, 'Apply');
  await saveScreenshot('apply-progress');
  await waitForText(page, 'isn’t fully applied');
  await saveScreenshot('apply-failed');
  await pressPanelControls(page, 'Writes unanswered');
  await clickButton(page, 'Retry');
  await saveScreenshot('apply-done');

  await openTab(page, 'Volume');
  await clickButton(page, 'Decrease Master volume');
  await clickButton(page, 'Save');
  await saveScreenshot('save-overwrite');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Change module');
  await saveScreenshot('save-offer');
}

export async function capturePresetDialogs(page, saveScreenshot) {
  await openSamplePreset(page, 'Café Müller');
  await saveScreenshot('presets-long-name');
  await clickButton(page, 'Compare A/B');
  await saveScreenshot('presets-compare-warning');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'More actions');
  await saveScreenshot('presets-menu');
  await clickButton(page, 'Delete');
  await saveScreenshot('presets-delete');
  await clickButton(page, 'Cancel');
  await page.getByRole('textbox').fill('garage');
  await saveScreenshot('presets-no-matches');

  await clickButton(page, 'More actions');
  await clickButton(page, 'Rename');
  await saveScreenshot('rename-sheet');
  await page.getByRole('textbox', { name: 'Name' }).fill('Terrace');
  await page.keyboard.press('Escape');
  await saveScreenshot('rename-sheet-discard');
}

export async function captureOtherModel(page, saveScreenshot) {
  await openSamplePreset(page, 'Movie night', 'PM-1 0B3E');
  await clickButton(page, 'Apply');
  await saveScreenshot('apply-other-model');
}

export async function captureStorageErrors(page, saveScreenshot) {
  await pressPanelControls(
    page,
    'Add sample presets',
    'Storage unreadable',
    'Add unreadable presets',
  );
  await clickButton(page, 'Saved presets');
  await saveScreenshot('presets-read-failed');
  await pressPanelControls(page, 'Storage unreadable');
  await clickButton(page, 'Try again');
  await saveScreenshot('presets-unreadable');
}

export async function captureSavingAfterFailedRead(page, saveScreenshot) {
  await pressPanelControls(page, 'Storage slow', 'Storage unreadable', 'Restart the app');
  await clickButton(page, 'Saved presets');
  await waitForText(page, 'Opening your presets');
  await saveScreenshot('presets-loading');
  await waitForText(page, 'couldn’t be read');

  await clickButton(page, 'Connect');
  await connectToModule(page);
  await clickButton(page, 'Increase Master volume');
  await clickButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Name' }).fill('Living room');
  await clickButton(page, 'Save preset');
  await openTab(page, 'Presets');
  await waitForText(page, 'Your earlier presets');
  await saveScreenshot('presets-partly-read');
}

export async function captureResetDialogs(page, saveScreenshot) {
  await openSamplePreset(page, 'Movie night');
  await openTab(page, 'Reset');
  await clickButton(page, 'Reset amplifier');
  await saveScreenshot('reset-amplifier');
  await pressPanelControls(page, 'Drop the link');
  await saveScreenshot('reset-amplifier-lost');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Reset app');
  await clickControl(page, 'checkbox', 'Also delete presets');
  await saveScreenshot('reset-app');
}
