import * as fc from 'fast-check';
import { applyEqualShares } from '@/engine/match/record/defaultMinutes';
import { deleteEvent, saveEvent } from '@/engine/match/record/editEvents';
import { excludePlayer, setEvents, setPlayerMinutes, setPlayerStart } from '@/engine/match/record/editRecord';
import { createEventDraft, createEventSchema, toEventInput, type EventDraft } from '@/engine/match/record/eventDraft';
import { createPlayerMatch, getPlayerMatch, type MatchRecord } from '@/engine/match/record/MatchRecord';
import { getTimelineMinutes } from '@/engine/match/record/recordMinutes';
import { listTimelineEntries } from '@/engine/match/record/timeline';
import { createId } from '@/store/core/createId';
import { POSITIONS } from '@/types/player';
import { MATCH_EVENT_TYPES } from '@/types/record';
import { FIXTURE_ID } from '../../../builders';
import { buildMatchRecord } from '../../../builders/records';

const [AMARA, BEN, , DEV, ESME, FINN] = [1, 2, 3, 4, 5, 6].map((number) => `player-${number}`);
const SUBSTITUTION = createEventDraft('sub', { id: 'sub', minute: 20, playerId: FINN, replacedPlayerId: ESME });

function applyDraft(record: MatchRecord, draft: EventDraft): MatchRecord {
  return setEvents(record, saveEvent(record.events, draft, { fixtureId: FIXTURE_ID, createId }));
}

function typeMinutes(record: MatchRecord, playerId: string, minutesPlayed: number): MatchRecord {
  return setPlayerMinutes(record, playerId, { ...getPlayerMatch(record, playerId), minutesPlayed });
}

test('deleting a goal deletes its assist and lowers the score', () => {
  const record = buildMatchRecord();
  const { fixture, events } = setEvents(record, deleteEvent(record.events, 'goal'));
  expect([fixture.ourScore, events.map((event) => event.type)]).toEqual([0, ['sub']]);
});

test('an assist moves with the minute of its goal', () => {
  const goal = createEventDraft('goal', { id: 'goal', minute: 30, playerId: DEV, assistPlayerId: BEN });
  const { events } = applyDraft(buildMatchRecord(), goal);
  expect(events.filter((event) => event.type === 'assist')).toMatchObject([{ minute: 30, linkedEventId: 'goal' }]);
});

test('moving a change moves both players’ minutes', () => {
  const record = applyDraft(buildMatchRecord(), { ...SUBSTITUTION, minute: 15 });
  expect([ESME, FINN].map((playerId) => getPlayerMatch(record, playerId).minutesPlayed)).toEqual([15, 25]);
});

test('a typed correction survives a later edit of the timeline', () => {
  const record = applyDraft(typeMinutes(buildMatchRecord(), FINN, 22), { ...SUBSTITUTION, minute: 15 });
  expect(getPlayerMatch(record, FINN).minutesPlayed).toBe(27);
});

test.each(['injury', 'red'] as const)('a %s event ends the minutes played, in goal and possible', (type) => {
  const record = applyDraft(buildMatchRecord(), createEventDraft(type, { minute: 30, playerId: AMARA }));
  expect(getPlayerMatch(record, AMARA)).toMatchObject({ minutesPlayed: 30, keeperMinutes: 30, possibleMinutes: 30 });
});

test('a red card of unknown minute moves no minutes', () => {
  const record = applyDraft(buildMatchRecord(), createEventDraft('red', { playerId: AMARA }));
  expect(record.playerMatches).toEqual(buildMatchRecord().playerMatches);
});

/** Returns a manual result with Amara in goal throughout and 32 minutes, but no start, for everyone else. */
function buildTotalsRecord(): MatchRecord {
  const fixture = { ...buildMatchRecord().fixture, status: 'manual', ourScore: 0 } as const;
  const rows = buildMatchRecord().playerMatches.map((row) => createPlayerMatch(fixture, row.playerId));
  return { fixture, events: [], playerMatches: applyEqualShares(rows, fixture, AMARA) };
}

test('a change added to a manual result sets the minutes of its two players only', () => {
  const { playerMatches } = applyDraft(buildTotalsRecord(), { ...SUBSTITUTION, minute: 15 });
  expect(playerMatches.map((row) => row.minutesPlayed)).toEqual([40, 32, 32, 32, 15, 25]);
});

test('in a manual result a player who goes off without having come on started', () => {
  const { playerMatches } = applyDraft(buildTotalsRecord(), SUBSTITUTION);
  expect(playerMatches.filter((row) => row.started).map((row) => row.playerId)).toEqual([AMARA, ESME]);
});

