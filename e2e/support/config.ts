import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const EXPORT_PORT = 8099;

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
  if (!executablePath) throw new Error(`PATH contains none of: ${CHROMIUM_COMMANDS.join(', ')}`);
  return executablePath;
}

/** Serves a fresh static export of the preview, unless PREVIEW_URL names a server that is already running. */
export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A click can miss an animating sheet on an overloaded machine. The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run export:preview && npm run --workspace dev expo -- serve --port ${EXPORT_PORT}`,
        cwd: PROJECT_DIRECTORY,
        url: `http://localhost:${EXPORT_PORT}`,
        timeout: 900_000,
      },
};
