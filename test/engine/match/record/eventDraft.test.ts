import { createEventDraft, createEventSchema, toEventInput, type EventInput } from '@/engine/match/record/eventDraft';
import type { MatchEventType } from '@/types/record';
import { buildMatchEvent } from '../../../builders';

const EVENTS = [
  buildMatchEvent({ id: 'goal', playerId: 'player-4' }),
  buildMatchEvent({ type: 'lateArrival', playerId: 'player-6' }),
];

function parseEvent(type: MatchEventType, values: Partial<EventInput>) {
  return createEventSchema(40, EVENTS).safeParse({ ...toEventInput(createEventDraft(type)), ...values });
}

test.each([
  ['7', 7],
  [' 07 ', 7],
  ['7’', 7],
  ['', null],
])('reads the minute %j as %j', (minute, expectedMinute) => {
  expect(parseEvent('goal', { minute }).data?.minute).toBe(expectedMinute);
});

test.each<[MatchEventType, Partial<EventInput>, string]>([
  ['goal', { minute: '41' }, 'The match was only 40 min long.'],
  ['goal', { minute: '-1' }, 'Use whole minutes.'],
  ['goal', { playerId: 'player-1', assistPlayerId: 'player-1' }, 'The scorer can’t assist their own goal.'],
  ['assist', { playerId: 'player-4', linkedEventId: 'goal' }, 'The scorer can’t assist their own goal.'],
  ['assist', { playerId: 'player-1' }, 'Choose the goal that this assist set up.'],
  ['yellow', {}, 'Choose a player.'],
  ['injury', { playerId: 'player-1' }, 'Enter the minute, so that everyone’s time adds up.'],
  ['sub', { minute: '5' }, 'Choose who came on or who went off.'],
  ['sub', { minute: '5', playerId: 'player-1', replacedPlayerId: 'player-1' }, 'A player can’t replace themselves.'],
  ['lateArrival', { minute: '5', playerId: 'player-6' }, 'They already have a late arrival. Edit that one instead.'],
])('refuses %s with %j', (type, values, expectedMessage) => {
  expect(parseEvent(type, values).error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

test('drops the players that were chosen under another type', () => {
  const { data } = parseEvent('goalAgainst', { playerId: 'player-1', assistPlayerId: 'player-2' });
  expect(data).toEqual(createEventDraft('goalAgainst'));
});
