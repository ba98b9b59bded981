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

async function submitValue(page, text) {
  await page.getByRole('textbox').fill(text);
  await clickButton(page, 'Set');
}

export async function captureVolumeStates(page, saveScreenshot) {
  await connectToModule(page);
  await clickControl(page, 'radio', 'Balance');
  await dragVertically(getSlider(page, 'Balance'), 45);
  await saveScreenshot('volume-balance');
  await clickControl(page, 'radio', 'By source');
  await saveScreenshot('volume-by-source');

  await pressPanelControls(page, 'Writes unanswered');
  await getSlider(page, 'Master volume').click();
  await saveScreenshot('volume-typing');
  await submitValue(page, '80');
  await saveScreenshot('volume-typing-loud');
  await clickButton(page, 'Turn it up');
  await waitForText(page, 'didn’t answer');
  await saveScreenshot('volume-revert-toast');
}

export async function captureEqualizerStates(page, saveScreenshot) {
  await connectToModule(page);
  await openTab(page, 'Equalizer');
  await clickControl(page, 'radio', 'Factory 2');
  await saveScreenshot('equalizer-factory');
  for (const band of ['1 kHz', '2 kHz', '4 kHz']) await dragVertically(getSlider(page, band), -140);
  await getSlider(page, '31 Hz').dblclick();
  await saveScreenshot('equalizer-boosted');
  await clickButton(page, 'Type a value for 500 Hz');
  await saveScreenshot('equalizer-typing');
}

export async function captureSubwooferStates(page, saveScreenshot) {
  await connectToModule(page);
  await openTab(page, 'Subwoofer');
  await getSlider(page, 'Subsonic').click();
  await submitValue(page, '75');
  await saveScreenshot('subwoofer-typing-blocked');
  await submitValue(page, '40');
  await dragVertically(getSlider(page, 'Crossover'), 90);
  await saveScreenshot('subwoofer-rule-toast');
  await waitForTextToDisappear(page, 'Crossover must stay');
  await clickControl(page, 'radio', 'LFE');
  await saveScreenshot('subwoofer-lfe');
  await clickControl(page, 'switch', 'Subwoofer output');
  await saveScreenshot('subwoofer-off');
}

export async function capturePowerStates(page, saveScreenshot) {
  await connectToModule(page);
  await openTab(page, 'Power');
  await clickControl(page, 'switch', 'Auto on');
  await clickControl(page, 'switch', 'Auto off');
  await dragVertically(page.getByLabel('Optical, priority 1 of 4'), 320);
  await page.getByLabel('Optical, priority 4 of 4').waitFor();
  await clickControl(page, 'switch', 'Auto-detect');
  await saveScreenshot('power-off');
}

export async function captureSmallAmplifier(page, saveScreenshot) {
  await connectToModule(page, 'PM-1 0B3E');
  for (const tabName of ['Volume', 'Equalizer', 'Power', 'Subwoofer']) {
    await openTab(page, tabName);
    await saveScreenshot(`${tabName.toLowerCase()}-sa-100`);
  }
}
