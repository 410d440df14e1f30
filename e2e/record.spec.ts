import { expect, test, type Page } from '@playwright/test';
import { openPreview } from './support/preview';

/** Longer than a sheet's opening and closing animations. */
const SHEET_ANIMATION_MS = 800;

async function openNewEvent(page: Page): Promise<void> {
  await openPreview(page, 'demo=season');
  await page
    .getByRole('button', { name: /Castle Park/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Match record' }).click();
  await page.getByRole('button', { name: 'Add event' }).click();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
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
