import type { Page } from '@playwright/test';
import { choosePhoto } from '../../support/photo';
import { setFailure } from '../../support/preview';
import type { Scene } from '../scene';

const PASTED_TEXT =
  'Hi all, squad for Saturday\n1 Amara Okafor - GK\n2 Ben Hart - def/mid\n2 Chloe Li\nDev (mum: 07700 900123)\nBen Hart';

const OVERFULL_PASTED_TEXT = Array.from(
  { length: 26 },
  (_, index) => `${index + 70} Maximiliana Featherstonehaugh-Smyth ${String.fromCharCode(65 + index)} - gk/def/mid`,
).join('\n');

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function createTeam(page: Page): Promise<void> {
  await page.getByLabel('Team name').fill('Riverside U10');
  await pressButton(page, 'Create team');
  await page.getByText('Add your first player').waitFor();
}

function openSquad(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Squad' }).click();
}

async function openNewPlayer(page: Page): Promise<void> {
  await openSquad(page);
  await pressButton(page, 'Add player');
}

async function openPaste(page: Page): Promise<void> {
  await createTeam(page);
  await pressButton(page, 'Paste a squad');
}

async function openTeamEditor(page: Page): Promise<void> {
  await pressButton(page, /switch team/);
  await pressButton(page, 'Edit Riverside U10');
}

async function openPastePreview(page: Page, text: string): Promise<void> {
  await openPaste(page);
  await page.getByLabel('Players', { exact: true }).fill(text);
  await pressButton(page, 'Check names');
}

async function openPlayerEditor(page: Page, name: RegExp): Promise<void> {
  await openSquad(page);
  await pressButton(page, name);
  await pressButton(page, 'Edit player');
  await page.getByRole('button', { name: 'Delete player' }).waitFor();
}

async function openNewProfile(page: Page): Promise<void> {
  await openPastePreview(page, '7 Finn MID');
  await pressButton(page, 'Add 1 player');
  await pressButton(page, /^Finn,/);
  await page.getByText(/^No matches in/).waitFor();
}

export const scenes: Scene[] = [
  { name: 'team-form-edit', query: 'demo=season', steps: openTeamEditor },
  {
    name: 'team-form-disk-full',
    async steps(page) {
      await page.getByLabel('Team name').fill('Riverside U10');
      await setFailure(page, 'write');
      await pressButton(page, 'Create team');
    },
  },
  {
    name: 'team-form-discard-dialog',
    async steps(page) {
      await page.getByLabel('Team name').fill('Riverside U10');
      await pressButton(page, 'Back');
    },
  },
  { name: 'team-none', steps: (page) => pressButton(page, 'Back') },
  { name: 'team-form-invalid', steps: (page) => pressButton(page, 'Create team') },
  { name: 'team-switcher', query: 'demo=season', steps: (page) => pressButton(page, /switch team/) },
  { name: 'team-switcher-overfull', query: 'demo=overfull', steps: (page) => pressButton(page, /switch team/) },
  {
    name: 'team-delete-dialog',
    query: 'demo=season',
    async steps(page) {
      await openTeamEditor(page);
      await pressButton(page, 'More options');
      await pressButton(page, 'Delete team');
    },
  },
  { name: 'squad-empty', steps: createTeam },
  { name: 'squad-typical', query: 'demo=season', steps: openSquad },
  { name: 'squad-overfull', query: 'demo=overfull', steps: openSquad },
  { name: 'squad-load-error', query: 'demo=season&fail=read', steps: openSquad },
  { name: 'squad-player-form', query: 'demo=season', steps: openNewPlayer },
  {
    name: 'squad-player-form-errors',
    query: 'demo=season&photos=denied',
    async steps(page) {
      await openNewPlayer(page);
      await pressButton(page, 'Take a photo');
      await page.getByLabel('Name', { exact: true }).fill('Maya Patel');
      await page.getByRole('checkbox', { name: 'Midfield' }).click();
      await page.getByRole('checkbox', { name: 'Forward' }).click();
      await setFailure(page, 'write');
      await pressButton(page, 'Save');
    },
  },
  { name: 'squad-paste', steps: openPaste },
  {
    name: 'squad-paste-preview',
    async steps(page) {
      await openPastePreview(page, PASTED_TEXT);
      await pressButton(page, 'Positions of player 2');
    },
  },
  { name: 'squad-paste-error', steps: (page) => openPastePreview(page, ' ') },
  { name: 'squad-paste-preview-empty', steps: (page) => openPastePreview(page, 'Hi all\nKick off 10:30') },
  { name: 'squad-paste-preview-overfull', steps: (page) => openPastePreview(page, OVERFULL_PASTED_TEXT) },
  {
    name: 'squad-player-form-overfull',
    query: 'demo=overfull',
    async steps(page) {
      await openPlayerEditor(page, /^Maximiliana/);
      await choosePhoto(page);
    },
  },
  {
    name: 'squad-archive-dialog',
    query: 'demo=overfull',
    async steps(page) {
      await openPlayerEditor(page, /^Maximiliana/);
      await pressButton(page, 'Delete player');
    },
  },
  {
    name: 'squad-delete-dialog',
    async steps(page) {
      await openNewProfile(page);
      await pressButton(page, 'Edit player');
      await pressButton(page, 'Delete player');
    },
  },
  { name: 'profile-empty', steps: openNewProfile },
];
