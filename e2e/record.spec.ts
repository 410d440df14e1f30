import { expect, test, type Page } from '@playwright/test';
import { PLAYED_MATCH } from './support/flows';
import { openPreview, SEASON } from './support/preview';
import { runSteps, waitForControl, waitForStableSheets } from './support/steps';

/** Longer than a sheet's closing animation. */
const SHEET_ANIMATION_MS = 800;

async function openNewEvent(page: Page): Promise<void> {
  await openPreview(page, SEASON);
  await runSteps(page, [
    PLAYED_MATCH,
    'Match record',
    'Add event',
    waitForControl('dialog', 'New event'),
    waitForStableSheets,
  ]);
}

function tapAboveSheet(page: Page): Promise<void> {
  return page.mouse.click(200, 30);
}

test('a tap outside an unedited sheet closes it', async ({ page }) => {
  await openNewEvent(page);
  await tapAboveSheet(page);
  await expect(page.getByRole('dialog', { name: 'New event' })).toBeHidden();
});

test('a tap outside an edited sheet keeps what was typed', async ({ page }) => {
  await openNewEvent(page);
  const minuteInput = page.getByRole('textbox', { name: 'Minute' });
  await minuteInput.pressSequentially('14');
  await tapAboveSheet(page);
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  await expect(minuteInput).toHaveValue('14');
});
