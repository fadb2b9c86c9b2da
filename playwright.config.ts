import {defineConfig} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

// Workers inherit the id, so that concurrent runs keep their output apart.
process.env.JOURNEY_RUN_ID ??= randomUUID().slice(0, 8);

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: `test-results/${process.env.JOURNEY_RUN_ID}`,
  globalSetup: './test/journeys/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    // Workers read this after the global set-up has set it.
    baseURL: process.env.PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    // Without a GPU, each frame of a map animation is drawn in software.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
