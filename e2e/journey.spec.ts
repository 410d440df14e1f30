import { expect, test, type Page } from '@playwright/test';
import { recordRuntimeProblems } from './support/audit';
import { choosePhoto } from './support/photo';
import { advanceClock, openPreview } from './support/preview';

const SQUAD_TEXT =
  '1 Amara GK\n2 Ben DEF\n4 Chloe DEF\n5 Dev DEF\n6 Esme MID\n7 Finn MID\n8 Hana MID\n9 Isaac FWD\n10 Jude FWD\n12 Kai GK';

/** A player sheet lists those on the pitch, or the suggested replacement, straight after its Close button. */
const FIRST_PLAYER = /^(?!Close)/;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function chooseInSheet(page: Page, title: string | RegExp, name: string | RegExp): Promise<void> {
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByRole('button', { name }).first().click();
  await sheet.waitFor({ state: 'hidden' });
}

async function returnToTabs(page: Page): Promise<void> {
  while (!(await page.getByRole('tablist').isVisible())) await pressButton(page, 'Back');
}

async function createTeamWithSquad(page: Page): Promise<void> {
  await fillField(page, 'Team name', 'Riverside U10');
  await pressButton(page, 'Create team');
  await pressButton(page, 'Paste a squad');
  await fillField(page, 'Players', SQUAD_TEXT);
  await pressButton(page, 'Check names');
  await pressButton(page, 'Add 10 players');
  await pressButton(page, /^Amara,/);
  await pressButton(page, 'Edit player');
  await choosePhoto(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Edit player' })).toBeHidden();
  await returnToTabs(page);
}

async function addFixture(page: Page, opponent: string): Promise<void> {
  await openTab(page, 'Fixtures');
  await pressButton(page, 'New fixture');
  await fillField(page, 'Opponent', opponent);
  await pressButton(page, 'Save');
}

async function playLeagueMatch(page: Page): Promise<void> {
  await addFixture(page, 'Oakfield');
  await page.getByRole('checkbox', { name: /Jude/ }).click();
  await pressButton(page, 'Plan rota');
  await pressButton(page, 'Generate');
  await page.getByText('min spread').waitFor();
  await pressButton(page, 'Start match');
  await pressButton(page, 'Kick off');
  await page.getByRole('button', { name: 'Pause' }).waitFor();

  await advanceClock(page, 20);
  await pressButton(page, 'Late arrival');
  await chooseInSheet(page, /just arrived/, 'Jude');
  await pressButton(page, 'Re-plan');
  await pressButton(page, 'Goal');
  await chooseInSheet(page, 'Who scored?', 'Isaac');
  await advanceClock(page, 5);
  await page.getByText('Time’s up').waitFor();
  await pressButton(page, 'Half-time');
  await pressButton(page, 'Start 2nd half');
  await page.getByRole('button', { name: 'Pause' }).waitFor();

  await advanceClock(page, 7);
  await pressButton(page, 'Injury/off');
  await chooseInSheet(page, /carry on/, FIRST_PLAYER);
  await chooseInSheet(page, /comes on for/, FIRST_PLAYER);
  await pressButton(page, 'Re-plan');
  await advanceClock(page, 18);
  await page.getByText('Time’s up').waitFor();
  await pressButton(page, 'Full time');
  await pressButton(page, 'End the match');
  await pressButton(page, 'Skip for now');
}

async function addMissedGoalAgainst(page: Page): Promise<void> {
  await pressButton(page, 'Add event');
  await page.getByRole('radio', { name: 'Goal against' }).click();
  await pressButton(page, 'Save event');
  await expect(page.getByLabel('Oakfield 1')).toBeVisible();
  await returnToTabs(page);
}

async function enterWin(page: Page): Promise<void> {
  await pressButton(page, 'Enter result');
  await pressButton(page, 'Add a goal for Riverside U10');
  await pressButton(page, 'Save result');
  await page.getByRole('heading', { name: 'Match record' }).waitFor();
  await returnToTabs(page);
}

async function playFirstTournamentGame(page: Page): Promise<void> {
  await pressButton(page, 'New tournament day');
  await fillField(page, 'Name', 'Winter Festival');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a game');
  await fillField(page, 'Opponent', 'Northgate');
  await pressButton(page, 'Save and add next');
  await expect(page.getByRole('textbox', { name: 'Opponent' })).toHaveValue('');
  await fillField(page, 'Opponent', 'St Anne’s');
  await pressButton(page, 'Save');
  await pressButton(page, 'Plan the day');
  await page.getByRole('button', { name: 'Start game 1' }).waitFor();
  await pressButton(page, /Northgate/);
  await enterWin(page);
}

async function addSecondTeam(page: Page): Promise<void> {
  await pressButton(page, /switch team/);
  await chooseInSheet(page, 'Your teams', 'Add team');
  await fillField(page, 'Team name', 'Riverside U8');
  await pressButton(page, 'Create team');
  await page.getByText('Add your first player').waitFor();
}

async function moveToEmptyApp(page: Page, emptyPage: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Backup/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Back up now')]);
  await openPreview(emptyPage);
  await pressButton(emptyPage, 'Restore from a backup');
  const [chooser] = await Promise.all([
    emptyPage.waitForEvent('filechooser'),
    pressButton(emptyPage, 'Restore from a file'),
  ]);
  await chooser.setFiles(await download.path());
  await pressButton(emptyPage, 'Restore this backup');
}

test('a new coach plays a season and restores it into an empty app', async ({ page, browser }) => {
  test.slow();
  const runtimeProblems = recordRuntimeProblems(page);
  await openPreview(page, 'clockRate=0');

  await createTeamWithSquad(page);
  await playLeagueMatch(page);
  await addMissedGoalAgainst(page);
  await addFixture(page, 'Hillside');
  await enterWin(page);
  await playFirstTournamentGame(page);
  await addSecondTeam(page);
  const restoredPage = await browser.newPage();
  await moveToEmptyApp(page, restoredPage);

  await openTab(restoredPage, 'Stats');
  await expect(restoredPage.getByLabel('Won: 2')).toBeVisible();
  await expect(restoredPage.getByLabel('Drawn: 1')).toBeVisible();
  expect(runtimeProblems).toEqual([]);
});
