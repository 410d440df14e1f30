import { CHOOSE_PHOTO, CREATE_TEAM } from '../../support/flows';
import { FRESH_INSTALL, OVERFULL, SEASON } from '../../support/preview';
import {
  fillDisk,
  fillField,
  openTab,
  toggleCheckbox,
  waitForButton,
  waitForText,
  type Step,
} from '../../support/steps';
import { buildScene, type Scene } from '../scene';

const PASTED_TEXT =
  'Hi all, squad for Saturday\n1 Amara Okafor - GK\n2 Ben Hart - def/mid\n2 Chloe Li\nDev (mum: 07700 900123)\nBen Hart';

const OVERFULL_PASTED_TEXT = Array.from(
  { length: 26 },
  (_, index) => `${index + 70} Maximiliana Featherstonehaugh-Smyth ${String.fromCharCode(65 + index)} - gk/def/mid`,
).join('\n');

const SQUAD = openTab('Squad');
const NAME_TEAM = fillField('Team name', 'Riverside U10');
const TEAM_SWITCHER = /switch team/;
const TEAM_FORM = [TEAM_SWITCHER, 'Edit Riverside U10'];
const PASTE_FORM = [...CREATE_TEAM, 'Paste a squad'];
const OVERFULL_PLAYER_FORM = [SQUAD, /^Maximiliana/, 'Edit player', waitForButton('Delete player')];

function openPastePreview(text: string): Step[] {
  return [...PASTE_FORM, fillField('Players', text), 'Check names'];
}

const NEW_PROFILE = [...openPastePreview('7 Finn MID'), 'Add 1 player', /^Finn,/, waitForText(/^No matches in/)];

export const scenes: Scene[] = [
  buildScene('team-form-edit', SEASON, TEAM_FORM),
  buildScene('team-form-disk-full', FRESH_INSTALL, [NAME_TEAM, fillDisk, 'Create team']),
  buildScene('team-form-discard-dialog', FRESH_INSTALL, [NAME_TEAM, 'Back']),
  buildScene('team-none', FRESH_INSTALL, ['Back']),
  buildScene('team-form-invalid', FRESH_INSTALL, ['Create team']),
  buildScene('team-switcher', SEASON, [TEAM_SWITCHER]),
  buildScene('team-switcher-overfull', OVERFULL, [TEAM_SWITCHER]),
  buildScene('team-delete-dialog', SEASON, [...TEAM_FORM, 'More options', 'Delete team']),
  buildScene('squad-empty', FRESH_INSTALL, CREATE_TEAM),
  buildScene('squad-typical', SEASON, [SQUAD]),
  buildScene('squad-overfull', OVERFULL, [SQUAD]),
  buildScene('squad-load-error', `${SEASON}&fail=read`, [SQUAD]),
  buildScene('squad-player-form', SEASON, [SQUAD, 'Add player']),
  buildScene('squad-player-form-errors', `${SEASON}&photos=denied`, [
    SQUAD,
    'Add player',
    'Take a photo',
    fillField('Name', 'Maya Patel'),
    toggleCheckbox(/^Midfield/),
    toggleCheckbox(/^Forward/),
    fillDisk,
    'Save',
  ]),
  buildScene('squad-paste', FRESH_INSTALL, PASTE_FORM),
  buildScene('squad-paste-preview', FRESH_INSTALL, [...openPastePreview(PASTED_TEXT), 'Positions of player 2']),
  buildScene('squad-paste-error', FRESH_INSTALL, openPastePreview(' ')),
  buildScene('squad-paste-preview-empty', FRESH_INSTALL, openPastePreview('Hi all\nKick off 10:30')),
  buildScene('squad-paste-preview-overfull', FRESH_INSTALL, openPastePreview(OVERFULL_PASTED_TEXT)),
  buildScene('squad-player-form-overfull', OVERFULL, [...OVERFULL_PLAYER_FORM, ...CHOOSE_PHOTO]),
  buildScene('squad-archive-dialog', OVERFULL, [...OVERFULL_PLAYER_FORM, 'Delete player']),
  buildScene('squad-delete-dialog', FRESH_INSTALL, [...NEW_PROFILE, 'Edit player', 'Delete player']),
  buildScene('profile-empty', FRESH_INSTALL, NEW_PROFILE),
];
