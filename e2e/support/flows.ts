// Routes through the app that several specs and scenes share.
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from './config';
import {
  chooseFile,
  downloadFile,
  fillField,
  getButton,
  openTab,
  pressLocator,
  runSteps,
  toggleCheckbox,
  waitForButton,
  waitForText,
  type Step,
} from './steps';

export const NEXT_MATCH = /Next match/;
export const PLANNED_MATCH = /Hillside Colts.*Rota ready/;
export const PLAYED_MATCH = /Castle Park/;

export const CREATE_TEAM = [
  fillField('Team name', 'Riverside U10'),
  'Create team',
  waitForText('Add your first player'),
];
export const GENERATE_ROTA = ['Generate', waitForButton('Try another')];
export const KICK_OFF = ['Kick off', waitForButton('Pause')];

/** Gives the open player form a photo. */
export const CHOOSE_PHOTO = [
  chooseFile('Choose a photo', path.join(PROJECT_DIRECTORY, 'assets/images/icon.png')),
  waitForButton('Remove photo'),
];

/** Leads from the Squad tab to Amara's profile, with a photo saved. */
export const SAVE_PHOTO: Step[] = [
  /^Amara,/,
  'Edit player',
  ...CHOOSE_PHOTO,
  'Save',
  (page) => page.getByRole('heading', { name: 'Edit player' }).waitFor({ state: 'hidden' }),
];

/** Leads from the Fixtures tab to the rota settings of the next match, toggling the attendance of `toggledNames`. */
export function openRotaSettings(toggledNames: readonly string[] = []): Step[] {
  const toggles = toggledNames.map(toggleCheckbox);
  return ['Plan rota', waitForButton('Enter result'), ...toggles, 'Plan rota', waitForButton('Generate')];
}

/** `content` is a position's name, such as "Forward", or "bench". */
export function getStartingCell(page: Page, content: string): Locator {
  return getButton(page, new RegExp(`, minute 0: ${content}$`)).first();
}

export function pressStartingCell(content: string): Step {
  return pressLocator((page) => getStartingCell(page, content));
}

/** Selects by index in a live match's sheet, because the rota decides who is on the pitch. */
export function pickPlayer(index: number): Step {
  return pressLocator((page) =>
    page
      .getByRole('dialog')
      .getByRole('button')
      .filter({ hasText: /\d+ min/ })
      .nth(index),
  );
}

/** Leads from any tab to the Backup screen, exports, and returns the file's path. */
export async function exportBackup(page: Page): Promise<string> {
  await runSteps(page, [openTab('Settings'), /^Backup/]);
  return (await downloadFile(page, 'Back up now')).path();
}

/** Starts from the first screen of a fresh install. */
export function restoreBackup(backupPath: string): Step[] {
  return [
    'Restore from a backup',
    chooseFile('Restore from a file', backupPath),
    'Restore this backup',
    waitForText('Backup restored'),
    waitForButton('New fixture'),
  ];
}
