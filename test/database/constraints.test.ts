import { selectPlayers } from '@/database/queries/players';
import {
  buildFixture,
  buildMatchEvent,
  buildPlayer,
  buildPlayerMatch,
  buildRotaSettings,
  buildSeason,
  buildSquad,
  buildTeam,
  openTestStores,
  TEAM_ID,
  type SeedData,
} from '../builders';

const MATCH = { players: [buildPlayer()], fixtures: [buildFixture()] };

test.each<[string, SeedData]>([
  ['a format above 11', { teams: [buildTeam({ defaultFormat: 12 })] }],
  ['a season that ends before it starts', { seasons: [buildSeason({ endDate: '2026-07-31' })] }],
  ['an empty name', { players: [buildPlayer({ name: '' })] }],
  ['a name of 61 characters', { players: [buildPlayer({ name: 'a'.repeat(61) })] }],
  ['shirt number 100', { players: [buildPlayer({ number: 100 })] }],
  ['ability 6', { players: [buildPlayer({ ability: 6 })] }],
  ['a half of 61 minutes', { fixtures: [buildFixture({ halfLength: 61 })] }],
  ['a completed fixture without a score', { fixtures: [buildFixture({ status: 'completed' })] }],
  ['two change schedules', { ...MATCH, rotaSettings: [buildRotaSettings({ customChanges: [10] })] }],
  ['more minutes than were possible', { ...MATCH, playerMatches: [buildPlayerMatch({ minutesPlayed: 51 })] }],
  ['more minutes in goal than played', { ...MATCH, playerMatches: [buildPlayerMatch({ keeperMinutes: 36 })] }],
])('rejects %s', async (_description, seed) => {
  await expect(openTestStores(seed)).rejects.toThrow('CHECK constraint failed');
});

test.each<[string, SeedData]>([
  ['a player of an unknown team', { players: [buildPlayer({ teamId: 'unknown' })] }],
  ['a fixture in an unknown season', { fixtures: [buildFixture({ seasonId: 'unknown' })] }],
  ['an event of an unknown player', { ...MATCH, matchEvents: [buildMatchEvent({ playerId: 'unknown' })] }],
])('rejects %s', async (_description, seed) => {
  await expect(openTestStores(seed)).rejects.toThrow('FOREIGN KEY constraint failed');
});

test.each<[string, SeedData]>([
  ['two active players with one shirt number', { players: buildSquad(2, () => ({ number: 7 })) }],
  ['two live fixtures', { fixtures: ['first', 'second'].map((id) => buildFixture({ id, status: 'live' })) }],
])('rejects %s', async (_description, seed) => {
  await expect(openTestStores(seed)).rejects.toThrow('UNIQUE constraint failed');
});

test('an archived player frees their shirt number', async () => {
  const { services } = await openTestStores({
    players: buildSquad(2, (index) => ({ number: 7, archived: index === 0 })),
  });

  expect(services.sqlite.countRows('players')).toBe(2);
});

test.each([
  "Robert'); DROP TABLE players;--",
  'Jack "JJ" O’Neill \\n',
  'Zoë ⚽🔥',
  'محمد',
  '王小明',
  '007',
  'null',
  '["GK"]',
])('stores the name %s as text', async (name) => {
  const { database } = await openTestStores({ players: [buildPlayer({ name })] });

  expect(await database.read((connection) => selectPlayers(connection, TEAM_ID))).toEqual([buildPlayer({ name })]);
});
