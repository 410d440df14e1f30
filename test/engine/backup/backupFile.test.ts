import { range } from 'es-toolkit';
import { checkImportSize, parseBackup, serializeBackup } from '@/engine/backup/backupFile';
import { TABLE_NAMES, type Backup, type BackupTables } from '@/types/backup';
import { LIMITS } from '@/types/limits';
import { buildPlayer, buildSeason } from '../../builders';
import { buildBackup } from '../../builders/backups';

const BACKUP_TEXT = serializeBackup(buildBackup());

type Edit = (tables: BackupTables, backup: Backup) => unknown;

function parseEditedBackup(edit: Edit): Backup {
  const backup = buildBackup();
  edit(backup.tables, backup);
  return parseBackup(serializeBackup(backup));
}

/** Overwrites fields of the row at `rowIndex`, also with values that its type forbids. */
function setFields(name: keyof BackupTables, fields: object, rowIndex = 0): Edit {
  return (tables) => Object.assign(tables[name][rowIndex], fields);
}

function addLogEntry(action: object): Edit {
  return ({ liveLogEntries }) => liveLogEntries.push(Object.assign({ ...liveLogEntries[0] }, { sequence: 1, action }));
}

function addPlayers(playerCount: number, archived = false): Edit {
  return ({ players }) =>
    players.push(...range(playerCount).map((index) => buildPlayer({ id: `extra-${index}`, archived })));
}

function setSegmentCount(segmentCount: number): Edit {
  return (tables) => {
    const [segment] = tables.rotaSegments;
    tables.rotaSegments = range(segmentCount).map((minute) => ({
      ...segment,
      id: `segment-${minute}`,
      startMinute: minute,
      endMinute: minute + 1,
    }));
  };
}

function setAssignment(fields: object): Edit {
  return ({ rotaSegments }) => Object.assign(rotaSegments[0].assignments[1], fields);
}

