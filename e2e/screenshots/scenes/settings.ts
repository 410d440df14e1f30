import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { setFailure } from '../../support/preview';
import type { Scene } from '../scene';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function openSettings(page: Page, rowName?: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  if (rowName) await pressButton(page, rowName);
}

async function scrollToVersion(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByText('Everything stays on this phone').scrollIntoViewIfNeeded();
}

async function openSeasonForm(page: Page, buttonName: RegExp): Promise<void> {
  await openSettings(page, /^Seasons/);
  await pressButton(page, buttonName);
  await waitForText(page, 'Season name');
}

async function addNextSeason(page: Page): Promise<void> {
  await openSeasonForm(page, /^Add season/);
  await pressButton(page, 'Save');
  await waitForText(page, 'No fixtures');
}

/** Opens the Backup screen, exports, and returns the file's text. */
async function exportBackup(page: Page): Promise<string> {
  await openSettings(page, /^Backup/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Back up now')]);
  return readFile(await download.path(), 'utf8');
}

async function chooseFile(page: Page, text: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Restore from a file')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

async function openReview(page: Page): Promise<void> {
  await chooseFile(page, await exportBackup(page));
  await waitForText(page, /^Made today/);
}

async function openConfirmation(page: Page): Promise<void> {
  await openReview(page);
  await pressButton(page, 'Restore this backup');
}

/** Restores the demo's own backup with most of its players archived, which is quicker than removing each. */
async function openFullArchive(page: Page): Promise<void> {
  const text = await exportBackup(page);
  await chooseFile(page, text.replaceAll(/("number":\d*[1-79],[^}]*"archived":)false/g, '$1true'));
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Replace everything');
  await openSettings(page, /^Archived players/);
  await page.getByText('Backup restored').waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  { name: 'settings-typical', query: 'demo=season', steps: (page) => openSettings(page) },
  { name: 'settings-teams', query: 'demo=season', steps: scrollToVersion },
  { name: 'settings-overfull', query: 'demo=overfull', steps: scrollToVersion },
  {
    name: 'settings-no-team',
    async steps(page) {
      await pressButton(page, 'Back');
      await openSettings(page);
    },
  },
  { name: 'settings-seasons', query: 'demo=season', steps: addNextSeason },
  { name: 'settings-seasons-error', query: 'demo=season&fail=read', steps: (page) => openSettings(page, /^Seasons/) },
  { name: 'settings-season-form', query: 'demo=season', steps: (page) => openSeasonForm(page, /fixtures/) },
  {
    name: 'settings-season-form-overlap',
    query: 'demo=overfull',
    async steps(page) {
      await openSeasonForm(page, /^Add season/);
      const firstDay = page.getByLabel('First day');
      await firstDay.fill((await firstDay.inputValue()).replace(/-\d\d-/, '-06-'));
      await pressButton(page, 'Save');
      await waitForText(page, /overlap/);
    },
  },
  {
    name: 'settings-season-delete',
    query: 'demo=season',
    async steps(page) {
      await addNextSeason(page);
      await pressButton(page, /No fixtures/);
      await pressButton(page, 'Delete season');
    },
  },
  { name: 'settings-archived-empty', query: 'demo=season', steps: (page) => openSettings(page, /^Archived players/) },
  { name: 'settings-archived', query: 'demo=season', steps: openFullArchive },
  { name: 'settings-archived-overfull', query: 'demo=overfull', steps: openFullArchive },
  {
    name: 'settings-archived-error',
    query: 'demo=season&fail=read',
    steps: (page) => openSettings(page, /^Archived players/),
  },
  { name: 'backup-first-launch', steps: (page) => pressButton(page, 'Restore from a backup') },
  { name: 'backup-never', query: 'demo=season', steps: (page) => openSettings(page, /^Backup/) },
  {
    name: 'backup-truncated-file',
    query: 'demo=season',
    async steps(page) {
      await chooseFile(page, (await exportBackup(page)).slice(0, 500));
      await waitForText(page, /incomplete/);
    },
  },
  { name: 'backup-review', query: 'demo=season', steps: openReview },
  { name: 'backup-review-overfull', query: 'demo=overfull', steps: openReview },
  { name: 'backup-confirm', query: 'demo=season', steps: openConfirmation },
  {
    name: 'backup-disk-full',
    query: 'demo=season',
    async steps(page) {
      await openConfirmation(page);
      await setFailure(page, 'write');
      await pressButton(page, 'Replace everything');
      await waitForText(page, /storage is full/);
    },
  },
];
