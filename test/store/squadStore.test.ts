import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import { loadRotaPlan } from '@/store/rota/loadRotaPlan';
import { squadStore } from '@/store/squad/squadStore';
import { NEW_PLAYER_DETAILS } from '@/types/player';
import {
  buildFixture,
  buildPlayedFixture,
  buildPlayer,
  buildPlayerMatch,
  buildRota,
  buildSquad,
  FIXTURE_ID,
  openTestStores,
  TEAM_ID,
  type SeedData,
} from '../builders';

async function openSquad(seed: SeedData) {
  const stores = await openTestStores(seed);
  return { ...stores, squad: stores.getState(squadStore) };
}

test('a player with match history is archived instead of deleted', async () => {
  const { squad } = await openSquad({
    players: buildSquad(1),
    fixtures: [buildPlayedFixture()],
    playerMatches: [buildPlayerMatch()],
  });

  await squad.removePlayer('player-1');

  expect(await squad.getPlayer('player-1')).toMatchObject({ archived: true });
});

test('deleting a player removes them from planned rotas', async () => {
  const assignments = [
    { playerId: 'player-1', slotIndex: 0, slotPosition: 'GK' as const },
    { playerId: 'player-2', slotIndex: 1, slotPosition: 'DEF' as const },
  ];
  const { squad, database } = await openSquad({
    players: buildSquad(2),
    fixtures: [buildFixture({ status: 'planned' })],
    rotas: [buildRota()],
    rotaSegments: [{ id: 'segment-1', fixtureId: FIXTURE_ID, startMinute: 0, endMinute: 50, version: 1, assignments }],
  });

  await squad.removePlayer('player-1');

  const [segment] = await database.read((connection) => selectPlannedSegments(connection, FIXTURE_ID));
  expect(segment.assignments).toEqual([assignments[1]]);
});

test('deleting a player deletes their photo', async () => {
  const { squad, services } = await openSquad({ players: [buildPlayer({ photoPath: 'photos/amara.jpg' })] });
  services.photos.base64ByPath.set('photos/amara.jpg', '');

  await squad.removePlayer('player-1');

  expect(services.photos.base64ByPath.size).toBe(0);
});

test('a photo file that cannot be deleted does not fail the save that replaced it', async () => {
  const { squad, services } = await openSquad({ players: [buildPlayer({ photoPath: 'photos/old.jpg' })] });
  services.photos.deletePhoto = () => Promise.reject(new Error('EBUSY'));

  await squad.updatePlayer('player-1', { ...NEW_PLAYER_DETAILS, name: 'Amara', photoPath: 'photos/new.jpg' });

  expect(await squad.getPlayer('player-1')).toMatchObject({ photoPath: 'photos/new.jpg' });
});

test.each([
  ['deleted', []],
  ['archived', [buildPlayerMatch({ fixtureId: 'played' })]],
])('a rota that names a player is out of date once they are %s', async (_removal, playerMatches) => {
  const players = buildSquad(2);
  const fixture = buildFixture({ status: 'planned' });
  const fixturePlayers = players.map((player) => ({ ...player, present: true, arrivedMinute: null }));
  const { squad, database } = await openSquad({
    players,
    playerMatches,
    fixtures: [fixture, buildPlayedFixture({ id: 'played' })],
    rotas: [buildRota({ signature: getRotaSignature(fixture, fixturePlayers) })],
  });

  await squad.removePlayer('player-1');

  const plan = await database.read((connection) => loadRotaPlan(connection, fixture));
  expect(plan.status).toBe('outOfDate');
});

test('refuses to remove a player during their team’s live match', async () => {
  const { squad } = await openSquad({ players: buildSquad(1), fixtures: [buildFixture({ status: 'live' })] });

  await expect(squad.removePlayer('player-1')).rejects.toThrow('Finish the match against Oakfield Juniors');
});

test('a restored player loses a shirt number that a teammate took meanwhile', async () => {
  const { squad } = await openSquad({ players: [buildPlayer({ number: 7, archived: true })] });
  await squad.addPlayers(TEAM_ID, [{ ...NEW_PLAYER_DETAILS, name: 'Finn', number: 7 }]);

  expect(await squad.restorePlayer('player-1')).toMatchObject({ archived: false, number: null });
});

test('refuses to restore a player into a squad of 60', async () => {
  const { squad } = await openSquad({ players: buildSquad(61, (index) => ({ archived: index === 0 })) });

  await expect(squad.restorePlayer('player-1')).rejects.toThrow('up to 60 players');
});