describe('the file', () => {
  test('parses to the backup that was serialised', () => {
    expect(parseBackup(BACKUP_TEXT)).toEqual(buildBackup());
  });

  test.each([
    ['spaces', JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2)],
    ['tabs and CRLF', `${JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ])('parses the same when re-saved with %s', (_description, text) => {
    expect(parseBackup(text)).toEqual(buildBackup());
  });

  test.each([
    ['nothing', ' \n', 'This file is empty'],
    ['a spreadsheet', 'Name,Number\nAmara,1', 'it isn’t a JSON file'],
    ['half a backup', BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2), 'This backup is incomplete'],
    ['another app’s data', '{"version":1,"teams":[]}', 'wasn’t made by Evenside'],
    ['a JSON value that is no object', 'null', 'wasn’t made by Evenside'],
    ['a newer format', '{"app":"evenside","formatVersion":2}', 'made by a newer version of Evenside'],
    ['no format version', '{"app":"evenside"}', 'it has no version number'],
    ['only a header', '{"app":"evenside","formatVersion":1}', 'its “exportedAt” is missing or invalid'],
  ])('is refused when it holds %s', (_description, text, expectedMessage) => {
    expect(() => parseBackup(text)).toThrow(expectedMessage);
  });

  test('is refused when it holds no teams', () => {
    expect(() => parseEditedBackup((tables) => TABLE_NAMES.forEach((name) => tables[name].splice(0)))).toThrow(
      'holds no teams',
    );
  });
});

describe('the size limit', () => {
  test('admits a file of exactly 100 MB', () => {
    expect(() => checkImportSize(LIMITS.backupByteCount)).not.toThrow();
  });

  test('refuses to import one byte more', () => {
    expect(() => checkImportSize(LIMITS.backupByteCount + 1)).toThrow('it is 101 MB, and a backup can be up to 100 MB');
  });

  test('refuses to export a file that could not be imported', () => {
    const photos = [{ playerId: 'player-1', jpegBase64: 'A'.repeat(LIMITS.backupByteCount) }];

    expect(() => serializeBackup({ ...buildBackup(), photos })).toThrow('would be 101 MB, and the limit is 100 MB');
  });
});

const SHAPE_FAULTS: [string, Edit][] = [
  ['its fixture list is missing', (tables) => Object.assign(tables, { fixtures: undefined })],
  ['player 1 is unreadable', ({ players }) => Object.assign(players, { 0: null })],
  ['player 3 has a missing or invalid “ability”', setFields('players', { ability: 6 }, 2)],
  ['team 1 has a missing or invalid “name”', setFields('teams', { name: 'x'.repeat(61) })],
  ['season 1 has a missing or invalid “endDate”', setFields('seasons', { endDate: '2027-02-30' })],
  ['fixture 1 has a missing or invalid “halfLength”', setFields('fixtures', { halfLength: 61 })],
  ['playing-time entry 1 has a missing or invalid “note”', setFields('playerMatches', { note: 'x'.repeat(2001) })],
  ['live match step 2 has a missing or invalid “action”', addLogEntry({ type: 'teleport' })],
  ['photo 1 has a missing or invalid “jpegBase64”', (_tables, { photos }) => (photos[0].jpegBase64 = 'aGVsbG8=')],
];

const REFERENCE_FAULTS: [string, Edit][] = [
  ['season 1 refers to a team that isn’t in the file', setFields('seasons', { teamId: 'gone' })],
  ['player 1 refers to a team that isn’t in the file', setFields('players', { teamId: 'gone' })],
  ['tournament day 1 refers to a season that isn’t in the file', setFields('tournamentDays', { seasonId: 'gone' })],
  ['fixture 1 refers to another team’s season', setFields('fixtures', { seasonId: 'season-2' })],
  ['fixture 1 refers to a tournament day that isn’t in the file', setFields('fixtures', { tournamentDayId: 'gone' })],
  ['fixture 1 has a formation that doesn’t exist for its format', setFields('fixtures', { format: 5 })],
  ['availability entry 1 refers to another team’s player', setFields('availability', { playerId: 'other-player' })],
  ['rota set-up 1 refers to a player that isn’t in the file', setFields('rotaSettings', { keeperIds: ['gone'] })],
  ['rota 1 refers to a fixture that isn’t in the file', setFields('rotas', { fixtureId: 'gone' })],
  ['rota 1 refers to line-ups that aren’t in the file', setFields('rotas', { version: 2 })],
  ['line-up 1 refers to another team’s player', setAssignment({ playerId: 'other-player' })],
  ['match event 1 refers to a player that isn’t in the file', setFields('matchEvents', { replacedPlayerId: 'gone' })],
  ['match event 2 refers to a goal that isn’t in its match', setFields('matchEvents', { linkedEventId: 'gone' }, 1)],
  ['playing-time entry 1 refers to a player that isn’t', setFields('playerMatches', { playerId: 'constructor' })],
  [
    'live match step 2 refers to a player that isn’t',
    addLogEntry({ type: 'injury', playerId: 'player-1', replacementId: 'gone' }),
  ],
  ['live match step 2 refers to line-ups that aren’t in the file', addLogEntry({ type: 'replan', planVersion: 2 })],
  [
    'photo 1 refers to a player that isn’t in the file',
    (_tables, { photos }) => (photos[0].playerId = '../evenside.db'),
  ],
];

const RULE_FAULTS: [string, Edit][] = [
  ['player 2 has the same shirt number as a teammate', setFields('players', { number: 1 }, 1)],
  ['fixture 2 is live at the same time as another match', setFields('fixtures', { status: 'live' })],
  ['line-up 2 starts at the same minute as another', setFields('rotaSegments', { startMinute: 0 }, 1)],
  ['team 2 has no season', ({ seasons }) => seasons.pop()],
  ['season 1 ends before it starts', setFields('seasons', { endDate: '2026-07-31' })],
  [
    'the seasons “2026/27” and “Summer” overlap',
    ({ seasons }) => seasons.push(buildSeason({ id: 'summer', name: 'Summer', startDate: '2027-07-31' })),
  ],
  ['fixture 1 was played but has no result', setFields('fixtures', { ourScore: null })],
  ['fixture 1 has a result but wasn’t played', setFields('fixtures', { status: 'scheduled' })],
  ['fixture 2 is live but has no kick-off', ({ liveLogEntries }) => liveLogEntries.splice(0)],
  ['fixture 2 is live but some of its steps are missing', setFields('liveLogEntries', { sequence: 1 })],
  ['fixture 2 is live with a line-up that doesn’t fit its formation', setAssignment({ slotIndex: 3 })],
  ['rota set-up 1 needs either regular or custom change times', setFields('rotaSettings', { customChanges: [10] })],
  ['line-up 1 ends before it starts', setFields('rotaSegments', { endMinute: 0 })],
  ['line-up 1 has a player twice', setAssignment({ playerId: 'player-1' })],
  ['line-up 1 has two players in one position', setAssignment({ slotIndex: 0 })],
  ['playing-time entry 1 has minutes that don’t add up', setFields('playerMatches', { keeperMinutes: 36 })],
  ['has more minutes than its match lasted', setFields('playerMatches', { minutesPlayed: 51, possibleMinutes: 51 })],
  ['takes a squad past the limit of 60 players', addPlayers(57)],
  ['takes a rota past the limit of 48 spells', setSegmentCount(49)],
];

describe('validation', () => {
  test.each([...SHAPE_FAULTS, ...REFERENCE_FAULTS, ...RULE_FAULTS])('reports that %s', (expectedMessage, edit) => {
    expect(() => parseEditedBackup(edit)).toThrow(expectedMessage);
  });

  test.each(TABLE_NAMES)('reports a duplicate row in %s', (name) => {
    const addDuplicate: Edit = (tables) => Object.assign(tables, { [name]: [...tables[name], tables[name][0]] });

    expect(() => parseEditedBackup(addDuplicate)).toThrow('appears twice');
  });

  test.each<[string, Edit]>([
    ['60 active players', addPlayers(56)],
    ['more than 60 players when the rest are archived', addPlayers(70, true)],
    ['an archived player with a teammate’s shirt number', setFields('players', { number: 1, archived: true }, 3)],
    ['a rota of 48 segments', setSegmentCount(48)],
  ])('accepts %s', (_description, edit) => {
    expect(() => parseEditedBackup(edit)).not.toThrow();
  });
});
