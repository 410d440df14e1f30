import { keyBy } from 'es-toolkit';
import { selectFixturePlayers } from '@/database/queries/availability';
import { selectPlayers } from '@/database/queries/players';
import { selectRota } from '@/database/queries/rotas';
import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import { selectTeam } from '@/database/queries/teams';
import type { SqlConnection } from '@/database/SqlConnection';
import { isAwaitingKickOff } from '@/engine/fixtures/fixtureFacts';
import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import { findAssignment } from '@/engine/rota/changes';
import { resolveKeepers } from '@/engine/rota/settings';
import type { RotaInput } from '@/engine/rota/types';
import type { Fixture, FixturePlayer } from '@/types/fixture';
import type { Rota, RotaSegment } from '@/types/rota';
import { loadRotaInput } from './loadRotaInput';

/** `locked` is the plan as it stood at kick-off, for a match that is live or played. */
type RotaPlanStatus = 'unplanned' | 'outOfDate' | 'ready' | 'locked';

/** What the rota screens show of one fixture. */
export interface RotaPlan {
  status: RotaPlanStatus;
  fixture: Fixture;
  teamName: string;
  /** In the order of `input.players`. */
  players: FixturePlayer[];
  input: RotaInput;
  rota: Rota | null;
  segments: RotaSegment[];
}

export function mustChooseKeeper({ slots, settings, players }: RotaInput): boolean {
  return slots.includes('GK') && resolveKeepers(settings, players).mustChoose;
}

function getPlanStatus(fixture: Fixture, rota: Rota | null, players: readonly FixturePlayer[]): RotaPlanStatus {
  if (!isAwaitingKickOff(fixture)) return 'locked';
  if (!rota) return 'unplanned';
  return rota.signature === getRotaSignature(fixture, players) ? 'ready' : 'outOfDate';
}

/** The squad changes after a match, so a locked plan lists the players whom it names, archived ones included. */
async function selectNamedPlayers(
  connection: SqlConnection,
  fixture: Fixture,
  segments: readonly RotaSegment[],
): Promise<FixturePlayer[]> {
  const players = await selectPlayers(connection, fixture.teamId);
  const activePlayersById = keyBy(await selectFixturePlayers(connection, fixture), (player) => player.id);
  return players
    .filter((player) => segments.some((segment) => findAssignment(segment.assignments, player.id)))
    .map((player) => ({
      ...player,
      present: true,
      arrivedMinute: activePlayersById[player.id]?.arrivedMinute ?? null,
    }));
}

export async function loadRotaPlan(connection: SqlConnection, fixture: Fixture): Promise<RotaPlan> {
  const rota = await selectRota(connection, fixture.id);
  const segments = await selectPlannedSegments(connection, fixture.id);
  const players = isAwaitingKickOff(fixture)
    ? await selectFixturePlayers(connection, fixture)
    : await selectNamedPlayers(connection, fixture, segments);
  return {
    status: getPlanStatus(fixture, rota, players),
    fixture,
    teamName: (await selectTeam(connection, fixture.teamId)).name,
    players: players.filter((player) => player.present),
    input: await loadRotaInput(connection, fixture, { players }),
    rota,
    segments,
  };
}
