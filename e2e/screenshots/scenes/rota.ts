import { GENERATE_ROTA, openRotaSettings, PLAYED_MATCH, pressStartingCell } from '../../support/flows';
import { OVERFULL, SEASON } from '../../support/preview';
import {
  chooseOption,
  failReads,
  fillDisk,
  fillField,
  scrollToText,
  waitForButton,
  waitForText,
} from '../../support/steps';
import { buildScene, type Scene } from '../scene';

const SETTINGS = openRotaSettings();
const PREVIEW = [...SETTINGS, ...GENERATE_ROTA];
const SWAP = [...PREVIEW, pressStartingCell('Goalkeeper'), pressStartingCell('bench')];
const VIEW_ROTA = 'View rota';
const OVERFULL_PREVIEW = [VIEW_ROTA, waitForText('Constraints limit fairness')];
const UNTICK_ALL = [VIEW_ROTA, /^Change who’s playing/, 'Untick all', 'Back'];

export const scenes: Scene[] = [
  buildScene('rota-settings', SEASON, SETTINGS),
  buildScene('rota-settings-more', SEASON, [...SETTINGS, 'More options', scrollToText(/^Just as fair/)]),
  buildScene('rota-settings-own-minutes', SEASON, [
    ...SETTINGS,
    chooseOption('My own minutes'),
    fillField(/^Change minutes/, '30, 10, 10'),
    'Add minutes',
  ]),
  buildScene('rota-settings-no-keeper', SEASON, [
    ...openRotaSettings(['Amara', 'Kai']),
    chooseOption('One keeper'),
    'Generate',
  ]),
  buildScene('rota-settings-no-bench', SEASON, openRotaSettings(['Ben', 'Dev', 'Finn'])),
  buildScene('rota-settings-short', SEASON, openRotaSettings(['Ben', 'Dev', 'Finn', 'Jude'])),
  buildScene('rota-settings-nobody', OVERFULL, [...UNTICK_ALL, 'Plan it again', waitForText('Nobody is playing')]),
  buildScene('rota-settings-disk-full', SEASON, [...SETTINGS, fillDisk, 'Generate']),
  buildScene('rota-settings-overfull', OVERFULL, [
    VIEW_ROTA,
    'Rota settings',
    chooseOption('Two share'),
    'Someone else…',
  ]),
  buildScene('rota-preview', SEASON, [...openRotaSettings(['Kai']), ...GENERATE_ROTA]),
  buildScene('rota-preview-catch-up', SEASON, [...PREVIEW, waitForText('Constraints limit fairness')]),
  buildScene('rota-preview-limited', SEASON, [
    // Leo starts unticked, so his tap adds him. Isaac is then the only forward.
    ...openRotaSettings(['Finn', 'Jude', 'Kai', 'Leo']),
    chooseOption('One keeper'),
    chooseOption('Keep'),
    ...GENERATE_ROTA,
    waitForText('Constraints limit fairness'),
  ]),
  buildScene('rota-preview-out-of-date', OVERFULL, [...UNTICK_ALL, waitForText('This rota is out of date')]),
  buildScene('rota-preview-short', SEASON, [...openRotaSettings(['Ben', 'Dev', 'Finn', 'Jude']), ...GENERATE_ROTA]),
  buildScene('rota-preview-selected', SEASON, [...PREVIEW, pressStartingCell('Defence')]),
  buildScene('rota-preview-swapped', SEASON, [...SWAP, scrollToText(/A swap breaks a rule/)]),
  buildScene('rota-preview-replace-swaps', SEASON, [...SWAP, 'Try another', waitForText('Replace your swaps?')]),
  buildScene('rota-preview-minutes', SEASON, [...PREVIEW, scrollToText(/^Change who’s playing/)]),
  buildScene('rota-preview-pitch', SEASON, [...PREVIEW, chooseOption('Pitch'), chooseOption('5′')]),
  buildScene('rota-preview-changes', SEASON, [...PREVIEW, chooseOption('Changes')]),
  buildScene('rota-preview-played', SEASON, [PLAYED_MATCH, /^Rota/]),
  buildScene('rota-preview-share', SEASON, [...PREVIEW, 'Share the plan']),
  buildScene('rota-preview-load-error', OVERFULL, [waitForButton(VIEW_ROTA), failReads, VIEW_ROTA]),
  buildScene('rota-preview-overfull', OVERFULL, OVERFULL_PREVIEW),
  buildScene('rota-preview-overfull-notes', OVERFULL, [...OVERFULL_PREVIEW, /more notes?$/]),
  buildScene('rota-preview-overfull-scrolled', OVERFULL, [
    VIEW_ROTA,
    (page) => page.getByText(/^To swap two/).scrollIntoViewIfNeeded(),
  ]),
  buildScene('rota-preview-overfull-pitch', OVERFULL, [VIEW_ROTA, chooseOption('Pitch'), scrollToText(/^Bench, /)]),
  buildScene('rota-preview-overfull-changes', OVERFULL, [VIEW_ROTA, chooseOption('Changes')]),
];
