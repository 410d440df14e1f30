import { expect, test, type Page } from '@playwright/test';
import { recordRuntimeProblems } from './support/audit';
import { CREATE_TEAM, exportBackup, GENERATE_ROTA, KICK_OFF, restoreBackup, SAVE_PHOTO } from './support/flows';
import { openPreview } from './support/preview';
import {
  advanceClock,
  chooseOption,
  fillField,
  openTab,
  pressInSheet,
  runSteps,
  toggleCheckbox,
  waitForButton,
  waitForControl,
  waitForText,
  type Step,
} from './support/steps';

const SQUAD_TEXT =
  '1 Amara GK\n2 Ben DEF\n4 Chloe DEF\n5 Dev DEF\n6 Esme MID\n7 Finn MID\n8 Hana MID\n9 Isaac FWD\n10 Jude FWD\n12 Kai GK';

async function returnToTabs(page: Page): Promise<void> {
  while (!(await page.getByRole('tablist').isVisible())) await runSteps(page, ['Back']);
}

function addFixture(opponent: string): Step[] {
  return [openTab('Fixtures'), 'New fixture', fillField('Opponent', opponent), 'Save'];
}

/** A player sheet lists those on the pitch, or the suggested replacement, straight after its Close button. */
const FIRST_PLAYER = /^(?!Close)/;

const ADD_SQUAD = ['Paste a squad', fillField('Players', SQUAD_TEXT), 'Check names', 'Add 10 players'];
const START_WITHOUT_JUDE = [
  toggleCheckbox(/Jude/),
  'Plan rota',
  ...GENERATE_ROTA,
  waitForText('min spread'),
  'Start match',
  ...KICK_OFF,
];

const FIRST_HALF = [
  advanceClock(20),
  'Late arrival',
  pressInSheet(/just arrived/, /Jude/),
  'Re-plan',
  'Goal',
  pressInSheet('Who scored?', FIRST_PLAYER),
  advanceClock(5),
  waitForText('Time’s up'),
  'Half-time',
];

const SECOND_HALF = [
  'Start 2nd half',
  waitForButton('Pause'),
  advanceClock(7),
  'Injury/off',
  pressInSheet(/carry on/, FIRST_PLAYER),
  pressInSheet(/comes on for/, FIRST_PLAYER),
  'Re-plan',
  advanceClock(18),
  waitForText('Time’s up'),
  'Full time',
  'End the match',
  'Skip for now',
];

const ADD_MISSED_GOAL_AGAINST: Step[] = [
  'Add event',
  chooseOption('Goal against'),
  'Save event',
  (page) => expect(page.getByLabel('Oakfield 1')).toBeVisible(),
  returnToTabs,
];

const ENTER_WIN = [
  'Enter result',
  'Add a goal for Riverside U10',
  'Save result',
  waitForControl('heading', 'Match record'),
  returnToTabs,
];

const PLAN_TOURNAMENT_DAY: Step[] = [
  'New tournament day',
  fillField('Name', 'Winter Festival'),
  'Save',
  'Add a game',
  fillField('Opponent', 'Northgate'),
  'Save and add next',
  (page) => expect(page.getByRole('textbox', { name: 'Opponent' })).toHaveValue(''),
  fillField('Opponent', 'St Anne’s'),
  'Save',
  'Plan the day',
  waitForButton('Start game 1'),
];

const ADD_SECOND_TEAM = [
  /switch team/,
  pressInSheet('Your teams', 'Add team'),
  fillField('Team name', 'Riverside U8'),
  'Create team',
  waitForText('Add your first player'),
];

test('a new coach plays a season and restores it into an empty app', async ({ page, browser }) => {
  test.slow();
  const runtimeProblems = recordRuntimeProblems(page);
  await openPreview(page);

  await runSteps(page, [...CREATE_TEAM, ...ADD_SQUAD, ...SAVE_PHOTO, returnToTabs]);
  await runSteps(page, [...addFixture('Oakfield'), ...START_WITHOUT_JUDE, ...FIRST_HALF, ...SECOND_HALF]);
  await runSteps(page, ADD_MISSED_GOAL_AGAINST);
  await runSteps(page, [...addFixture('Hillside'), ...ENTER_WIN]);
  await runSteps(page, [...PLAN_TOURNAMENT_DAY, /Northgate/, ...ENTER_WIN]);
  await runSteps(page, ADD_SECOND_TEAM);
  const backupPath = await exportBackup(page);
  const restoredPage = await browser.newPage();
  await openPreview(restoredPage);
  await runSteps(restoredPage, [...restoreBackup(backupPath), openTab('Stats')]);

  await expect(restoredPage.getByLabel('Won: 2')).toBeVisible();
  await expect(restoredPage.getByLabel('Drawn: 1')).toBeVisible();
  expect(runtimeProblems).toEqual([]);
});
