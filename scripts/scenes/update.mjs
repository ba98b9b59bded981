import {
  clickButton,
  connectToModule,
  openTab,
  pressPanelControls,
  waitForText,
} from '../preview/pageActions.mjs';

const TARGET_TITLES = ['Programming module', 'Gateway'];

/** Updates both targets, each with a link drop halfway. */
export async function captureUpdates(page, saveScreenshot) {
  await connectToModule(page);
  await openTab(page, 'Update');
  for (const title of TARGET_TITLES) {
    await clickButton(page, `Start update: ${title}`);
    await waitForText(page, /^[3-6]\d%$/);
    await pressPanelControls(page, 'Drop the link');
    await waitForText(page, 'Reconnecting to carry on');
    await saveScreenshot('update-resuming', 0);
    await waitForText(page, 'Reconnecting to read');
    await saveScreenshot('update-reconnecting', 0);
    await waitForText(page, `${title} updated`);
    await saveScreenshot('update-succeeded');
  }
  await openTab(page, 'About');
  await waitForText(page, '2.4.0');
  await waitForText(page, '1.10.0');
  await saveScreenshot('about-updated');

  await clickButton(page, 'Change module');
  await waitForText(page, 'Last connected');
  await saveScreenshot('connect-last-module');
  await connectToModule(page);
  await openTab(page, 'Update');
  await saveScreenshot('update-up-to-date');
}

export async function captureUpdateFailures(page, saveScreenshot) {
  await pressPanelControls(page, 'Damaged firmware');
  await connectToModule(page);
  await openTab(page, 'Update');
  await clickButton(page, 'Start update: Gateway');
  await saveScreenshot('update-damaged');
  await pressPanelControls(page, 'Damaged firmware', 'Bad checksum');
  await clickButton(page, 'Retry');
  await waitForText(page, 'damaged on the way');
  await saveScreenshot('update-bad-checksum');
  await clickButton(page, 'Retry');
  await clickButton(page, 'Cancel update');
  await saveScreenshot('update-cancelled');
}

export async function captureBlockedUpdates(page, saveScreenshot) {
  await pressPanelControls(page, 'Battery at 20%');
  await connectToModule(page);
  await openTab(page, 'Update');
  await saveScreenshot('update-low-battery');
  await pressPanelControls(page, 'Battery unknown');
  await waitForText(page, 'can’t be read');
  await saveScreenshot('update-unknown-battery');
  await pressPanelControls(page, 'No firmware bundled');
  await connectToModule(page);
  await openTab(page, 'Update');
  await saveScreenshot('update-none-included');
}
