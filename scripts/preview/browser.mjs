import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

import { startDevServer } from './devServer.mjs';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

/** Calls `task` with Chromium and the address of `PREVIEW_URL`, or of a server started for it. */
export async function runWithPreview(task) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Tablets position glyphs without hinting.
    args: ['--font-render-hinting=none'],
  });
  let server;
  try {
    if (!process.env.PREVIEW_URL) server = await startDevServer();
    await task({ browser, url: process.env.PREVIEW_URL ?? server.url });
  } finally {
    server?.stopServer();
    await browser.close();
  }
}
