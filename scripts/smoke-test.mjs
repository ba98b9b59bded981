// Starts `npm run dev`, drags the master knob in Chromium, and checks the fake amplifier.
import assert from 'node:assert/strict';

import { runWithPreview } from './preview/browser.mjs';
import {
  clickButton,
  connectToModule,
  dragVertically,
  getSlider,
  openApp,
  waitForText,
} from './preview/pageActions.mjs';

await runWithPreview(async (preview) => {
  const { page, errors } = await openApp(preview, { viewport: { width: 1194, height: 834 } });
  await connectToModule(page);

  await dragVertically(getSlider(page, 'Master volume'), -24);

  await clickButton(page, 'Dev panel');
  await waitForText(page, 'PM-1 4F2A: SA-250, volume 40');
  assert.deepEqual(errors, []);
  console.log('smoke: 1 passed, 0 failed');
});
