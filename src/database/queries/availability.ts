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

/** Returns the team's active players with their availability. A player is present until the coach unticks them. */
export async function selectFixturePlayers(connection: SqlConnection, fixture: Fixture): Promise<FixturePlayer[]> {
  const players = await selectPlayers(connection, fixture.teamId);
  const rows = await selectEntities(connection, availabilityTable, ['WHERE fixtureId = ?', fixture.id]);
  const rowsByPlayerId = new Map(rows.map((row) => [row.playerId, row]));
  return players
    .filter((player) => !player.archived)
    .map((player) => {
      const row = rowsByPlayerId.get(player.id);
      return { ...player, present: row?.present ?? true, arrivedMinute: row?.arrivedMinute ?? null };
    });
}

export function upsertAvailability(connection: SqlConnection, rows: readonly Availability[]): Promise<void> {
  return upsertEntities(connection, availabilityTable, rows);
}
