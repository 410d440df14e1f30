import { expect, test } from '@playwright/test';
import { CHOOSE_PHOTO } from './support/flows';
import { openPreview, reloadPreview, SEASON } from './support/preview';
import { advanceClock, fillField, openTab, runSteps, waitForButton } from './support/steps';

test('a pending alert survives a reload and shows when it is due', async ({ page }) => {
  await openPreview(page, SEASON);
  await runSteps(page, [openTab('Settings'), /Send a test alert/]);
  await page.waitForFunction(() => localStorage.getItem('demo-season:pendingAlerts'));
  await reloadPreview(page);

  await runSteps(page, [advanceClock(1)]);

  await expect(page.getByTestId('notification')).toContainText('Test alert');
});

test('a chosen photo survives a reload', async ({ page }) => {
  await openPreview(page, SEASON);
  await runSteps(page, [
    openTab('Squad'),
    'Add player',
    fillField('Name', 'Aaron'),
    ...CHOOSE_PHOTO,
    'Save',
    waitForButton(/Aaron/),
  ]);

  await reloadPreview(page);
  await runSteps(page, [openTab('Squad')]);

  await expect(page.getByRole('button', { name: /Aaron/ }).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg;base64,./,
  );
});
