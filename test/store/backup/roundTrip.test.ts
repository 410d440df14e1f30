import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { FORMATIONS } from '@/engine/formations';
import { TABLE_NAMES, type BackupTables } from '@/types/backup';
import { nameSchema, noteSchema } from '@/types/fields';
import { COMPETITIONS } from '@/types/fixture';
import { POSITIONS } from '@/types/player';
import { MATCH_EVENT_TYPES } from '@/types/record';
import { TEAM_COLOURS } from '@/types/team';
import { buildDemoSeed } from '../../../dev/demo/buildDemoSeed';
import { OVERFULL_DEMO } from '../../../dev/demo/overfullDemo';
import { SEASON_DEMO } from '../../../dev/demo/seasonDemo';
import {
  buildAvailability,
  buildMatchEvent,
  buildPlayedFixture,
  buildPlayer,
  buildPlayerMatch,
  buildRota,
  buildRotaSettings,
  buildSeason,
  buildTeam,
  openTestStores,
  type TestStores,
} from '../../builders';
import { buildBackup, readTables, writeTables } from '../../builders/backups';
import { createFakeClock } from '../../fakes/clock';
import { exportText, importText } from './transfer';

const SEED = 20270111;

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 8 }),
  fc.constantFrom('007', 'null', '[1]', `O'Neil "Ted" \\`, 'a\nb', "'); DROP TABLE teams; --"),
);
const nameArbitrary = textArbitrary.map((text) => nameSchema.safeParse(text).data ?? 'Amara');

const playerArbitrary = fc.record({
  name: nameArbitrary,
  positions: fc.shuffledSubarray([...POSITIONS]),
  ability: fc.integer({ min: 1, max: 5 }),
  notInGoal: fc.boolean(),
  archived: fc.boolean(),
  photoPath: fc.option(fc.constantFrom('photos/first.jpg', 'photos/second.jpg')),
});

const matchArbitrary = fc.record({
  fixture: fc.record({ opponent: nameArbitrary, competition: fc.constantFrom(...COMPETITIONS), ourScore: fc.nat(20) }),
  formation: fc.constantFrom(...FORMATIONS),
  rota: fc.record({ seed: fc.maxSafeInteger(), editedByHand: fc.boolean() }),
  customChanges: fc.uniqueArray(fc.integer({ min: 1, max: 49 })),
  availability: fc.record({ present: fc.boolean(), arrivedMinute: fc.option(fc.nat(49)) }),
  record: fc.record({
    minutesPlayed: fc.nat(50),
    rating: fc.option(fc.integer({ min: 1, max: 5 })),
    note: fc.option(textArbitrary.map((text) => noteSchema.parse(text))),
    potm: fc.boolean(),
  }),
  events: fc.array(fc.record({ type: fc.constantFrom(...MATCH_EVENT_TYPES), minute: fc.option(fc.nat(50)) })),
});

const teamArbitrary = fc.record({
  details: fc.record({ name: nameArbitrary, colour: fc.constantFrom(...TEAM_COLOURS) }),
  players: fc.array(playerArbitrary, { minLength: 1, maxLength: 6 }),
  matches: fc.array(matchArbitrary, { maxLength: 3 }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function addMatch(tables: BackupTables, teamId: string, match: ValueOf<typeof matchArbitrary>): void {
  // Ids descend, so that insertion order differs from key order.
  const fixtureId = `fixture-${100 - tables.fixtures.length}`;
  const playerId = `${teamId}-player-0`;
  const { id: formationId, format, slots } = match.formation;
  const assignments = [{ playerId, slotIndex: 0, slotPosition: slots[0].position }];
  tables.fixtures.push(
    buildPlayedFixture({ ...match.fixture, id: fixtureId, teamId, seasonId: `${teamId}-season`, formationId, format }),
  );
  tables.rotas.push(buildRota({ ...match.rota, fixtureId }));
  tables.rotaSettings.push(buildRotaSettings({ fixtureId, changeEvery: null, customChanges: match.customChanges }));
  tables.rotaSegments.push({
    id: `${fixtureId}-segment`,
    fixtureId,
    startMinute: 0,
    endMinute: 50,
    version: 1,
    assignments,
  });
  tables.availability.push(buildAvailability({ ...match.availability, fixtureId, playerId }));
  tables.playerMatches.push(buildPlayerMatch({ ...match.record, fixtureId, playerId }));
  tables.matchEvents.push(
    ...match.events.map((event, sequence) =>
      buildMatchEvent({ ...event, id: `${fixtureId}-${sequence}`, fixtureId, playerId, sequence }),
    ),
  );
}

/** Adds `teams` to `buildBackup`, which brings a live match and a row for every table. */
function buildTables(teams: readonly ValueOf<typeof teamArbitrary>[]): BackupTables {
  const { tables } = buildBackup();
  for (const teamIndex of range(teams.length)) {
    const { details, players, matches } = teams[teamIndex];
    const teamId = `generated-${teamIndex}`;
    tables.teams.push(buildTeam({ ...details, id: teamId }));
    tables.seasons.push(buildSeason({ id: `${teamId}-season`, teamId }));
    tables.players.push(
      ...players.map((player, index) =>
        buildPlayer({ ...player, id: `${teamId}-player-${index}`, teamId, number: index }),
      ),
    );
    for (const match of matches) addMatch(tables, teamId, match);
  }
  return tables;
}

/** Returns every row, with each photo's bytes in place of its path, which differs between phones. */
async function readContents({ services }: TestStores) {
  const tables = await readTables(services);
  const players = tables.players.map(({ photoPath, ...player }) => ({
    ...player,
    photo: photoPath && services.photos.base64ByPath.get(photoPath),
  }));
  return { ...tables, players };
}

async function copyToNewPhone(source: TestStores): Promise<TestStores> {
  const target = await openTestStores();
  await importText(target, await exportText(source));
  return target;
}

test('the generated data has a row in every table', () => {
  expect(TABLE_NAMES.filter((name) => buildTables([])[name].length === 0)).toEqual([]);
});

test('export then import gives identical data', async () => {
  const property = fc.asyncProperty(fc.array(teamArbitrary, { maxLength: 3 }), async (teams) => {
    const source = await openTestStores();
    const tables = buildTables(teams);
    await writeTables(source.services, tables);
    source.services.photos.base64ByPath.set('photos/first.jpg', '/9j/AAAA').set('photos/second.jpg', '/9j/BBBB');

    const contents = await readContents(await copyToNewPhone(source));

    expect(contents).toEqual(await readContents(source));
    expect(contents.fixtures).toEqual(tables.fixtures);
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test.each([
  ['season', SEASON_DEMO],
  ['overfull', OVERFULL_DEMO],
])('export then import keeps the %s demo', async (_name, demo) => {
  const source = await openTestStores(buildDemoSeed(demo, createFakeClock().getNow()));

  expect(await readContents(await copyToNewPhone(source))).toEqual(await readContents(source));
});
