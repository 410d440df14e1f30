import type { Page } from '@playwright/test';
import { advanceClock, setFailure } from '../../support/preview';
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
  return (page) => page.getByRole('button', { name }).waitFor();
}

const CREATE_TEAM = [fillField('Team name', 'Riverside U10'), 'Create team', clickRole('tab', 'Fixtures')];
const ADD_FIXTURE = [...CREATE_TEAM, 'Add your first fixture', fillField('Opponent', 'Oakfield Juniors'), 'Save'];
const SKIP_A_WEEK: Step[] = [(page) => advanceClock(page, MINUTES_PER_WEEK), clickRole('radio', 'League')];
const NEXT_MATCH = /Next match/;
const PLANNED_MATCH = /Hillside Colts.*Rota ready/;
const PLAYED_MATCH = /Castle Park/;
const FESTIVAL = /Tournament day · /;
const PLAN_DAY = [FESTIVAL, 'Plan the day', waitForButton('Start game 1')];

export const scenes: Scene[] = [
  buildScene('list', SEASON),
  buildScene('list-empty', undefined, CREATE_TEAM),
  buildScene('list-overfull', OVERFULL),
  buildScene('list-error', `${SEASON}&fail=read`),
  buildScene('list-overdue', SEASON, SKIP_A_WEEK),
  buildScene('list-tournament', SEASON, [clickRole('radio', 'Tournament')]),
  buildScene('form-first', undefined, [...CREATE_TEAM, 'Add your first fixture']),
  buildScene('form-errors', SEASON, ['New fixture', fillField('Minutes each', '75'), 'Save']),
  buildScene('form-venues', SEASON, ['New fixture', (page) => page.getByLabel(/^Venue/).click()]),
  buildScene('form-full-disk', SEASON, [
    'New fixture',
    fillField('Opponent', 'Elm Road'),
    (page) => setFailure(page, 'write'),
    'Save',
  ]),
  buildScene('form-played', SEASON, [PLAYED_MATCH, 'Edit fixture']),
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
  buildScene('day-empty', SEASON, ['New tournament day', fillField('Name', 'Spring Sixes'), 'Save']),
  buildScene('day', SEASON, [FESTIVAL]),
  buildScene('day-add-game', SEASON, [FESTIVAL, 'Add a game']),
  buildScene('day-planned', SEASON, PLAN_DAY),
  buildScene('day-players', SEASON, [FESTIVAL, clickRole('radio', 'Players'), clickRole('checkbox', 'Ben')]),
  buildScene('day-minutes', SEASON, [...PLAN_DAY, clickRole('radio', 'Minutes')]),
  buildScene('day-minutes-unplanned', SEASON, [FESTIVAL, clickRole('radio', 'Minutes')]),
  buildScene('day-after-game', SEASON, [
    ...PLAN_DAY,
    /09:30/,
    'Enter result',
    'Save result',
    waitForText('Timeline'),
    'Back',
    /see the whole day/,
  ]),
  buildScene('day-delete', SEASON, [FESTIVAL, 'Delete tournament day']),
  buildScene('day-overfull', OVERFULL, [FESTIVAL]),
];
