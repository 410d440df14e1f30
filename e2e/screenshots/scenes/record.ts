import { expect, type Page } from '@playwright/test';
import { setFailure } from '../../support/preview';
import type { Scene } from '../scene';

const SHEET_ANIMATION_MS = 800;
const ROW_CLICK_TIMEOUT_MS = 5000;

type Step = (page: Page) => Promise<void>;

function pressControl(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'checkbox' = 'button'): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

function fillField(name: string | RegExp, text: string): Step {
  return (page) => page.getByRole('textbox', { name, exact: true }).first().fill(text);
}

function chooseOption(groupName: string, index: number): Step {
  return (page) => page.getByRole('radiogroup', { name: groupName }).getByRole('radio').nth(index).click();
}

function scrollToText(text: string | RegExp): Step {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '24px';
        element.scrollIntoView({ block: 'start' });
      });
}

function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

function createScene(name: string, demo: 'season' | 'overfull', steps: readonly Step[]): Scene {
  return {
    name,
    query: `demo=${demo}`,
    async steps(page) {
      for (const step of steps) await step(page);
    },
  };
}

/** The list is virtualised, so a played match exists in the page only once it is near the viewport. */
async function openPlayedFixture(page: Page): Promise<void> {
  const row = page.getByRole('button', { name: /equal minutes|minutes within/ }).first();
  await page.getByRole('button', { name: /Next match/i }).hover();
  // A page that loads meanwhile can unmount the row again.
  await expect(async () => {
    while (!(await row.isVisible())) await page.mouse.wheel(0, 400);
    await row.click({ timeout: ROW_CLICK_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
}

const fillDisk: Step = (page) => setFailure(page, 'write');
const failReads: Step = (page) => setFailure(page, 'read');
/** A control that is used while its sheet slides in makes the browser scroll the whole sheet. */
const waitForSheet: Step = (page) => page.waitForTimeout(SHEET_ANIMATION_MS);
const addOurGoal = pressControl(/^Add a goal for/);

const RECORD = [openPlayedFixture, pressControl('Match record'), waitForText('Timeline')];
const MINUTES = [...RECORD, pressControl('Minutes', 'radio')];
const PLAYER_SHEET = [...MINUTES, pressControl(/\d+ min, as planned, Started/), waitForSheet];
const RATINGS = [...RECORD, pressControl('Ratings', 'radio')];
const GOAL_SHEET = [...RECORD, pressControl(/, Goal · Assist/), waitForSheet];
const RESULT_FORM = [pressControl(/Next match/i), pressControl('Enter result')];
const SAVE_RESULT = [pressControl('Save result'), waitForText('Timeline')];
const SAVED_RESULT = [...RESULT_FORM, ...SAVE_RESULT];
const NAMED_SCORER = [
  ...RESULT_FORM,
  addOurGoal,
  addOurGoal,
  pressControl(/No scorer named/),
  chooseOption('Scorer', 7),
  pressControl('Save event'),
];

export const scenes: Scene[] = [
  createScene('record-timeline', 'season', RECORD),
  createScene('record-timeline-changes', 'season', [
    ...RECORD,
    pressControl(/^Show \d+ changes/, 'switch'),
    scrollToText('Timeline'),
  ]),
  createScene('record-timeline-overfull', 'overfull', RECORD),
  createScene('record-timeline-empty', 'season', SAVED_RESULT),
  createScene('record-manual', 'season', [...NAMED_SCORER, ...SAVE_RESULT]),
  createScene('record-load-error', 'season', [
    openPlayedFixture,
    scrollToText('Match record'),
    failReads,
    pressControl('Match record'),
  ]),
  createScene('record-event-new', 'season', [...RECORD, pressControl('Add event')]),
  createScene('record-event-goal', 'season', GOAL_SHEET),
  createScene('record-event-overfull', 'overfull', GOAL_SHEET),
  createScene('record-event-new-overfull', 'overfull', [...RECORD, pressControl('Add event')]),
  createScene('record-event-discard', 'season', [...GOAL_SHEET, fillField('Minute', '14'), pressControl('Close')]),
  createScene('record-event-save-error', 'season', [
    ...GOAL_SHEET,
    fillDisk,
    pressControl('Save event'),
    waitForText(/storage is full/),
  ]),
  createScene('record-manual-change', 'season', [
    ...SAVED_RESULT,
    pressControl('Add event'),
    waitForSheet,
    pressControl('Change', 'radio'),
    waitForSheet,
    chooseOption('Came on', 1),
    chooseOption('Went off', 2),
    fillField('Minute', '20'),
  ]),
  createScene('record-event-delete', 'season', [...GOAL_SHEET, pressControl('Delete event')]),
  createScene('record-event-change', 'season', [
    ...RECORD,
    pressControl(/^Show \d+ changes/, 'switch'),
    pressControl(/ on for /),
    waitForSheet,
    fillField('Minute', '3'),
  ]),
  createScene('record-event-invalid', 'season', [
    ...RECORD,
    pressControl('Add event'),
    waitForSheet,
    pressControl('Injury/off', 'radio'),
    waitForSheet,
    pressControl('Save event'),
  ]),
  createScene('record-minutes', 'season', [...MINUTES, scrollToText('Timeline')]),
  createScene('record-minutes-overfull', 'overfull', [...MINUTES, scrollToText('Timeline')]),
  createScene('record-minutes-edited', 'season', [
    ...PLAYER_SHEET,
    fillField('Played', '28'),
    pressControl('Save minutes'),
    scrollToText(/^The minutes add up/),
  ]),
  createScene('record-player-sheet', 'season', PLAYER_SHEET),
  createScene('record-player-invalid', 'season', [
    ...PLAYER_SHEET,
    fillField('Played', '99'),
    pressControl('Save minutes'),
  ]),
  createScene('record-player-overfull', 'overfull', PLAYER_SHEET),
  createScene('record-player-remove', 'season', [...PLAYER_SHEET, pressControl('Wasn’t there')]),
  createScene('record-add-player', 'season', [...MINUTES, pressControl(/^Add a player/)]),
  createScene('record-time-played', 'season', [
    ...MINUTES,
    pressControl(/^Time played/),
    waitForSheet,
    pressControl('Decrease 2nd half minutes'),
  ]),
  createScene('record-ratings', 'season', [...RATINGS, scrollToText('Timeline')]),
  createScene('record-ratings-overfull', 'overfull', [...RATINGS, scrollToText('Timeline')]),
  createScene('record-ratings-empty', 'season', [...SAVED_RESULT, pressControl('Ratings', 'radio')]),
  createScene('record-share', 'season', [...RECORD, pressControl('Share a summary')]),
  createScene('record-share-overfull', 'overfull', [
    ...RECORD,
    pressControl('Share a summary'),
    waitForSheet,
    pressControl(/^Add the score/, 'switch'),
  ]),
  createScene('record-clear', 'season', [...RECORD, pressControl('Clear result')]),
  createScene('record-post-match-new', 'season', [
    ...NAMED_SCORER,
    pressControl('Save result'),
    pressControl('Rate players'),
  ]),
  createScene('record-post-match', 'season', [
    openPlayedFixture,
    pressControl('Edit ratings'),
    scrollToText('How did they do?'),
  ]),
  createScene('record-post-match-overfull', 'overfull', [openPlayedFixture, pressControl('Edit ratings')]),
  createScene('record-post-match-save-error', 'season', [
    openPlayedFixture,
    pressControl('Edit ratings'),
    fillDisk,
    pressControl('Save'),
    waitForText(/storage is full/),
  ]),
  createScene('record-result', 'season', NAMED_SCORER),
  createScene('record-result-minutes', 'season', [...RESULT_FORM, scrollToText('Who was in goal?')]),
  createScene('record-result-attendance', 'season', [...RESULT_FORM, pressControl(/^Who was there/)]),
  createScene('record-result-attendance-overfull', 'overfull', [...RESULT_FORM, pressControl(/^Who was there/)]),
  createScene('record-result-invalid', 'season', [
    ...RESULT_FORM,
    fillField(/^Minutes played/, '70'),
    scrollToText('Minutes'),
  ]),
  createScene('record-result-save-error', 'season', [
    ...RESULT_FORM,
    fillDisk,
    pressControl('Save result'),
    waitForText(/storage is full/),
  ]),
  createScene('record-result-overfull', 'overfull', NAMED_SCORER),
  createScene('record-result-minutes-overfull', 'overfull', [...RESULT_FORM, scrollToText('Minutes')]),
];
