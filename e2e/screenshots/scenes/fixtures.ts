import { CREATE_TEAM, KICK_OFF, NEXT_MATCH, PLANNED_MATCH, PLAYED_MATCH, pressStartingCell } from '../../support/flows';
import { FRESH_INSTALL, OVERFULL, reloadPreview, SEASON } from '../../support/preview';
import {
  advanceClock,
  chooseOption,
  failReads,
  fillDisk,
  fillField,
  openTab,
  toggleCheckbox,
  waitForButton,
  waitForText,
  type Step,
} from '../../support/steps';
import { buildScene, type Scene } from '../scene';

const MINUTES_PER_WEEK = 7 * 24 * 60;

const EMPTY_LIST = [...CREATE_TEAM, openTab('Fixtures')];
const ADD_FIXTURE = [...EMPTY_LIST, 'Add your first fixture', fillField('Opponent', 'Oakfield Juniors'), 'Save'];
const SKIP_A_WEEK: Step[] = [advanceClock(MINUTES_PER_WEEK), chooseOption('League')];
const FESTIVAL = /Tournament day · /;
const PLAN_DAY = [FESTIVAL, 'Plan the day', waitForButton('Start game 1')];

const LEAVE_RUNNING_MATCH: Step[] = [...KICK_OFF, reloadPreview];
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
  pressStartingCell('Forward'),
  pressStartingCell('bench'),
  waitForButton('Undo'),
  'Back',
  /see the whole day/,
];
const HAND_EDITED_DAY = [...PLAN_DAY, ...EDIT_SECOND_ROTA, ...ENTER_FIRST_RESULT, waitForButton('Rebalance')];

export const scenes: Scene[] = [
  buildScene('fixtures-list', SEASON),
  buildScene('fixtures-list-empty', FRESH_INSTALL, EMPTY_LIST),
  buildScene('fixtures-list-overfull', OVERFULL),
  buildScene('fixtures-list-error', `${SEASON}&fail=read`),
  buildScene('fixtures-list-overdue', SEASON, SKIP_A_WEEK),
  buildScene('fixtures-list-tournament', SEASON, [chooseOption('Tournament')]),
  buildScene('fixtures-list-live', SEASON, [...LIVE_LIST, waitForText('Playing now')]),
  buildScene('fixtures-form-first', FRESH_INSTALL, [...EMPTY_LIST, 'Add your first fixture']),
  buildScene('fixtures-form-errors', SEASON, ['New fixture', fillField('Minutes each', '75'), 'Save']),
  buildScene('fixtures-form-venues', SEASON, ['New fixture', (page) => page.getByLabel(/^Venue/).click()]),
  buildScene('fixtures-form-full-disk', SEASON, ['New fixture', fillField('Opponent', 'Elm Road'), fillDisk, 'Save']),
  buildScene('fixtures-form-played', SEASON, [PLAYED_MATCH, 'Edit fixture']),
  buildScene('fixtures-form-overfull', OVERFULL, [NEXT_MATCH, 'Edit fixture']),
  buildScene('fixtures-form-discard', SEASON, ['New fixture', fillField('Opponent', 'Elm Road'), 'Back']),
  buildScene('fixtures-form-load-error', SEASON, [
    waitForButton('Plan rota'),
    failReads,
    'New fixture',
    waitForButton('Retry'),
  ]),
  buildScene('fixtures-detail-load-error', SEASON, [
    waitForButton('Plan rota'),
    failReads,
    NEXT_MATCH,
    waitForButton('Retry'),
  ]),
  buildScene('fixtures-detail-live', SEASON, [...LIVE_LIST, /Playing now/, waitForText('This match is being played')]),
  buildScene('fixtures-detail', SEASON, [NEXT_MATCH]),
  buildScene('fixtures-detail-no-squad', FRESH_INSTALL, ADD_FIXTURE),
  buildScene('fixtures-detail-overfull', OVERFULL, [NEXT_MATCH]),
  buildScene('fixtures-detail-late-arrival', SEASON, [NEXT_MATCH, 'Late arrival: Ben']),
  buildScene('fixtures-detail-ready', SEASON, [PLANNED_MATCH]),
  buildScene('fixtures-detail-out-of-date', SEASON, [PLANNED_MATCH, 'Late arrival: Amara', 'Save']),
  buildScene('fixtures-detail-overdue', SEASON, [...SKIP_A_WEEK, /Add result/]),
  buildScene('fixtures-detail-played', SEASON, [PLAYED_MATCH]),
  buildScene('fixtures-detail-delete', SEASON, [PLAYED_MATCH, 'Delete fixture']),
  buildScene('fixtures-day-form', SEASON, ['New tournament day']),
  buildScene('fixtures-day-empty', SEASON, [
    'New tournament day',
    fillField('Name', 'Spring Sixes'),
    'Save',
    waitForButton('Add a game'),
  ]),
  buildScene('fixtures-day-form-error', SEASON, ['New tournament day', 'Save']),
  buildScene('fixtures-day-form-overfull', OVERFULL, [FESTIVAL, 'Edit tournament day']),
  buildScene('fixtures-day-load-error', SEASON, [
    waitForButton('Plan rota'),
    failReads,
    FESTIVAL,
    waitForButton('Retry'),
  ]),
  buildScene('fixtures-day-full-disk', SEASON, [FESTIVAL, fillDisk, 'Plan the day', waitForText('storage is full')]),
  buildScene('fixtures-day', SEASON, [FESTIVAL]),
  buildScene('fixtures-day-add-game', SEASON, [FESTIVAL, 'Add a game']),
  buildScene('fixtures-day-planned', SEASON, PLAN_DAY),
  buildScene('fixtures-day-players', SEASON, [FESTIVAL, chooseOption('Players'), toggleCheckbox('Ben')]),
  buildScene('fixtures-day-minutes', SEASON, [...PLAN_DAY, chooseOption('Minutes')]),
  buildScene('fixtures-day-minutes-unplanned', SEASON, [FESTIVAL, chooseOption('Minutes')]),
  buildScene('fixtures-day-after-game', SEASON, [...PLAN_DAY, ...ENTER_FIRST_RESULT]),
  buildScene('fixtures-day-hand-edited', SEASON, HAND_EDITED_DAY),
  buildScene('fixtures-day-replace-edits', SEASON, [...HAND_EDITED_DAY, 'Rebalance', waitForButton('Keep my changes')]),
  buildScene('fixtures-day-live', SEASON, [...PLAN_DAY, 'Start game 1', ...LEAVE_RUNNING_MATCH, FESTIVAL]),
  buildScene('fixtures-day-delete', SEASON, [FESTIVAL, 'Delete tournament day']),
  buildScene('fixtures-day-overfull', OVERFULL, [FESTIVAL]),
  buildScene('fixtures-day-minutes-overfull', OVERFULL, [...PLAN_DAY, chooseOption('Minutes')]),
];
