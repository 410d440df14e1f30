import { sortBy } from 'es-toolkit';
import { selectFixturePlayers } from '@/database/queries/availability';
import { selectFixture } from '@/database/queries/fixtures';
import { selectMatchEvents } from '@/database/queries/matchEvents';
import { selectPlayerMatches } from '@/database/queries/playerMatches';
import { selectPlayers } from '@/database/queries/players';
import { selectRota } from '@/database/queries/rotas';
import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import { selectTeam } from '@/database/queries/teams';
import type { SqlConnection } from '@/database/SqlConnection';
import { getMatchMinutes, hasRecord } from '@/engine/fixtures/fixtureFacts';
import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import type { Fixture, FixturePlayer } from '@/types/fixture';
import type { Player } from '@/types/player';
import type { PlannedSegment } from '@/types/rota';
import type { Team } from '@/types/team';

export interface RecordData {
  team: Team;
  /** Its `playerMatches` are in the order of `players`. It has none, and no events, before the match is played. */
  record: MatchRecord;
  /** Archived players included. */
  players: Player[];
  /** The active players with their availability. */
  squad: FixturePlayer[];
  /** The pre-match plan; empty if there is none or it no longer applies. */
  plan: PlannedSegment[];
}

export async function readMatchRecord(connection: SqlConnection, fixtureId: string): Promise<MatchRecord> {
  return {
    fixture: await selectFixture(connection, fixtureId),
    events: await selectMatchEvents(connection, fixtureId),
    playerMatches: await selectPlayerMatches(connection, fixtureId),
  };
}

/** A played match keeps its plan as the comparison, although a late arrival or an edit changes the availability. */
async function readPlan(
  connection: SqlConnection,
  fixture: Fixture,
  squad: FixturePlayer[],
): Promise<PlannedSegment[]> {
  const segments = await selectPlannedSegments(connection, fixture.id);
  if (hasRecord(fixture)) return segments.at(-1)?.endMinute === getMatchMinutes(fixture) ? segments : [];
  const rota = await selectRota(connection, fixture.id);
  return rota?.signature === getRotaSignature(fixture, squad) ? segments : [];
}

export async function readRecordData(connection: SqlConnection, fixtureId: string): Promise<RecordData> {
  const record = await readMatchRecord(connection, fixtureId);
  const { fixture } = record;
  const players = await selectPlayers(connection, fixture.teamId);
  const squad = await selectFixturePlayers(connection, fixture);
  const playerIds = players.map((player) => player.id);
  return {
    team: await selectTeam(connection, fixture.teamId),
    record: { ...record, playerMatches: sortBy(record.playerMatches, [(row) => playerIds.indexOf(row.playerId)]) },
    players,
    squad,
    plan: await readPlan(connection, fixture, squad),
  };
}
