import type { Page } from '@playwright/test';
import { KICK_OFF, NEXT_MATCH, pickPlayer, PLANNED_MATCH } from '../../support/flows';
import { OVERFULL, SEASON } from '../../support/preview';
import {
  advanceClock,
  chooseOption,
  fillDisk,
  getButton,
  openTab,
  pressLocator,
  scrollToText,
  waitForButton,
  waitForText,
  type Step,
} from '../../support/steps';
import { buildScene, type Scene } from '../scene';

async function waitForToastToHide(page: Page): Promise<void> {
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

const OPEN: Step[] = [PLANNED_MATCH, 'Start match'];
const RUNNING: Step[] = [...OPEN, ...KICK_OFF];
const OPEN_OVERFULL: Step[] = [NEXT_MATCH, 'Start match'];
const RUNNING_OVERFULL: Step[] = [...OPEN_OVERFULL, ...KICK_OFF];
const OPEN_U8: Step[] = [/switch team/, chooseOption(/Riverside U8/)];
const RUNNING_QUARTERS: Step[] = [...OPEN_U8, /Brook Street/, 'Start match', ...KICK_OFF];
const RUNNING_NO_BENCH: Step[] = [...OPEN_U8, /Fairview Foxes/, 'Start match', ...KICK_OFF];
const PLAY_HALF: Step[] = [advanceClock(25), waitForText('Time’s up')];
const GOAL: Step[] = ['Goal', pickPlayer(0)];
const KEEPER = /, Goalkeeper, /;
const MIDFIELDER = /, Midfield, /;

export const scenes: Scene[] = [
  buildScene('live-before-kick-off', SEASON, OPEN),
  buildScene('live-before-kick-off-permission', `${SEASON}&notifications=undetermined`, OPEN),
  buildScene('live-before-kick-off-overfull', OVERFULL, OPEN_OVERFULL),
  buildScene('live-running', SEASON, [
    ...RUNNING,
    advanceClock(7),
    ...GOAL,
    'Goal against',
    ...GOAL,
    advanceClock(11.6),
    waitForToastToHide,
  ]),
  buildScene('live-goal-toast', SEASON, [...RUNNING, advanceClock(7), ...GOAL]),
  buildScene('live-change-due', SEASON, [...RUNNING, advanceClock(5)]),
  buildScene('live-change-held', SEASON, [...RUNNING, advanceClock(5), 'Not yet', waitForToastToHide]),
  buildScene('live-paused', SEASON, [...RUNNING, advanceClock(3), 'Pause']),
  buildScene('live-added-time', SEASON, [...RUNNING, advanceClock(26.3)]),
  buildScene('live-half-time', SEASON, [...RUNNING, ...PLAY_HALF, 'Half-time', waitForToastToHide]),
  buildScene('live-late-arrival', SEASON, [...RUNNING, advanceClock(17), 'Late arrival', 'Leo', waitForToastToHide]),
  buildScene('live-sin-bin', SEASON, [
    ...RUNNING,
    advanceClock(2),
    'Card',
    pickPlayer(0),
    MIDFIELDER,
    'Sin bin',
    'Start sin bin',
    waitForToastToHide,
  ]),
  buildScene('live-power-play', SEASON, [
    ...RUNNING,
    advanceClock(2),
    'More',
    /^Power play/,
    pickPlayer(0),
    waitForToastToHide,
  ]),
  buildScene('live-quarter-break', SEASON, [...RUNNING_QUARTERS, advanceClock(10), 'Break']),
  buildScene('live-no-bench', SEASON, [...RUNNING_NO_BENCH, advanceClock(7)]),
  buildScene('live-notifications-off', `${SEASON}&notifications=denied`, [...RUNNING, advanceClock(2)]),
  buildScene('live-full-disk', SEASON, [...RUNNING, fillDisk, 'Goal against']),
  buildScene('live-overfull', OVERFULL, [...RUNNING_OVERFULL, advanceClock(13)]),
  buildScene('live-overfull-change-due', `${OVERFULL}&exactAlarms=denied`, [...RUNNING_OVERFULL, advanceClock(10)]),
  buildScene('live-overfull-goal-sheet', OVERFULL, [...RUNNING_OVERFULL, 'Goal']),
  buildScene('live-overfull-change-sheet', OVERFULL, [...RUNNING_OVERFULL, advanceClock(7), /Next change/]),
  buildScene('live-sheet-goal', SEASON, [...RUNNING, advanceClock(7), 'Goal']),
  buildScene('live-sheet-assist', SEASON, [...RUNNING, advanceClock(7), ...GOAL, 'Assist']),
  buildScene('live-sheet-penalty', SEASON, [...RUNNING, advanceClock(7), 'Penalty']),
  buildScene('live-sheet-card', SEASON, [...RUNNING, advanceClock(7), 'Card', chooseOption('Sin bin')]),
  buildScene('live-sheet-player', SEASON, [...RUNNING, advanceClock(7), MIDFIELDER]),
  buildScene('live-sheet-swap', SEASON, [...RUNNING, advanceClock(7), MIDFIELDER, 'Swap']),
  buildScene('live-sheet-keeper', SEASON, [...RUNNING, advanceClock(7), KEEPER, 'Red card']),
  buildScene('live-sheet-vacant-slot', SEASON, [
    ...RUNNING,
    advanceClock(7),
    KEEPER,
    pressLocator((page) => getButton(page.getByRole('dialog'), 'Injury/off')),
    'Move an outfield player into goal',
    pickPlayer(0),
  ]),
  buildScene('live-sheet-replacement', SEASON, [...RUNNING, advanceClock(7), 'Injury/off', pickPlayer(1)]),
  buildScene('live-sheet-arrival', SEASON, [...RUNNING, advanceClock(7), 'Late arrival']),
  buildScene('live-sheet-change', SEASON, [...RUNNING, advanceClock(7), /Next change/]),
  buildScene('live-sheet-forecast', SEASON, [
    ...RUNNING,
    advanceClock(17),
    'Late arrival',
    'Leo',
    waitForToastToHide,
    /under 50%/,
  ]),
  buildScene('live-sheet-end-early', SEASON, [...RUNNING, advanceClock(18), 'Half-time']),
  buildScene('live-sheet-full-time', SEASON, [
    ...RUNNING,
    ...PLAY_HALF,
    'Half-time',
    'Start 2nd half',
    waitForButton('Pause'),
    ...PLAY_HALF,
    'Full time',
  ]),
  buildScene('live-sheet-clock', SEASON, [...RUNNING, advanceClock(7), 'More', /^Correct the clock/]),
  buildScene('live-sheet-events', SEASON, [
    ...RUNNING,
    advanceClock(7),
    ...GOAL,
    'Assist',
    pickPlayer(0),
    advanceClock(4),
    'Save',
    'More',
    /^Match events/,
  ]),
  buildScene('live-sheet-undo', SEASON, [...RUNNING, advanceClock(5), 'Undo']),
  buildScene('live-sheet-menu', SEASON, [...RUNNING, 'More']),
  buildScene('live-discard', SEASON, [...RUNNING, 'More', /^Discard this match/]),
  buildScene('live-bar', SEASON, [...RUNNING, 'Back', 'Back', openTab('Squad'), advanceClock(5)]),
  buildScene('live-alert-settings', `${SEASON}&notifications=denied`, [
    openTab('Settings'),
    scrollToText('Match alerts'),
  ]),
];
