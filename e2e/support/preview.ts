import type { Page } from '@playwright/test';
import type {} from '../../dev/controls';
import type { Failure } from '../../dev/options';
import { LARGE_PHONE, SMALL_PHONE } from './phones';

const LAUNCH_TIMEOUT_MS = 60_000;

async function emulateSafeArea(page: Page): Promise<void> {
  const { insets } = page.viewportSize()?.width === SMALL_PHONE.viewport.width ? SMALL_PHONE : LARGE_PHONE;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function waitForFirstScreen(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Opens the app with a phone's safe area. `query` holds the options of dev/options.ts, such as "demo=season". */
export async function openPreview(page: Page, query = ''): Promise<void> {
  await emulateSafeArea(page);
  await page.goto(`/?${query}`);
  await waitForFirstScreen(page);
}

/** Kills the app and launches it on the same data. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.reload();
  await waitForFirstScreen(page);
}

export async function advanceClock(page: Page, minuteCount: number): Promise<void> {
  await page.evaluate((milliseconds) => window.previewControls.advanceClock(milliseconds), minuteCount * 60_000);
}

/** Makes later reads or writes fail; `undefined` ends the failure. */
export async function setFailure(page: Page, failure: Failure | undefined): Promise<void> {
  await page.evaluate((value) => window.previewControls.setFailure(value), failure);
}
