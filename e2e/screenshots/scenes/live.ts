import type { Page } from '@playwright/test';
import { advanceClock, setFailure } from '../../support/preview';
import type { Scene } from '../scene';

const SEASON = 'demo=season';
const OVERFULL = 'demo=overfull';

/** A name or pattern presses that button, a number advances the clock by minutes, and a function does anything else. */
type Step = string | RegExp | number | ((page: Page) => Promise<unknown>);

async function runStep(page: Page, step: Step): Promise<void> {
  if (typeof step === 'function') await step(page);
  else if (typeof step === 'number') await advanceClock(page, step);
  else await page.getByRole('button', { name: step, exact: true }).last().click();
  // The closing sheet of one step must be gone before the next selects a button.
  await page.waitForTimeout(400);
}

function buildScene(name: string, query: string, steps: readonly Step[]): Scene {
  return {
    name: `live-${name}`,
    query,
    async steps(page) {
      for (const step of steps) await runStep(page, step);
    },
  };
}

function pickPlayer(index: number): Step {
  return (page) =>
    page
      .getByRole('dialog')
      .getByRole('button')
      .filter({ hasText: /\d+ min/ })
      .nth(index)
      .click();
}

function clickRole(role: 'tab' | 'radio' | 'checkbox', name: string | RegExp): Step {
  return (page) => page.getByRole(role, { name }).first().click();
}

const waitForKickOff: Step = (page) => page.getByRole('button', { name: 'Pause' }).waitFor();

