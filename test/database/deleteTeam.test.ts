import { deleteTeam } from '@/database/queries/teams';
import { buildDemoSeed } from '../../dev/demo/buildDemoSeed';
import { SEASON_DEMO } from '../../dev/demo/seasonDemo';
import { openTestStores, type TestStores } from '../builders';
import { createFakeClock } from '../fakes/clock';

const [deletedTeam, otherTeam] = SEASON_DEMO;
const now = createFakeClock().getNow();

function countRowsByTable({ services: { sqlite } }: TestStores): Record<string, number> {
  return Object.fromEntries(sqlite.listTableNames().map((tableName) => [tableName, sqlite.countRows(tableName)]));
}

test('deleting a team removes its rows from every table and keeps the other team’s', async () => {
  const stores = await openTestStores(buildDemoSeed([deletedTeam, otherTeam], now));
  await stores.database.write((connection) =>
    connection.run(`INSERT INTO liveLogEntries SELECT id, 0, 0, 0, '{"type":"pause"}' FROM fixtures WHERE teamId = ?`, [
      deletedTeam.team.id,
    ]),
  );
  expect(Object.values(countRowsByTable(stores))).not.toContain(0);

  await stores.database.write((connection) => deleteTeam(connection, deletedTeam.team.id));

  expect(countRowsByTable(stores)).toEqual(countRowsByTable(await openTestStores(buildDemoSeed([otherTeam], now))));
});
