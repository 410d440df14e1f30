import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { exportBackup } from '../../support/flows';
import { FRESH_INSTALL, OVERFULL, SEASON } from '../../support/preview';
import { chooseFile, fillDisk, openTab, runSteps, scrollToText, waitForText, type Step } from '../../support/steps';
import { buildScene, type Scene } from '../scene';

/** Exports a backup, applies `editText` to it, and chooses the result for restoring. */
function chooseOwnBackup(editText: (text: string) => string): Step {
  return async (page) => {
    const buffer = Buffer.from(editText(await readFile(await exportBackup(page), 'utf8')));
    await runSteps(page, [
      chooseFile('Restore from a file', { name: 'backup.json', mimeType: 'application/json', buffer }),
    ]);
  };
}

function archiveMostPlayers(backupText: string): string {
  return backupText.replaceAll(/("number":\d*[1-79],[^}]*"archived":)false/g, '$1true');
}

async function moveFirstDayToJune(page: Page): Promise<void> {
  const firstDay = page.getByLabel('First day');
  await firstDay.fill((await firstDay.inputValue()).replace(/-\d\d-/, '-06-'));
}

const SETTINGS = openTab('Settings');
const SETTINGS_END = [SETTINGS, scrollToText(/Everything stays on this phone/)];
const SEASONS = [SETTINGS, /^Seasons/];
const NEW_SEASON_FORM = [...SEASONS, /^Add season/, waitForText('Season name')];
const ADD_SEASON = [...NEW_SEASON_FORM, 'Save', waitForText('No fixtures')];
const ARCHIVE = [SETTINGS, /^Archived players/];
const REVIEW = [chooseOwnBackup((text) => text), waitForText(/^Made today/)];
const CONFIRMATION = [...REVIEW, 'Restore this backup'];

/** Restoring an edited backup is quicker than removing each player. */
const FULL_ARCHIVE: Step[] = [
  chooseOwnBackup(archiveMostPlayers),
  'Restore this backup',
  'Replace everything',
  ...ARCHIVE,
  (page) => page.getByText('Backup restored').waitFor({ state: 'hidden' }),
];

export const scenes: Scene[] = [
  buildScene('settings-typical', SEASON, [SETTINGS]),
  buildScene('settings-teams', SEASON, SETTINGS_END),
  buildScene('settings-overfull', OVERFULL, SETTINGS_END),
  buildScene('settings-no-team', FRESH_INSTALL, ['Back', SETTINGS]),
  buildScene('settings-seasons', SEASON, ADD_SEASON),
  buildScene('settings-seasons-error', `${SEASON}&fail=read`, SEASONS),
  buildScene('settings-season-form', SEASON, [...SEASONS, /fixtures/, waitForText('Season name')]),
  buildScene('settings-season-form-overlap', OVERFULL, [
    ...NEW_SEASON_FORM,
    moveFirstDayToJune,
    'Save',
    waitForText(/overlap/),
  ]),
  buildScene('settings-season-delete', SEASON, [...ADD_SEASON, /No fixtures/, 'Delete season']),
  buildScene('settings-archived-empty', SEASON, ARCHIVE),
  buildScene('settings-archived', SEASON, FULL_ARCHIVE),
  buildScene('settings-archived-overfull', OVERFULL, FULL_ARCHIVE),
  buildScene('settings-archived-error', `${SEASON}&fail=read`, ARCHIVE),
  buildScene('backup-first-launch', FRESH_INSTALL, ['Restore from a backup']),
  buildScene('backup-never', SEASON, [SETTINGS, /^Backup/]),
  buildScene('backup-truncated-file', SEASON, [
    chooseOwnBackup((text) => text.slice(0, 500)),
    waitForText(/incomplete/),
  ]),
  buildScene('backup-review', SEASON, REVIEW),
  buildScene('backup-review-overfull', OVERFULL, REVIEW),
  buildScene('backup-confirm', SEASON, CONFIRMATION),
  buildScene('backup-disk-full', SEASON, [
    ...CONFIRMATION,
    fillDisk,
    'Replace everything',
    waitForText('storage is full'),
  ]),
];
