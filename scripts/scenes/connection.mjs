import {
  clickButton,
  connectToModule,
  openTab,
  pressPanelControls,
  waitForText,
} from '../preview/pageActions.mjs';

const SCAN_STATES = [
  ['Bluetooth off', 'Bluetooth is off'],
  ['Bluetooth unsupported', 'can’t reach the module'],
  ['Permission denied', 'needs your permission'],
  ['Permission blocked', 'access is turned off'],
  ['Location off', 'Location is off'],
  ['Scan fails', 'The search stopped'],
];
const CONNECT_FAILURES = [
  ['Connect fails', 'Couldn’t connect'],
  ['Amplifier offline', 'isn’t responding'],
  ['Newer protocol', 'isn’t supported'],
  ['Invalid settings', 'couldn’t be read'],
];

function getFileName(panelLabel) {
  return `connect-${panelLabel.toLowerCase().replaceAll(' ', '-')}`;
}

export async function captureScanStates(page, saveScreenshot) {
  for (const [panelLabel, expectedText] of SCAN_STATES) {
    await pressPanelControls(page, panelLabel, 'Restart the app');
    await waitForText(page, expectedText);
    await saveScreenshot(getFileName(panelLabel));
    await pressPanelControls(page, panelLabel);
  }
  await pressPanelControls(page, 'No modules in range', 'Restart the app');
  await saveScreenshot('connect-searching');
  await waitForText(page, 'No module found yet');
  await saveScreenshot('connect-none-found');
}

export async function captureConnectAttempts(page, saveScreenshot) {
  for (const [panelLabel, expectedText] of CONNECT_FAILURES) {
    await pressPanelControls(page, panelLabel);
    await clickButton(page, /PM-1 4F2A/);
    await waitForText(page, expectedText);
    await saveScreenshot(getFileName(panelLabel));
    await pressPanelControls(page, panelLabel);
    await clickButton(page, 'Choose another');
  }
  await pressPanelControls(page, 'Reads unanswered');
  await clickButton(page, /PM-1 4F2A/);
  await saveScreenshot('connect-connecting', 0);
  await waitForText(page, 'Reading the amplifier’s settings');
  await saveScreenshot('connect-reading');
}

export async function captureOfflineTabs(page, saveScreenshot) {
  await pressPanelControls(page, 'Add sample presets');
  await clickButton(page, 'Saved presets');
  for (const tabName of ['Presets', 'Volume', 'Reset', 'About']) {
    await openTab(page, tabName);
    await saveScreenshot(`${tabName.toLowerCase()}-offline`);
  }
}

export async function captureLostLink(page, saveScreenshot) {
  await connectToModule(page);
  await clickButton(page, 'Increase Master volume');
  await pressPanelControls(page, 'Bluetooth off');
  await saveScreenshot('lost-bluetooth-off');
  await pressPanelControls(page, 'Bluetooth off');
  await waitForText(page, 'Connected again');
  await saveScreenshot('lost-recovered');

  await pressPanelControls(page, 'No modules in range', 'Remote: volume down');
  await saveScreenshot('lost-waiting');
  await waitForText(page, 'Couldn’t reconnect', 90_000);
  await saveScreenshot('lost-failed');
  await pressPanelControls(page, 'No modules in range');
  await clickButton(page, 'Try again');
  await waitForText(page, 'Restore mine');
  await saveScreenshot('lost-differences');
  await clickButton(page, 'Use the amplifier’s');

  await pressPanelControls(page, 'Move to another amplifier');
  await waitForText(page, 'This is another amplifier');
  await saveScreenshot('lost-another-amplifier');
}

export async function captureBlockingScreens(page, saveScreenshot) {
  await pressPanelControls(page, 'Phone');
  const tabletViewport = page.viewportSize();
  await page.setViewportSize({ width: 390, height: 844 });
  await saveScreenshot('tablet-required');
  await page.setViewportSize(tabletViewport);

  await pressPanelControls(page, 'Phone', 'About crashes');
  await clickButton(page, 'About');
  await saveScreenshot('crash');
}
