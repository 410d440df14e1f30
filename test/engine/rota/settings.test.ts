import { getDefaultRotaOptions, getSquadStatus, resolveKeepers } from '@/engine/rota/settings';
import { buildPlayers } from './builders';

function buildSquad(listedKeeperCount: number) {
  return buildPlayers(6).map((player, index) =>
    index < listedKeeperCount ? { ...player, positions: ['GK' as const] } : player,
  );
}

test.each([
  [0, 'everyone'],
  [1, 'everyone'],
  [2, 'shared'],
  [3, 'shared'],
])('with %d GK-listed players the default keeper mode is %s', (count, keeperMode) => {
  expect(getDefaultRotaOptions(buildSquad(count)).keeperMode).toBe(keeperMode);
});

test.each([
  ['single', 0, true],
  ['single', 1, false],
  ['single', 2, true],
  ['shared', 1, true],
  ['shared', 2, false],
  ['shared', 3, true],
  ['everyone', 3, false],
] as const)('in %s mode with %d GK-listed players mustChoose is %s', (keeperMode, count, mustChoose) => {
  expect(resolveKeepers({ keeperMode, keeperIds: [] }, buildSquad(count)).mustChoose).toBe(mustChoose);
});

test('keeps the chosen keepers in their order', () => {
  expect(resolveKeepers({ keeperMode: 'shared', keeperIds: ['p5', 'p1'] }, buildSquad(2)).keeperIds).toEqual([
    'p5',
    'p1',
  ]);
});

test('replaces a chosen keeper who is absent with the listed one', () => {
  expect(resolveKeepers({ keeperMode: 'single', keeperIds: ['absent'] }, buildSquad(1)).keeperIds).toEqual(['p1']);
});

test.each([
  [0, 'empty'],
  [6, 'short'],
  [7, 'exact'],
  [8, 'bench'],
])('%d players for 7 slots is %s', (playerCount, status) => {
  expect(getSquadStatus(playerCount, 7)).toBe(status);
});
