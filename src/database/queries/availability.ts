import { availabilitySchema, type Availability, type Fixture, type FixturePlayer } from '@/types/fixture';
import type { SqlConnection } from '../SqlConnection';
import { selectEntities, upsertEntities, type Table } from '../table';
import { selectPlayers } from './players';

export const availabilityTable: Table<Availability> = {
  name: 'availability',
  schema: availabilitySchema,
  primaryKey: ['fixtureId', 'playerId'],
  booleanColumns: ['present'],
};

/**
 * Returns, for each of `fixtureIds` in order, the team's active players with their availability.
 * A player is present until the coach unticks them.
 */
export async function selectPlayersOfFixtures(
  connection: SqlConnection,
  teamId: string,
  fixtureIds: readonly string[],
): Promise<FixturePlayer[][]> {
  const activePlayers = (await selectPlayers(connection, teamId)).filter((player) => !player.archived);
  const rows = await selectEntities(connection, availabilityTable, [
    'WHERE fixtureId IN (SELECT value FROM json_each(?)) AND (NOT present OR arrivedMinute IS NOT NULL)',
    JSON.stringify(fixtureIds),
  ]);
  const rowsByKey = new Map(rows.map((row) => [`${row.fixtureId} ${row.playerId}`, row]));
  return fixtureIds.map((fixtureId) =>
    activePlayers.map((player) => {
      const row = rowsByKey.get(`${fixtureId} ${player.id}`);
      return { ...player, present: row?.present ?? true, arrivedMinute: row?.arrivedMinute ?? null };
    }),
  );
}

export async function selectFixturePlayers(connection: SqlConnection, fixture: Fixture): Promise<FixturePlayer[]> {
  const [players] = await selectPlayersOfFixtures(connection, fixture.teamId, [fixture.id]);
  return players;
}

export function upsertAvailability(connection: SqlConnection, rows: readonly Availability[]): Promise<void> {
  return upsertEntities(connection, availabilityTable, rows);
}