async function waitForToastToHide(page: Page): Promise<void> {
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

const OPEN: Step[] = [/Hillside Colts.*Rota ready/, 'Start match'];
const KICK_OFF: Step[] = [...OPEN, 'Kick off', waitForKickOff];
const OPEN_OVERFULL: Step[] = [/Next match/, 'Start match'];
const KICK_OFF_OVERFULL: Step[] = [...OPEN_OVERFULL, 'Kick off', waitForKickOff];
const OPEN_U8: Step[] = [/switch team/, clickRole('radio', /Riverside U8/)];
const KICK_OFF_QUARTERS: Step[] = [...OPEN_U8, /Brook Street/, 'Start match', 'Kick off', waitForKickOff];
const KICK_OFF_NO_BENCH: Step[] = [...OPEN_U8, /Fairview Foxes/, 'Start match', 'Kick off', waitForKickOff];
const GOAL: Step[] = ['Goal', pickPlayer(0)];
const KEEPER = /, Goalkeeper, /;
const MIDFIELDER = /, Midfield, /;

export const scenes: Scene[] = [
  buildScene('before-kick-off', SEASON, OPEN),
  buildScene('before-kick-off-permission', `${SEASON}&notifications=undetermined`, OPEN),
  buildScene('before-kick-off-overfull', OVERFULL, OPEN_OVERFULL),
  buildScene('running', SEASON, [...KICK_OFF, 7, ...GOAL, 'Goal against', ...GOAL, 11.6, waitForToastToHide]),
  buildScene('goal-toast', SEASON, [...KICK_OFF, 7, ...GOAL]),
  buildScene('change-due', SEASON, [...KICK_OFF, 5]),
  buildScene('change-held', SEASON, [...KICK_OFF, 5, 'Not yet', waitForToastToHide]),
  buildScene('paused', SEASON, [...KICK_OFF, 3, 'Pause']),
  buildScene('added-time', SEASON, [...KICK_OFF, 26.3]),
  buildScene('half-time', SEASON, [...KICK_OFF, 25, 'Half-time', waitForToastToHide]),
  buildScene('late-arrival', SEASON, [...KICK_OFF, 17, 'Late arrival', 'Leo', waitForToastToHide]),
  buildScene('sin-bin', SEASON, [
    ...KICK_OFF,
    2,
    'Card',
    pickPlayer(0),
    MIDFIELDER,
    'Sin bin',
    'Start sin bin',
    waitForToastToHide,
  ]),
  buildScene('power-play', SEASON, [...KICK_OFF, 2, 'More', /^Power play/, pickPlayer(0), waitForToastToHide]),
  buildScene('quarter-break', SEASON, [...KICK_OFF_QUARTERS, 10, 'Break']),
  buildScene('no-bench', SEASON, [...KICK_OFF_NO_BENCH, 7]),
  buildScene('notifications-off', `${SEASON}&notifications=denied`, [...KICK_OFF, 2]),
  buildScene('full-disk', SEASON, [...KICK_OFF, (page) => setFailure(page, 'write'), 'Goal against']),
  buildScene('overfull', OVERFULL, [...KICK_OFF_OVERFULL, 13]),
  buildScene('overfull-change-due', `${OVERFULL}&exactAlarms=denied`, [...KICK_OFF_OVERFULL, 10]),
  buildScene('overfull-goal-sheet', OVERFULL, [...KICK_OFF_OVERFULL, 'Goal']),
  buildScene('overfull-change-sheet', OVERFULL, [...KICK_OFF_OVERFULL, 7, /Next change/]),
  buildScene('sheet-goal', SEASON, [...KICK_OFF, 7, 'Goal']),
  buildScene('sheet-assist', SEASON, [...KICK_OFF, 7, ...GOAL, 'Assist']),
  buildScene('sheet-penalty', SEASON, [...KICK_OFF, 7, 'Penalty']),
  buildScene('sheet-card', SEASON, [...KICK_OFF, 7, 'Card', clickRole('radio', 'Sin bin')]),
  buildScene('sheet-player', SEASON, [...KICK_OFF, 7, MIDFIELDER]),
  buildScene('sheet-swap', SEASON, [...KICK_OFF, 7, MIDFIELDER, 'Swap']),
  buildScene('sheet-keeper', SEASON, [...KICK_OFF, 7, KEEPER, 'Red card']),
  buildScene('sheet-vacant-slot', SEASON, [
    ...KICK_OFF,
    7,
    KEEPER,
    'Injury/off',
    'Move an outfield player into goal',
    'Jude',
  ]),
  buildScene('sheet-replacement', SEASON, [...KICK_OFF, 7, 'Injury/off', pickPlayer(1)]),
  buildScene('sheet-arrival', SEASON, [...KICK_OFF, 7, 'Late arrival']),
  buildScene('sheet-change', SEASON, [...KICK_OFF, 7, /Next change/]),
  buildScene('sheet-forecast', SEASON, [...KICK_OFF, 17, 'Late arrival', 'Leo', waitForToastToHide, /under 50%/]),
  buildScene('sheet-end-early', SEASON, [...KICK_OFF, 18, 'Half-time']),
  buildScene('sheet-full-time', SEASON, [...KICK_OFF, 25, 'Half-time', 'Start 2nd half', 25, 'Full time']),
  buildScene('sheet-clock', SEASON, [...KICK_OFF, 7, 'More', /^Correct the clock/]),
  buildScene('sheet-events', SEASON, [
    ...KICK_OFF,
    7,
    ...GOAL,
    'Assist',
    pickPlayer(0),
    4,
    'Save',
    'More',
    /^Match events/,
  ]),
  buildScene('sheet-undo', SEASON, [...KICK_OFF, 5, 'Undo']),
  buildScene('sheet-menu', SEASON, [...KICK_OFF, 'More']),
  buildScene('discard', SEASON, [...KICK_OFF, 'More', /^Discard this match/]),
  buildScene('bar', SEASON, [...KICK_OFF, 'Back', 'Back', clickRole('tab', 'Squad'), 5]),
  buildScene('alert-settings', `${SEASON}&notifications=denied`, [
    clickRole('tab', 'Settings'),
    (page) => page.getByRole('button', { name: /Send a test alert/ }).scrollIntoViewIfNeeded(),
  ]),
];
