import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { exportBackup, restoreBackup, SAVE_PHOTO } from './support/flows';
import { openPreview, SEASON } from './support/preview';
import { downloadFile, openTab, runSteps } from './support/steps';

test('a backup restores a season and its photo into an empty app', async ({ page }) => {
  await openPreview(page, SEASON);
  await runSteps(page, [openTab('Squad'), ...SAVE_PHOTO, 'Back']);
  const backupPath = await exportBackup(page);
  await openPreview(page);

  await runSteps(page, restoreBackup(backupPath));

  await runSteps(page, [openTab('Squad')]);
  const photo = page.getByRole('button', { name: /^Amara,/ }).locator('img');
  await expect(photo).toHaveAttribute('src', /^data:image\/jpeg;base64,./);
  await runSteps(page, [openTab('Fairness')]);
  await expect(page.getByText('Kai is behind on minutes')).toBeVisible();
});

test('the stats download as a spreadsheet without goals', async ({ page }) => {
  await openPreview(page, SEASON);
  await runSteps(page, [openTab('Stats'), 'Share the stats']);

  const download = await downloadFile(page, 'Share spreadsheet');

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFPlayer,Shirt number,Appearances,Minutes,Starts,.*\r\nAmara,1,/,
  );
});

test('the fairness report opens for printing', async ({ page }) => {
  await openPreview(page, SEASON);
  await runSteps(page, [openTab('Fairness'), 'Share the fairness report']);

  await runSteps(page, ['Share PDF']);

  await expect(page.frameLocator('#print-view').locator('.flagged')).toContainText('Kai');
});
