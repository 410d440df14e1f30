import { upsertAvailability } from '@/database/queries/availability';
import { upsertFixtures } from '@/database/queries/fixtures';
import { deleteMatchEvents, upsertMatchEvents } from '@/database/queries/matchEvents';
import { deletePlayerMatches, upsertPlayerMatches } from '@/database/queries/playerMatches';
import { selectPlayers } from '@/database/queries/players';
import type { SqlConnection } from '@/database/SqlConnection';
import { hasRecord } from '@/engine/fixtures/fixtureFacts';
import { findLateArrival, type MatchRecord } from '@/engine/match/record/MatchRecord';

async function writeAttendance(connection: SqlConnection, record: MatchRecord): Promise<void> {
  const { fixture, events, playerMatches } = record;
  const players = await selectPlayers(connection, fixture.teamId);
  await upsertAvailability(
    connection,
    players.map(({ id: playerId }) => ({
      fixtureId: fixture.id,
      playerId,
      present: playerMatches.some((row) => row.playerId === playerId),
      arrivedMinute: findLateArrival(events, playerId)?.minute ?? null,
    })),
  );
}

/** Replaces the fixture's stored record. Entering, editing and clearing a result all write through here. */
export async function writeMatchRecord(connection: SqlConnection, record: MatchRecord): Promise<void> {
  const { fixture, events, playerMatches } = record;
  await deleteMatchEvents(connection, fixture.id);
  await deletePlayerMatches(connection, fixture.id);
  await upsertFixtures(connection, [fixture]);
  await upsertMatchEvents(connection, events);
  await upsertPlayerMatches(connection, playerMatches);
  if (hasRecord(fixture)) await writeAttendance(connection, record);
}
