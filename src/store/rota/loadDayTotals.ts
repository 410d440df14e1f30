import { selectFixturePlayers } from '@/database/queries/availability';
import { selectTournamentGames } from '@/database/queries/fixtures';
import { selectPlayerMatches } from '@/database/queries/playerMatches';
import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import type { SqlConnection } from '@/database/SqlConnection';
import { hasRecord } from '@/engine/fixtures/fixtureFacts';
import { addGameTotals, type DayTotalsById } from '@/engine/rota/planTournamentDay';
import type { Fixture } from '@/types/fixture';
import { toRotaPlayer } from './toRotaPlayer';

async function addActualMinutes(
  connection: SqlConnection,
  totals: DayTotalsById,
  game: Fixture,
): Promise<DayTotalsById> {
  const nextTotals = { ...totals };
  for (const row of await selectPlayerMatches(connection, game.id)) {
    const earlier = totals[row.playerId];
    nextTotals[row.playerId] = {
      minutes: (earlier?.minutes ?? 0) + row.minutesPlayed,
      possibleMinutes: (earlier?.possibleMinutes ?? 0) + row.possibleMinutes,
      keeperMinutes: (earlier?.keeperMinutes ?? 0) + row.keeperMinutes,
    };
  }
  return nextTotals;
}

async function addPlannedMinutes(
  connection: SqlConnection,
  totals: DayTotalsById,
  game: Fixture,
): Promise<DayTotalsById> {
  const segments = await selectPlannedSegments(connection, game.id);
  if (segments.length === 0) return totals;
  const players = (await selectFixturePlayers(connection, game))
    .filter((player) => player.present)
    .map((player) => toRotaPlayer(player, game));
  return addGameTotals(totals, { ...game, players }, segments);
}

/** Sums the actual minutes of the day's other played games and the planned minutes of unplayed games before `fixture`. */
export async function loadDayTotals(connection: SqlConnection, fixture: Fixture): Promise<DayTotalsById> {
  if (fixture.tournamentDayId === null) return {};
  const games = await selectTournamentGames(connection, fixture.tournamentDayId);
  const fixtureIndex = games.findIndex((game) => game.id === fixture.id);
  let totals: DayTotalsById = {};
  for (const [index, game] of games.entries()) {
    if (index === fixtureIndex) continue;
    if (hasRecord(game)) totals = await addActualMinutes(connection, totals, game);
    else if (index < fixtureIndex) totals = await addPlannedMinutes(connection, totals, game);
  }
  return totals;
}
