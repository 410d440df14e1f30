import { groupBy } from 'es-toolkit';
import { selectFixturePlayers } from '@/database/queries/availability';
import { fixturesTable, selectLiveFixture } from '@/database/queries/fixtures';
import { selectLiveLog } from '@/database/queries/liveLogEntries';
import { selectPlayers } from '@/database/queries/players';
import { selectAllSegments } from '@/database/queries/replannedSegments';
import { selectRota } from '@/database/queries/rotas';
import { selectTeam } from '@/database/queries/teams';
import type { SqlConnection } from '@/database/SqlConnection';
import { selectEntity } from '@/database/table';
import { hasRecord } from '@/engine/fixtures/fixtureFacts';
import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import { getFormation } from '@/engine/formations';
import type { MatchSetup, MatchState } from '@/engine/match/MatchState';
import { createMatchState, replayMatch } from '@/engine/match/replayMatch';
import type { GetPlayerName } from '@/engine/rota/types';
import { getShortNames } from '@/engine/squad/names';
import type { Fixture } from '@/types/fixture';
import type { LiveActionOf, LiveLogEntry } from '@/types/liveAction';
import type { Player } from '@/types/player';
import type { Team } from '@/types/team';

export interface LoadedMatch {
  fixture: Fixture;
  team: Team;
  /** The active squad, absent players included. */
  players: Player[];
  getName: GetPlayerName;
  /** Empty before kick-off. */
  log: LiveLogEntry[];
  /** The state at the last entry of `log`. */
  loggedState: MatchState;
}

export type KickOffCheck =
  | { status: 'ready'; match: LoadedMatch; action: LiveActionOf<'kickOff'> }
  | { status: 'otherMatchLive'; liveFixture: Fixture }
  | { status: 'deleted' | 'live' | 'unreadable' | 'played' | 'noRota' | 'outOfDate' };

async function loadSetup(connection: SqlConnection, fixture: Fixture): Promise<MatchSetup> {
  return {
    halves: fixture.halves,
    halfLength: fixture.halfLength,
    slotPositions: getFormation(fixture.formationId).slots.map((slot) => slot.position),
    segmentsByVersion: groupBy(await selectAllSegments(connection, fixture.id), (segment) => segment.version),
  };
}

async function loadSquad(
  connection: SqlConnection,
  { fixture, log, loggedState }: Pick<LoadedMatch, 'fixture' | 'log' | 'loggedState'>,
): Promise<LoadedMatch> {
  const allPlayers = await selectPlayers(connection, fixture.teamId);
  const players = allPlayers.filter((player) => !player.archived);
  const shortNames = getShortNames(players);
  const getName = (playerId: string) => shortNames.get(playerId) ?? 'Player';
  return { fixture, log, loggedState, players, getName, team: await selectTeam(connection, fixture.teamId) };
}

export async function loadLiveMatch(connection: SqlConnection): Promise<LoadedMatch | null> {
  const fixture = await selectLiveFixture(connection);
  if (!fixture) return null;
  const log = await selectLiveLog(connection, fixture.id);
  const loggedState = replayMatch(await loadSetup(connection, fixture), log);
  return loadSquad(connection, { fixture, log, loggedState });
}

/** Returns the match as it stands before kick-off, or why it cannot start. */
export async function checkKickOff(connection: SqlConnection, fixtureId: string): Promise<KickOffCheck> {
  const fixture = await selectEntity(connection, fixturesTable, ['WHERE id = ?', fixtureId]);
  if (!fixture) return { status: 'deleted' };
  if (fixture.status === 'live') return { status: 'live' };
  if (hasRecord(fixture)) return { status: 'played' };
  const liveFixture = await selectLiveFixture(connection);
  if (liveFixture) return { status: 'otherMatchLive', liveFixture };

  const rota = await selectRota(connection, fixtureId);
  if (!rota) return { status: 'noRota' };
  const players = await selectFixturePlayers(connection, fixture);
  if (rota.signature !== getRotaSignature(fixture, players)) return { status: 'outOfDate' };

  const roster = players
    .filter((player) => player.present)
    .map(({ id, arrivedMinute }) => ({ playerId: id, arrivedMinute }));
  const action = { type: 'kickOff', planVersion: rota.version, roster } as const;
  const loggedState = createMatchState(await loadSetup(connection, fixture), action);
  return { status: 'ready', action, match: await loadSquad(connection, { fixture, log: [], loggedState }) };
}
