import { expect, test } from '@playwright/test';
import { choosePhoto } from './support/photo';
import { advanceClock, openPreview, reloadPreview } from './support/preview';

test('a pending alert survives a reload and shows when it is due', async ({ page }) => {
  await openPreview(page, 'demo=season&clockRate=0');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Send a test alert/ }).click();
  await page.waitForFunction(() => localStorage.getItem('demo-season:pendingAlerts'));
  await reloadPreview(page);

  await advanceClock(page, 1);

  await expect(page.getByTestId('notification')).toContainText('Test alert');
});

test('a chosen photo survives a reload', async ({ page }) => {
  await openPreview(page, 'demo=season');
  await page.getByRole('tab', { name: 'Squad' }).click();
  await page.getByRole('button', { name: 'Add player' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Aaron');
  await choosePhoto(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /Aaron/ }).waitFor();

  await reloadPreview(page);
  await page.getByRole('tab', { name: 'Squad' }).click();

  await expect(page.getByRole('button', { name: /Aaron/ }).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg;base64,./,
  );
});
