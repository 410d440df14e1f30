import { listChanges, swapInLineup } from '@/engine/rota/changes';
import { buildLineup, buildSegments } from './builders';

test('pairs a substitute with the player whose slot they take', () => {
  expect(listChanges(buildSegments('p1 p2 p3', 'p1 p2 p4'))).toEqual([
    {
      minute: 5,
      substitutions: [{ onPlayerId: 'p4', offPlayerId: 'p3', slotIndex: 2, position: 'FWD' }],
      moves: [],
      keeperChange: null,
    },
  ]);
});

test('follows a move into goal to the player who comes off', () => {
  expect(listChanges(buildSegments('p1 p2 p3', 'p2 p4 p3'))[0]).toMatchObject({
    substitutions: [{ onPlayerId: 'p4', offPlayerId: 'p1', position: 'DEF' }],
    moves: [{ playerId: 'p2', fromPosition: 'DEF', toPosition: 'GK' }],
    keeperChange: { fromPlayerId: 'p1', toPlayerId: 'p2' },
  });
});

test('lists a player who leaves without a replacement', () => {
  expect(listChanges(buildSegments('p1 p2 p3', 'p1 p2'))[0].substitutions).toMatchObject([
    { onPlayerId: null, offPlayerId: 'p3' },
  ]);
});

test('has no entry for a minute at which nothing changes', () => {
  expect(listChanges(buildSegments('p1 p2 p3', 'p1 p2 p3', 'p1 p2 p4')).map((change) => change.minute)).toEqual([10]);
});

test.each([
  ['two players on the pitch', 'p3', 'p1 p3 p2'],
  ['a player with a substitute', 'p4', 'p1 p4 p3'],
])('swaps %s', (_name, otherId, expectedLineup) => {
  expect(swapInLineup(buildLineup(['p1', 'p2', 'p3']), ['p2', otherId])).toEqual(
    buildLineup(expectedLineup.split(' ')),
  );
});
