const BUNDLE_TIMEOUT_MS = 300_000;
/** A sortable row needs a few frames to activate and to reorder. */
const HOLD_DURATION_MS = 200;

/** Opens the app in a new browser profile, and collects the errors that it logs. */
export async function openApp({ browser, url }, contextOptions) {
  const page = await browser.newPage(contextOptions);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
  await waitForText(page, 'Choose a module');
  return { page, errors };
}

export function waitForText(page, text, timeout = 30_000) {
  return page.getByText(text).filter({ visible: true }).first().waitFor({ timeout });
}

export function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function connectToModule(page, name = 'PM-1 4F2A') {
  await clickButton(page, new RegExp(name));
  await waitForText(page, 'Master volume');
}

/** Presses each of the dev panel's buttons or switches in `labels`. */
export async function pressPanelControls(page, ...labels) {
  await clickButton(page, 'Dev panel');
  for (const label of labels) {
    await page.getByTestId('dev-panel').getByText(label, { exact: true }).click();
  }
  await clickButton(page, 'Dev panel');
}

/** Drags from the center of `locator` by `distanceY` points. A negative distance is upward. */
export async function dragVertically(locator, distanceY) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await locator.page().waitForTimeout(HOLD_DURATION_MS);
  await mouse.move(x + width / 2, y + height / 2 + distanceY, { steps: 12 });
  await locator.page().waitForTimeout(HOLD_DURATION_MS);
  await mouse.up();
}

export function getSlider(page, name) {
  return page.getByRole('slider', { name, exact: true });
}

export async function waitForTextToDisappear(page, text) {
  await waitForText(page, text);
  await page.getByText(text).waitFor({ state: 'hidden' });
}
