// Captures every screen and state into screenshots/<variant>/. An optional argument is a regular
// expression that selects jobs by "<variant>/<scene>", for example "dark.*Presets".
import path from 'node:path';
import PQueue from 'p-queue';

import { runWithPreview } from './preview/browser.mjs';
import { openApp } from './preview/pageActions.mjs';
import * as connectionScenes from './scenes/connection.mjs';
import * as controlScenes from './scenes/controls.mjs';
import * as mainScenes from './scenes/main.mjs';
import * as presetScenes from './scenes/presets.mjs';
import * as updateScenes from './scenes/update.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 600;
const HIDE_DEV_TOOLS_CSS =
  '[aria-label="Dev panel"], .__expo_fast_refresh, #error-toast, #error-overlay { display: none !important }';

const ALL_SCENES = {
  ...mainScenes,
  ...connectionScenes,
  ...controlScenes,
  ...presetScenes,
  ...updateScenes,
};
const VARIANTS = [
  { width: 1194, height: 834, colorScheme: 'dark', scenes: ALL_SCENES },
  { width: 1194, height: 834, colorScheme: 'light', scenes: ALL_SCENES },
  { width: 600, height: 960, colorScheme: 'dark', scenes: mainScenes },
  { width: 834, height: 1194, colorScheme: 'light', scenes: mainScenes },
  { width: 960, height: 600, colorScheme: 'light', scenes: mainScenes },
  { width: 1024, height: 768, colorScheme: 'dark', scenes: mainScenes },
  { width: 1366, height: 1024, colorScheme: 'dark', scenes: mainScenes },
  { width: 600, height: 960, colorScheme: 'light', scenes: mainScenes, textPercent: 130 },
  { width: 1024, height: 768, colorScheme: 'light', scenes: mainScenes, textPercent: 130 },
];

function getVariantName({ width, height, colorScheme, textPercent }) {
  return `${width}x${height}-${colorScheme}${textPercent ? `-text${textPercent}` : ''}`;
}

/** Runs in the page. A browser has no system text size, so this scales the text classes. */
function scaleTextClasses(textPercent) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { selectorText = '', style } of rules) {
    if (selectorText.startsWith('.text-\\[')) {
      style.fontSize = `calc(${style.fontSize} * ${textPercent / 100})`;
    }
    if (selectorText.startsWith('.leading-')) {
      style.lineHeight = `calc(${style.lineHeight} * ${textPercent / 100})`;
    }
  }
}

async function runScene(preview, variant, scene) {
  const { width, height, colorScheme, textPercent } = variant;
  const { page, errors } = await openApp(preview, { viewport: { width, height }, colorScheme });

  async function saveScreenshot(name, settleDelayMs = SETTLE_DELAY_MS) {
    await page.waitForTimeout(settleDelayMs);
    const filePath = path.join(OUTPUT_DIRECTORY, getVariantName(variant), `${name}.png`);
    await page.screenshot({ path: filePath, style: HIDE_DEV_TOOLS_CSS });
  }

  try {
    if (textPercent) await page.evaluate(scaleTextClasses, textPercent);
    await scene(page, saveScreenshot);
  } finally {
    await page.close();
  }
  // The scene of the error boundary throws this error on purpose.
  const unexpectedErrors = errors.filter((message) => !message.includes('failsAppVersion'));
  if (unexpectedErrors.length > 0) {
    throw new Error(`The preview logged: ${unexpectedErrors.join('\n')}`);
  }
}

await runWithPreview(async (preview) => {
  const jobFilter = new RegExp(process.argv[2] ?? '');
  const queue = new PQueue({ concurrency: 2 });
  for (const variant of VARIANTS) {
    for (const [sceneName, scene] of Object.entries(variant.scenes)) {
      const jobName = `${getVariantName(variant)}/${sceneName}`;
      if (!jobFilter.test(jobName)) continue;
      queue
        .add(() => runScene(preview, variant, scene))
        .then(
          () => console.log(`captured ${jobName}`),
          (error) => {
            console.error(`failed ${jobName}: ${error.message}`);
            process.exitCode = 1;
          },
        );
    }
  }
  await queue.onIdle();
});
