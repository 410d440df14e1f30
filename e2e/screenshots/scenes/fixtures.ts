import type { Page } from '@playwright/test';
import { advanceClock, reloadPreview, setFailure } from '../../support/preview';
import { getStartingCell } from '../../support/rota';
import type { Scene } from '../scene';

const SEASON = 'demo=season';
const OVERFULL = 'demo=overfull';
const MINUTES_PER_WEEK = 7 * 24 * 60;

/** A name or pattern presses that button; a function does anything else. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

function buildScene(name: string, query: string | undefined, steps: readonly Step[] = []): Scene {
  return {
    name: `fixtures-${name}`,
    query,
    async steps(page) {
      for (const step of steps) {
        if (typeof step === 'function') await step(page);
        else await page.getByRole('button', { name: step, exact: true }).first().click();
      }
    },
  };
}

function fillField(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

function clickRole(role: 'tab' | 'radio' | 'checkbox', name: string): Step {
  return (page) => page.getByRole(role, { name }).first().click();
}

function waitForText(text: string): Step {
  return (page) => page.getByText(text).waitFor();
}

function waitForButton(name: string): Step {
  return (page) => page.getByRole('button', { name }).first().waitFor();
}

function tapRotaCell(content: string): Step {
  return (page) => getStartingCell(page, content).click();
}

const fillDisk: Step = (page) => setFailure(page, 'write');
const failReads: Step = (page) => setFailure(page, 'read');

const CREATE_TEAM = [fillField('Team name', 'Riverside U10'), 'Create team', clickRole('tab', 'Fixtures')];
const ADD_FIXTURE = [...CREATE_TEAM, 'Add your first fixture', fillField('Opponent', 'Oakfield Juniors'), 'Save'];
const SKIP_A_WEEK: Step[] = [(page) => advanceClock(page, MINUTES_PER_WEEK), clickRole('radio', 'League')];
const NEXT_MATCH = /Next match/;
const PLANNED_MATCH = /Hillside Colts.*Rota ready/;
const PLAYED_MATCH = /Castle Park/;
const FESTIVAL = /Tournament day · /;
const PLAN_DAY = [FESTIVAL, 'Plan the day', waitForButton('Start game 1')];

const LEAVE_RUNNING_MATCH: Step[] = ['Kick off', waitForButton('Pause'), (page) => reloadPreview(page)];
const LIVE_LIST = [PLANNED_MATCH, 'Start match', ...LEAVE_RUNNING_MATCH];
const ENTER_FIRST_RESULT = [
  /09:30/,
  'Enter result',
  'Save result',
  waitForText('Timeline'),
  'Back',
  /see the whole day/,
];
const EDIT_SECOND_ROTA = [
  /10:15/,
  'View rota',
  tapRotaCell('Forward'),
  tapRotaCell('bench'),
  waitForButton('Undo'),
  'Back',
  /see the whole day/,
];
const HAND_EDITED_DAY = [...PLAN_DAY, ...EDIT_SECOND_ROTA, ...ENTER_FIRST_RESULT, waitForButton('Rebalance')];

export const scenes: Scene[] = [
  buildScene('list', SEASON),
  buildScene('list-empty', undefined, CREATE_TEAM),
  buildScene('list-overfull', OVERFULL),
  buildScene('list-error', `${SEASON}&fail=read`),
  buildScene('list-overdue', SEASON, SKIP_A_WEEK),
  buildScene('list-tournament', SEASON, [clickRole('radio', 'Tournament')]),
  buildScene('list-live', SEASON, [...LIVE_LIST, waitForText('Playing now')]),
  buildScene('form-first', undefined, [...CREATE_TEAM, 'Add your first fixture']),
  buildScene('form-errors', SEASON, ['New fixture', fillField('Minutes each', '75'), 'Save']),
  buildScene('form-venues', SEASON, ['New fixture', (page) => page.getByLabel(/^Venue/).click()]),
  buildScene('form-full-disk', SEASON, ['New fixture', fillField('Opponent', 'Elm Road'), fillDisk, 'Save']),
  buildScene('form-played', SEASON, [PLAYED_MATCH, 'Edit fixture']),
  buildScene('form-overfull', OVERFULL, [NEXT_MATCH, 'Edit fixture']),
  buildScene('form-discard', SEASON, ['New fixture', fillField('Opponent', 'Elm Road'), 'Back']),
  buildScene('form-load-error', SEASON, [waitForButton('Plan rota'), failReads, 'New fixture', waitForButton('Retry')]),
  buildScene('detail-load-error', SEASON, [waitForButton('Plan rota'), failReads, NEXT_MATCH, waitForButton('Retry')]),
  buildScene('detail-live', SEASON, [...LIVE_LIST, /Playing now/, waitForText('This match is being played')]),
  buildScene('detail', SEASON, [NEXT_MATCH]),
  buildScene('detail-no-squad', undefined, ADD_FIXTURE),
  buildScene('detail-overfull', OVERFULL, [NEXT_MATCH]),
  buildScene('detail-late-arrival', SEASON, [NEXT_MATCH, 'Late arrival: Ben']),
  buildScene('detail-ready', SEASON, [PLANNED_MATCH]),
  buildScene('detail-out-of-date', SEASON, [PLANNED_MATCH, 'Late arrival: Amara', 'Save']),
  buildScene('detail-overdue', SEASON, [...SKIP_A_WEEK, /Add result/]),
  buildScene('detail-played', SEASON, [PLAYED_MATCH]),
  buildScene('detail-delete', SEASON, [PLAYED_MATCH, 'Delete fixture']),
  buildScene('day-form', SEASON, ['New tournament day']),
  buildScene('day-empty', SEASON, [
    'New tournament day',
    fillField('Name', 'Spring Sixes'),
    'Save',
    waitForButton('Add a game'),
  ]),
  buildScene('day-form-error', SEASON, ['New tournament day', 'Save']),
  buildScene('day-form-overfull', OVERFULL, [FESTIVAL, 'Edit tournament day']),
  buildScene('day-load-error', SEASON, [waitForButton('Plan rota'), failReads, FESTIVAL, waitForButton('Retry')]),
  buildScene('day-full-disk', SEASON, [FESTIVAL, fillDisk, 'Plan the day', waitForText('storage is full')]),
  buildScene('day', SEASON, [FESTIVAL]),
  buildScene('day-add-game', SEASON, [FESTIVAL, 'Add a game']),
  buildScene('day-planned', SEASON, PLAN_DAY),
  buildScene('day-players', SEASON, [FESTIVAL, clickRole('radio', 'Players'), clickRole('checkbox', 'Ben')]),
  buildScene('day-minutes', SEASON, [...PLAN_DAY, clickRole('radio', 'Minutes')]),
  buildScene('day-minutes-unplanned', SEASON, [FESTIVAL, clickRole('radio', 'Minutes')]),
  buildScene('day-after-game', SEASON, [...PLAN_DAY, ...ENTER_FIRST_RESULT]),
  buildScene('day-hand-edited', SEASON, HAND_EDITED_DAY),
  buildScene('day-replace-edits', SEASON, [...HAND_EDITED_DAY, 'Rebalance', waitForButton('Keep my changes')]),
  buildScene('day-live', SEASON, [...PLAN_DAY, 'Start game 1', ...LEAVE_RUNNING_MATCH, FESTIVAL]),
  buildScene('day-delete', SEASON, [FESTIVAL, 'Delete tournament day']),
  buildScene('day-overfull', OVERFULL, [FESTIVAL]),
  buildScene('day-minutes-overfull', OVERFULL, [...PLAN_DAY, clickRole('radio', 'Minutes')]),
];