test('replacing the keeper in a manual result moves the minutes in goal', () => {
  const record = applyDraft(buildTotalsRecord(), { ...SUBSTITUTION, minute: 30, replacedPlayerId: AMARA });
  expect([AMARA, FINN].map((playerId) => getPlayerMatch(record, playerId).keeperMinutes)).toEqual([30, 10]);
});

test('a second change in a manual result builds on the first', () => {
  const secondChange = createEventDraft('sub', { minute: 30, playerId: ESME, replacedPlayerId: FINN });
  const record = applyDraft(applyDraft(buildTotalsRecord(), SUBSTITUTION), secondChange);
  expect([ESME, FINN].map((playerId) => getPlayerMatch(record, playerId).minutesPlayed)).toEqual([30, 10]);
});

test('moving an injury moves the change that replaced the injured player', () => {
  const injury = createEventDraft('injury', { id: 'injury', minute: 20, playerId: ESME });
  const record = applyDraft(applyDraft(buildMatchRecord(), injury), { ...injury, minute: 14 });
  expect([ESME, FINN].map((playerId) => getPlayerMatch(record, playerId).minutesPlayed)).toEqual([14, 26]);
});

test('a late arrival takes away the start and the minutes before it', () => {
  const arrival = createEventDraft('lateArrival', { minute: 10, playerId: BEN, position: 'DEF' });
  const record = applyDraft(buildMatchRecord(), arrival);
  expect(getPlayerMatch(record, BEN)).toMatchObject({ started: false, minutesPlayed: 30, possibleMinutes: 30 });
});

test('a late player who is made a starter loses the late arrival', () => {
  const lateRecord = applyDraft(buildMatchRecord(), createEventDraft('lateArrival', { minute: 10, playerId: BEN }));
  const record = setPlayerStart(lateRecord, BEN, { started: true, startPosition: 'DEF' });
  expect(record).toEqual(buildMatchRecord());
});

test('in a manual result an injury caps the typed minutes and does not subtract from them', () => {
  const playedRecord = typeMinutes(buildMatchRecord(), BEN, 25);
  const manualRecord: MatchRecord = { ...playedRecord, fixture: { ...playedRecord.fixture, status: 'manual' } };
  const record = applyDraft(manualRecord, createEventDraft('injury', { minute: 30, playerId: BEN }));
  expect(getPlayerMatch(record, BEN)).toMatchObject({ minutesPlayed: 25, possibleMinutes: 30 });
});

test('removing a scorer from the match keeps the goal, with no scorer', () => {
  const { fixture, events } = excludePlayer(buildMatchRecord(), DEV);
  expect([fixture.ourScore, events[0].playerId]).toEqual([1, null]);
});

test('the timeline gives no running score once a goal has an unknown minute', () => {
  const { events } = applyDraft(buildMatchRecord(), createEventDraft('goalAgainst'));
  expect(listTimelineEntries(events).map((entry) => entry.scoreText)).toEqual([null, null, null]);
});

test('any sequence of valid event edits keeps score, assists and minutes in agreement with the timeline', async () => {
  const playerIdArbitrary = fc.option(fc.constantFrom(AMARA, BEN, DEV, ESME, FINN));
  const editArbitrary = fc.record({
    action: fc.constantFrom('add', 'replace', 'delete'),
    eventIndex: fc.nat(),
    type: fc.constantFrom(...MATCH_EVENT_TYPES),
    values: fc.record({
      minute: fc.option(fc.integer({ min: 0, max: 40 })),
      playerId: playerIdArbitrary,
      replacedPlayerId: playerIdArbitrary,
      assistPlayerId: playerIdArbitrary,
      position: fc.option(fc.constantFrom(...POSITIONS)),
    }),
  });
  const property = fc.property(fc.array(editArbitrary, { maxLength: 25, size: 'max' }), (edits) => {
    let record = buildMatchRecord();
    for (const { action, eventIndex, type, values } of edits) {
      const eventId = record.events[eventIndex % record.events.length]?.id ?? null;
      const input = toEventInput(createEventDraft(type, { ...values, id: action === 'add' ? null : eventId }));
      const draft = createEventSchema(40, record.events).safeParse(input).data;
      if (action === 'delete') record = setEvents(record, deleteEvent(record.events, eventId));
      else if (draft) record = applyDraft(record, draft);
    }
    const { fixture, events, playerMatches } = record;
    const goalIds = events.filter((event) => event.type === 'goal').map((event) => event.id);
    expect(fixture.ourScore).toBe(goalIds.length + events.filter((event) => event.type === 'penaltyScored').length);
    expect(events.filter((event) => event.type === 'assist' && !goalIds.includes(event.linkedEventId ?? ''))).toEqual(
      [],
    );
    expect(playerMatches).toMatchObject(getTimelineMinutes(record));
  });
  await fc.assert(property, { seed: 4, numRuns: 150 });
});
