import type { Page } from '@playwright/test';
import { LARGE_PHONE, SMALL_PHONE } from './phones';

const LAUNCH_TIMEOUT_MS = 60_000;

/** A Monday. Demo dates and rota seeds derive from it, so every run gets the same fixtures and rotas. */
export const START_TIME = '2027-01-11T09:00';

export const FRESH_INSTALL = '';
export const SEASON = 'demo=season';
export const OVERFULL = 'demo=overfull';

async function emulateSafeArea(page: Page): Promise<void> {
  const { insets } = page.viewportSize()?.width === SMALL_PHONE.viewport.width ? SMALL_PHONE : LARGE_PHONE;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function waitForFirstScreen(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/**
 * Opens the app with a phone's safe area and its clock stopped at `START_TIME`.
 * `query` holds the options of dev/options.ts, which override those defaults.
 */
export async function openPreview(page: Page, query = FRESH_INSTALL): Promise<void> {
  await emulateSafeArea(page);
  await page.goto(`/?startTime=${START_TIME}&clockRate=0&${query}`);
  await waitForFirstScreen(page);
}

/** Kills the app and launches it on the same data. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.reload();
  await waitForFirstScreen(page);
}
