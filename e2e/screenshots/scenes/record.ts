import { expect, type Page } from '@playwright/test';
import { NEXT_MATCH } from '../../support/flows';
import { OVERFULL, SEASON } from '../../support/preview';
import {
  chooseOption,
  failReads,
  fillDisk,
  fillField,
  getButton,
  pressControl,
  pressLocator,
  scrollToText,
  waitForText,
  type Step,
} from '../../support/steps';
import { buildScene, type Scene } from '../scene';

const ROW_CLICK_TIMEOUT_MS = 5000;

function chooseInGroup(groupName: string, index: number): Step {
  return pressLocator((page) => page.getByRole('radiogroup', { name: groupName }).getByRole('radio').nth(index));
}

/** The list is virtualised, so a played match exists in the page only once it is near the viewport. */
async function openPlayedFixture(page: Page): Promise<void> {
  const row = page.getByRole('button', { name: /equal minutes|minutes within/ }).first();
  await getButton(page, NEXT_MATCH).hover();
  // A page that loads meanwhile can unmount the row again.
  await expect(async () => {
    while (!(await row.isVisible())) await page.mouse.wheel(0, 400);
    await row.click({ timeout: ROW_CLICK_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
}

const ADD_OUR_GOAL = /^Add a goal for/;

const RECORD = [openPlayedFixture, 'Match record', waitForText(/^Timeline$/)];
const MINUTES = [...RECORD, chooseOption('Minutes')];
const PLAYER_SHEET = [...MINUTES, /\d+ min, as planned, Started/];
const RATINGS = [...RECORD, chooseOption('Ratings')];
const GOAL_SHEET = [...RECORD, /, Goal · Assist/];
const RESULT_FORM = [NEXT_MATCH, 'Enter result'];
const SAVE_RESULT = ['Save result', waitForText(/^Timeline$/)];
const SAVED_RESULT = [...RESULT_FORM, ...SAVE_RESULT];
const NAMED_SCORER = [
  ...RESULT_FORM,
  ADD_OUR_GOAL,
  ADD_OUR_GOAL,
  /No scorer named/,
  chooseInGroup('Scorer', 7),
  'Save event',
];

export const scenes: Scene[] = [
  buildScene('record-timeline', SEASON, RECORD),
  buildScene('record-timeline-changes', SEASON, [
    ...RECORD,
    pressControl('switch', /^Show \d+ changes/),
    scrollToText('Timeline'),
  ]),
  buildScene('record-timeline-overfull', OVERFULL, RECORD),
  buildScene('record-timeline-empty', SEASON, SAVED_RESULT),
  buildScene('record-manual', SEASON, [...NAMED_SCORER, ...SAVE_RESULT]),
  buildScene('record-load-error', SEASON, [openPlayedFixture, scrollToText('Match record'), failReads, 'Match record']),
  buildScene('record-event-new', SEASON, [...RECORD, 'Add event']),
  buildScene('record-event-goal', SEASON, GOAL_SHEET),
  buildScene('record-event-overfull', OVERFULL, GOAL_SHEET),
  buildScene('record-event-new-overfull', OVERFULL, [...RECORD, 'Add event']),
  buildScene('record-event-discard', SEASON, [...GOAL_SHEET, fillField('Minute', '14'), 'Close']),
  buildScene('record-event-save-error', SEASON, [
    ...GOAL_SHEET,
    fillDisk,
    'Save event',
    waitForText(/storage is full/),
  ]),
  buildScene('record-manual-change', SEASON, [
    ...SAVED_RESULT,
    'Add event',
    chooseOption('Change'),
    chooseInGroup('Came on', 1),
    chooseInGroup('Went off', 2),
    fillField('Minute', '20'),
  ]),
  buildScene('record-event-delete', SEASON, [...GOAL_SHEET, 'Delete event']),
  buildScene('record-event-change', SEASON, [
    ...RECORD,
    pressControl('switch', /^Show \d+ changes/),
    / on for /,
    fillField('Minute', '3'),
  ]),
  buildScene('record-event-invalid', SEASON, [...RECORD, 'Add event', chooseOption('Injury/off'), 'Save event']),
  buildScene('record-minutes', SEASON, [...MINUTES, scrollToText('Timeline')]),
  buildScene('record-minutes-overfull', OVERFULL, [...MINUTES, scrollToText('Timeline')]),
  buildScene('record-minutes-edited', SEASON, [
    ...PLAYER_SHEET,
    fillField('Played', '28'),
    'Save minutes',
    scrollToText(/^The minutes add up/),
  ]),
  buildScene('record-player-sheet', SEASON, PLAYER_SHEET),
  buildScene('record-player-invalid', SEASON, [...PLAYER_SHEET, fillField('Played', '99'), 'Save minutes']),
  buildScene('record-player-overfull', OVERFULL, PLAYER_SHEET),
  buildScene('record-player-remove', SEASON, [...PLAYER_SHEET, 'Wasn’t there']),
  buildScene('record-add-player', SEASON, [...MINUTES, /^Add a player/]),
  buildScene('record-time-played', SEASON, [...MINUTES, /^Time played/, 'Decrease 2nd half minutes']),
  buildScene('record-ratings', SEASON, [...RATINGS, scrollToText('Timeline')]),
  buildScene('record-ratings-overfull', OVERFULL, [...RATINGS, scrollToText('Timeline')]),
  buildScene('record-ratings-empty', SEASON, [...SAVED_RESULT, chooseOption('Ratings')]),
  buildScene('record-share', SEASON, [...RECORD, 'Share a summary']),
  buildScene('record-share-overfull', OVERFULL, [
    ...RECORD,
    'Share a summary',
    pressControl('switch', /^Add the score/),
  ]),
  buildScene('record-clear', SEASON, [...RECORD, 'Clear result']),
  buildScene('record-post-match-new', SEASON, [...NAMED_SCORER, 'Save result', 'Rate players']),
  buildScene('record-post-match', SEASON, [openPlayedFixture, 'Edit ratings', scrollToText('How did they do?')]),
  buildScene('record-post-match-overfull', OVERFULL, [openPlayedFixture, 'Edit ratings']),
  buildScene('record-post-match-save-error', SEASON, [
    openPlayedFixture,
    'Edit ratings',
    fillDisk,
    'Save',
    waitForText(/storage is full/),
  ]),
  buildScene('record-result', SEASON, NAMED_SCORER),
  buildScene('record-result-minutes', SEASON, [...RESULT_FORM, scrollToText('Who was in goal?')]),
  buildScene('record-result-attendance', SEASON, [...RESULT_FORM, /^Who was there/]),
  buildScene('record-result-attendance-overfull', OVERFULL, [...RESULT_FORM, /^Who was there/]),
  buildScene('record-result-invalid', SEASON, [
    ...RESULT_FORM,
    fillField(/^Minutes played/, '70'),
    scrollToText('Minutes'),
  ]),
  buildScene('record-result-save-error', SEASON, [
    ...RESULT_FORM,
    fillDisk,
    'Save result',
    waitForText(/storage is full/),
  ]),
  buildScene('record-result-overfull', OVERFULL, NAMED_SCORER),
  buildScene('record-result-minutes-overfull', OVERFULL, [...RESULT_FORM, scrollToText('Minutes')]),
];
