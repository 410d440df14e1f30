import { readFile } from 'node:fs/promises';
import { expect, test, type Download, type Page } from '@playwright/test';
import { choosePhoto } from './support/photo';
import { openPreview } from './support/preview';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

async function downloadFile(page: Page, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return download;
}

async function exportSeasonWithPhoto(page: Page): Promise<string> {
  await openPreview(page, 'demo=season');
  await openTab(page, 'Squad');
  await pressButton(page, /^Amara,/);
  await pressButton(page, 'Edit player');
  await choosePhoto(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Edit player' })).toBeHidden();
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, /^Backup/);
  return (await downloadFile(page, 'Back up now')).path();
}

test('a backup restores a season and its photo into an empty app', async ({ page }) => {
  const backupPath = await exportSeasonWithPhoto(page);
  await openPreview(page);

  await pressButton(page, 'Restore from a backup');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Restore from a file')]);
  await chooser.setFiles(backupPath);
  await pressButton(page, 'Restore this backup');

  await openTab(page, 'Squad');
  const photo = page.getByRole('button', { name: /^Amara,/ }).locator('img');
  await expect(photo).toHaveAttribute('src', /^data:image\/jpeg;base64,./);
  await openTab(page, 'Fairness');
  await expect(page.getByText('Kai is behind on minutes')).toBeVisible();
});

test('the stats download as a spreadsheet without goals', async ({ page }) => {
  await openPreview(page, 'demo=season');
  await openTab(page, 'Stats');
  await pressButton(page, 'Share the stats');

  const download = await downloadFile(page, 'Share spreadsheet');

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFPlayer,Shirt number,Appearances,Minutes,Starts,.*\r\nAmara,1,/,
  );
});

test('the fairness report opens for printing', async ({ page }) => {
  await openPreview(page, 'demo=season');
  await openTab(page, 'Fairness');
  await pressButton(page, 'Share the fairness report');

  await pressButton(page, 'Share PDF');

  await expect(page.frameLocator('#print-view').locator('.flagged')).toContainText('Kai');
});
