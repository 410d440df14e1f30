import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { addGoal, removeGoal, saveResultEvent } from '@/engine/match/record/editEvents';
import { createEventDraft } from '@/engine/match/record/eventDraft';
import {
  chooseKeeper,
  createResultInput,
  createResultSchema,
  setAttendance,
  type ResultInput,
  type ResultSetup,
} from '@/engine/match/record/manualResult';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import { describeCleanSheet } from '@/engine/match/record/recordText';
import { listFormations } from '@/engine/formations';
import { createId } from '@/store/core/createId';
import type { Fixture, FixturePlayer } from '@/types/fixture';
import { buildFixture, buildSquad, FIXTURE_ID } from '../../../builders';
import { RECORD_PLAN } from '../../../builders/records';

const CONTEXT = { fixtureId: FIXTURE_ID, createId };

/** Returns a 5v5 match of 2 x 20 minutes. Only the second player lists GK. */
function buildSetup(
  playerCount: number,
  overrides: Partial<Fixture> = {},
  lastPlayer: Partial<FixturePlayer> = {},
): ResultSetup {
  const squad = buildSquad(playerCount, (index) => ({ positions: index === 1 ? ['DEF', 'GK'] : [] })).map(
    (player, index) => ({
      ...player,
      present: true,
      arrivedMinute: null,
      ...(index === playerCount - 1 && lastPlayer),
    }),
  );
  return { fixture: buildFixture({ format: 5, halfLength: 20, ...overrides }), squad, plan: [] };
}

function submitResult(setup: ResultSetup, edit = (input: ResultInput) => input): MatchRecord {
  return createResultSchema(setup).parse(edit(createResultInput(setup, CONTEXT)));
}

function listFigures(record: MatchRecord, field: 'minutesPlayed' | 'keeperMinutes' | 'possibleMinutes'): number[] {
  return record.playerMatches.map((row) => row[field]);
}

function typeFigures(
  input: ResultInput,
  figures: Record<string, Partial<ResultInput['players'][number]>>,
): ResultInput {
  return { ...input, players: input.players.map((player) => ({ ...player, ...figures[player.playerId] })) };
}

test('without a plan the first GK-listed player is in goal throughout and the others share equally', () => {
  const record = submitResult(buildSetup(6));
  expect(listFigures(record, 'minutesPlayed')).toEqual([32, 40, 32, 32, 32, 32]);
  expect(listFigures(record, 'keeperMinutes')).toEqual([0, 40, 0, 0, 0, 0]);
});

test('without a plan only a player who never comes off is recorded as starting', () => {
  const { playerMatches } = submitResult(buildSetup(6));
  expect(playerMatches.filter((row) => row.started)).toMatchObject([{ playerId: 'player-2', startPosition: 'GK' }]);
});

test('a late arrival gets a share of the minutes that they were there for', () => {
  const record = submitResult(buildSetup(7, {}, { arrivedMinute: 20 }));
  expect(record.playerMatches[6]).toMatchObject({ possibleMinutes: 20, minutesPlayed: 15, started: false });
});

test('a formation without a keeper puts nobody in goal', () => {
  const formationId = listFormations(4)[2].id;
  const record = submitResult(buildSetup(5, { format: 4, formationId }));
  expect(listFigures(record, 'minutesPlayed')).toEqual([32, 32, 32, 32, 32]);
  expect(describeCleanSheet(record, String)).toBe('The clean sheet is the team’s: this formation has no keeper.');
});

test('with a plan the minutes, positions and starts are the plan’s', () => {
  const { playerMatches } = submitResult({ ...buildSetup(6), plan: RECORD_PLAN });
  expect(playerMatches.slice(4)).toMatchObject([
    { minutesPlayed: 20, forwardMinutes: 20, started: true, startPosition: 'FWD' },
    { minutesPlayed: 20, forwardMinutes: 20, started: false },
  ]);
});

test('a keeper other than the planned one plays throughout, and the total still fits', () => {
  const record = submitResult({ ...buildSetup(6), plan: RECORD_PLAN }, (input) =>
    chooseKeeper(input, { keeperMode: 'single', keeperId: 'player-6' }),
  );
  expect(listFigures(record, 'minutesPlayed')).toEqual([32, 32, 32, 32, 32, 40]);
});

test('marking a player absent shares out their minutes but keeps a typed figure', () => {
  const record = submitResult(buildSetup(7), (input) =>
    setAttendance(typeFigures(input, { 'player-1': { minutesPlayed: '10' } }), 'player-7', false),
  );
  expect(listFigures(record, 'minutesPlayed')).toEqual([10, 40, 32, 32, 32, 32]);
});

test.each([
  ['20', 'Clean sheet for player-1 and player-2'],
  ['19', 'No keeper gets the clean sheet: it takes 20 min in goal, half of the match.'],
])('two keepers with %s min each in goal: %s', (keeperMinutes, expectedText) => {
  const record = submitResult(buildSetup(6), (input) =>
    typeFigures(input, { 'player-1': { keeperMinutes }, 'player-2': { keeperMinutes } }),
  );
  expect(describeCleanSheet(record, String)).toBe(expectedText);
});

test.each([
  [{ minutesPlayed: '41' }, 'The match was only 40 min long.'],
  [{ minutesPlayed: '21' }, 'They were only available for 20 min.'],
  [{ minutesPlayed: '10', keeperMinutes: '11' }, 'Time in goal can’t be more than the 10 min played.'],
])('refuses %j for a player who came at half-time', (figures, expectedMessage) => {
  const setup = buildSetup(7, {}, { arrivedMinute: 20 });
  expect(() => submitResult(setup, (input) => typeFigures(input, { 'player-7': figures }))).toThrow(expectedMessage);
});

test('naming a scorer after setting the score does not raise the score', () => {
  const blankGoals = addGoal(addGoal([], 'ours', CONTEXT), 'ours', CONTEXT);
  const events = saveResultEvent(blankGoals, createEventDraft('goal', { playerId: 'player-3' }), CONTEXT);
  expect(events.map((event) => event.playerId)).toEqual(['player-3', null]);
});

test('lowering the score removes a goal without a scorer first', () => {
  const namedGoal = saveResultEvent([], createEventDraft('goal', { playerId: 'player-3' }), CONTEXT);
  expect(removeGoal(addGoal(namedGoal, 'ours', CONTEXT), 'ours')).toEqual(namedGoal);
});

test('equal shares fill every slot that the players can, and differ by at most a minute', async () => {
  const matchArbitrary = fc.record({
    format: fc.integer({ min: 3, max: 11 }),
    halfLength: fc.integer({ min: 1, max: 45 }),
  });
  const property = fc.property(fc.integer({ min: 3, max: 26 }), matchArbitrary, (playerCount, match) => {
    const { playerMatches } = submitResult(buildSetup(playerCount, match));
    const outfieldMinutes = playerMatches.filter((row) => row.keeperMinutes === 0).map((row) => row.minutesPlayed);
    expect(sumBy(playerMatches, (row) => row.minutesPlayed)).toBe(
      Math.min(playerCount, match.format) * 2 * match.halfLength,
    );
    expect(Math.max(...outfieldMinutes) - Math.min(...outfieldMinutes)).toBeLessThanOrEqual(1);
  });
  await fc.assert(property, { seed: 4 });
});
